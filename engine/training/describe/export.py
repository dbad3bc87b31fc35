"""Rewrites a trained describer so that it stores only its difference from the pretrained weights.

The graph reads the pretrained tensors from the fetched MobileNet file, as ONNX external data.

Usage: python -m describe.export INPUT.onnx OUTPUT.onnx
"""

import sys

import numpy as np
import onnx
from onnx.helper import make_node
from onnx.numpy_helper import from_array, to_array

from common.quantise import quantise_kernels
from describe.pretrained import PRETRAINED_FILE, Floats, PretrainedTensor, read_pretrained_tensors

MIN_SIMILARITY = 0.6


def split_channels(values: Floats) -> Floats:
    """One row for each output channel of a kernel, or a single row for a bias."""
    return values.reshape(len(values) if values.ndim == 4 else 1, -1)


def compute_similarity(trained: Floats, pretrained: Floats) -> float:
    first, second = split_channels(trained), split_channels(pretrained)
    norms = np.linalg.norm(first, axis=1) * np.linalg.norm(second, axis=1)
    return float(np.mean((first * second).sum(axis=1) / (norms + 1e-12)))


def fit_gains(trained: Floats, pretrained: Floats) -> Floats:
    """Least-squares factors, since folded batch normalisation rescales each output channel."""
    first, second = split_channels(trained), split_channels(pretrained)
    gains = (first * second).sum(axis=1) / ((second * second).sum(axis=1) + 1e-12)
    return gains.reshape(-1, *[1] * (trained.ndim - 1))


def replace_with_difference(
    graph: onnx.GraphProto, tensor: onnx.TensorProto, source: PretrainedTensor
) -> None:
    name, trained = tensor.name, to_array(tensor)
    gains = fit_gains(trained, source.values)
    stored = onnx.TensorProto(
        name=f"{name}.stored",
        dims=source.stored_shape,
        data_type=onnx.TensorProto.UINT8,
        data_location=onnx.TensorProto.EXTERNAL,
    )
    location = {"location": PRETRAINED_FILE, "offset": source.offset, "length": trained.size}
    for key, value in location.items():
        stored.external_data.append(onnx.StringStringEntryProto(key=key, value=str(value)))
    graph.initializer.remove(tensor)
    graph.initializer.extend(
        [
            stored,
            from_array(gains * np.float32(source.scale), f"{name}.gain"),
            from_array(gains * np.float32(source.minimum), f"{name}.minimum"),
            from_array(trained - gains * source.values, f"{name}.difference"),
        ]
    )
    nodes = [
        make_node("Cast", [stored.name], [f"{name}.cast"], to=onnx.TensorProto.FLOAT),
        make_node("Transpose", [f"{name}.cast"], [f"{name}.transposed"], perm=source.axes),
        make_node("Mul", [f"{name}.transposed", f"{name}.gain"], [f"{name}.scaled"]),
        make_node("Add", [f"{name}.scaled", f"{name}.minimum"], [f"{name}.pretrained"]),
        make_node("Add", [f"{name}.pretrained", f"{name}.difference"], [name]),
    ]
    for index, node in enumerate(nodes):
        graph.node.insert(index, node)


def main(input_path: str, output_path: str) -> None:
    network = onnx.load(input_path)
    sources = read_pretrained_tensors()
    for tensor in [tensor for tensor in network.graph.initializer if len(tensor.dims) in (1, 4)]:
        trained = to_array(tensor)
        candidates = [source for source in sources.values() if source.values.shape == trained.shape]
        similarities = [compute_similarity(trained, source.values) for source in candidates]
        if max(similarities, default=0) > MIN_SIMILARITY:
            replace_with_difference(network.graph, tensor, candidates[np.argmax(similarities)])
    quantise_kernels(network.graph)
    onnx.save(network, output_path)


if __name__ == "__main__":
    main(*sys.argv[1:])
