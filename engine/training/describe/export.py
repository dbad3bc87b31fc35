"""Rewrites a trained network so that it stores only its difference from the pretrained weights.

The graph reads the pretrained tensors from the fetched MobileNet file, as ONNX external data.

Usage: python -m describe.export INPUT.onnx OUTPUT.onnx
"""

import sys
from collections.abc import Callable

import numpy as np
import onnx
from onnx.helper import make_node
from onnx.numpy_helper import from_array, to_array

from common.quantise import quantise_kernels
from describe.pretrained import Floats, PretrainedTensor, read_pretrained_tensors

MIN_SIMILARITY = 0.6

type Nodes = list[onnx.NodeProto]
type SourceReader = Callable[[onnx.GraphProto, str, str], Nodes]
"""Takes a graph, a source's name and an output name. Returns the nodes that compute the source."""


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


def read_stored_tensor(graph: onnx.GraphProto, source: PretrainedTensor, name: str) -> Nodes:
    """Returns the nodes that dequantise `source` into `name`, and adds their inputs to `graph`."""
    stored = onnx.TensorProto(
        name=f"{name}.stored",
        dims=source.stored_shape,
        data_type=onnx.TensorProto.UINT8,
        data_location=onnx.TensorProto.EXTERNAL,
    )
    location = {"location": source.file, "offset": source.offset, "length": source.values.size}
    for key, value in location.items():
        stored.external_data.append(onnx.StringStringEntryProto(key=key, value=str(value)))
    scale = from_array(np.array(source.scale, np.float32), f"{name}.step")
    minimum = from_array(np.array(source.minimum, np.float32), f"{name}.minimum")
    graph.initializer.extend([stored, scale, minimum])
    return [
        make_node("Cast", [stored.name], [f"{name}.cast"], to=onnx.TensorProto.FLOAT),
        make_node("Transpose", [f"{name}.cast"], [f"{name}.transposed"], perm=source.axes or None),
        make_node("Mul", [f"{name}.transposed", scale.name], [f"{name}.scaled"]),
        make_node("Add", [f"{name}.scaled", minimum.name], [name]),
    ]


def replace_with_difference(
    graph: onnx.GraphProto, tensor: onnx.TensorProto, pretrained: Floats
) -> Nodes:
    """Returns the nodes that restore `tensor` from the value named `{tensor.name}.pretrained`."""
    name, trained = tensor.name, to_array(tensor)
    gains = fit_gains(trained, pretrained)
    graph.initializer.remove(tensor)
    if np.allclose(trained, pretrained):
        return [make_node("Identity", [f"{name}.pretrained"], [name])]
    graph.initializer.append(from_array(gains, f"{name}.gain"))
    graph.initializer.append(from_array(trained - gains * pretrained, f"{name}.difference"))
    return [
        make_node("Mul", [f"{name}.pretrained", f"{name}.gain"], [f"{name}.scaled"]),
        make_node("Add", [f"{name}.scaled", f"{name}.difference"], [name]),
    ]


def export_differences(
    input_path: str, output_path: str, sources: dict[str, Floats], read_source: SourceReader
) -> None:
    network = onnx.load(input_path)
    graph = network.graph
    nodes: Nodes = []
    for tensor in [tensor for tensor in graph.initializer if len(tensor.dims) in (1, 4)]:
        trained = to_array(tensor)
        candidates = [name for name, values in sources.items() if values.shape == trained.shape]
        similarities = [compute_similarity(trained, sources[name]) for name in candidates]
        if max(similarities, default=0) > MIN_SIMILARITY:
            source_name = candidates[np.argmax(similarities)]
            nodes += read_source(graph, source_name, f"{tensor.name}.pretrained")
            nodes += replace_with_difference(graph, tensor, sources[source_name])
    for index, node in enumerate(nodes):
        graph.node.insert(index, node)
    quantise_kernels(graph)
    onnx.save(network, output_path)


def main(input_path: str, output_path: str) -> None:
    tensors = read_pretrained_tensors()
    export_differences(
        input_path,
        output_path,
        {name: tensor.values for name, tensor in tensors.items()},
        lambda graph, source_name, name: read_stored_tensor(graph, tensors[source_name], name),
    )


if __name__ == "__main__":
    main(*sys.argv[1:])
