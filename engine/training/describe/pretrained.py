"""Reads MobileNetV2 from the TensorFlow.js files that `npm run models` fetches."""

import json
import math
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

MODELS_DIRECTORY = Path(__file__).parents[2] / "models" / "fetched"
PRETRAINED_FILE = "mobilenet-weights.bin"

type Floats = NDArray[np.float32]


@dataclass(frozen=True)
class PretrainedTensor:
    file: str
    offset: int
    stored_shape: list[int]
    scale: float
    minimum: float
    axes: list[int]
    """The transposition from TensorFlow's layout to ONNX's."""
    values: Floats


def read_pretrained_tensors(
    graph_file: str = "mobilenet-graph.json", weights_file: str = PRETRAINED_FILE
) -> dict[str, PretrainedTensor]:
    """Returns the tensors by name, such as `expanded_conv_3/expand/Conv2D_weights`."""
    graph = json.loads((MODELS_DIRECTORY / graph_file).read_text())
    data = np.fromfile(MODELS_DIRECTORY / weights_file, np.uint8)
    tensors: dict[str, PretrainedTensor] = {}
    offset = 0
    for entry in graph["weightsManifest"][0]["weights"]:
        shape, size = entry["shape"], math.prod(entry["shape"])
        scale, minimum = entry["quantization"]["scale"], entry["quantization"]["min"]
        kernel_axes = [2, 3, 0, 1] if "depthwise" in entry["name"] else [3, 2, 0, 1]
        axes = kernel_axes if len(shape) == 4 else list(range(len(shape)))
        stored = data[offset : offset + size].reshape(shape).astype(np.float32)
        values = (stored * scale + minimum).transpose(axes)
        name = entry["name"].split("MobilenetV2/")[-1]
        tensors[name] = PretrainedTensor(weights_file, offset, shape, scale, minimum, axes, values)
        offset += size
    return tensors
