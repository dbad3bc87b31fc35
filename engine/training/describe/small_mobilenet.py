"""NSFWJS's narrower MobileNetV2, which stores batch normalisation apart from its kernels."""

import numpy as np

from describe.pretrained import Floats, read_pretrained_tensors

GRAPH_FILE = "mobilenet-small-graph.json"
WEIGHTS_FILE = "mobilenet-small-weights.bin"
BLOCK_COUNT = 17
EPSILON = np.float32(1e-3)
NORMALISATION_PARAMETERS = ("gamma", "beta", "moving_mean", "moving_variance")


def list_layers() -> dict[str, list[str]]:
    """Maps each layer's name in backbone.py to its stored kernel and normalisation parameters."""
    layers = {"Conv/Conv2D": ("Conv1/kernel", "bn_Conv1")}
    for index in range(BLOCK_COUNT):
        name = f"expanded_conv_{index}" if index else "expanded_conv"
        stored = f"block_{index}" if index else "expanded_conv"
        layers[f"{name}/depthwise/depthwise"] = (
            f"{stored}_depthwise/depthwise_kernel",
            f"{stored}_depthwise_BN",
        )
        for stage in ("expand", "project") if index else ("project",):
            layers[f"{name}/{stage}/Conv2D"] = (f"{stored}_{stage}/kernel", f"{stored}_{stage}_BN")
    return {
        name: [kernel, *(f"{normalisation}/{parameter}" for parameter in NORMALISATION_PARAMETERS)]
        for name, (kernel, normalisation) in layers.items()
    }


def read_folded_weights() -> dict[str, Floats]:
    """Returns kernels and biases with batch normalisation folded in, named as in backbone.py."""
    tensors = read_pretrained_tensors(GRAPH_FILE, WEIGHTS_FILE)
    weights: dict[str, Floats] = {}
    for name, stored_names in list_layers().items():
        kernel, gamma, beta, mean, variance = (tensors[stored].values for stored in stored_names)
        gain = gamma / np.sqrt(variance + EPSILON)
        weights[f"{name}_weights"] = (kernel * gain.reshape(-1, 1, 1, 1)).astype(np.float32)
        weights[f"{name}_bn_offset"] = (beta - gain * mean).astype(np.float32)
    return weights
