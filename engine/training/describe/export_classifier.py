"""Rewrites the trained classifier as its difference from the small MobileNet's weights.

The graph folds batch normalisation itself, so those pretrained values are not stored either.

Usage: python -m describe.export_classifier INPUT.onnx OUTPUT.onnx
"""

import sys
from functools import partial

import numpy as np
import onnx
from onnx.helper import make_node
from onnx.numpy_helper import from_array

from describe.export import Nodes, export_differences, read_stored_tensor
from describe.pretrained import PretrainedTensor, read_pretrained_tensors
from describe.small_mobilenet import (
    EPSILON,
    GRAPH_FILE,
    WEIGHTS_FILE,
    list_layers,
    read_folded_weights,
)


def read_folded_tensor(
    tensors: dict[str, PretrainedTensor], graph: onnx.GraphProto, source_name: str, name: str
) -> Nodes:
    """Returns the nodes that compute one tensor of `read_folded_weights` into `name`."""
    nodes: Nodes = []

    def add_stored(stored_name: str) -> str:
        nodes.extend(read_stored_tensor(graph, tensors[stored_name], f"{name}.{stored_name}"))
        return nodes[-1].output[0]

    def add_node(operator: str, *inputs: str) -> str:
        nodes.append(make_node(operator, inputs, [f"{name}.{len(nodes)}"]))
        return nodes[-1].output[0]

    layer = source_name.removesuffix("_weights").removesuffix("_bn_offset")
    kernel, gamma, beta, mean, variance = list_layers()[layer]
    graph.initializer.append(from_array(np.array(EPSILON), f"{name}.epsilon"))
    deviation = add_node("Sqrt", add_node("Add", add_stored(variance), f"{name}.epsilon"))
    gain = add_node("Div", add_stored(gamma), deviation)
    if source_name.endswith("_weights"):
        graph.initializer.append(from_array(np.array([1, 2, 3], np.int64), f"{name}.axes"))
        folded = add_node("Mul", add_stored(kernel), add_node("Unsqueeze", gain, f"{name}.axes"))
    else:
        folded = add_node("Sub", add_stored(beta), add_node("Mul", gain, add_stored(mean)))
    return [*nodes, make_node("Identity", [folded], [name])]


def main(input_path: str, output_path: str) -> None:
    read_source = partial(read_folded_tensor, read_pretrained_tensors(GRAPH_FILE, WEIGHTS_FILE))
    export_differences(input_path, output_path, read_folded_weights(), read_source)


if __name__ == "__main__":
    main(*sys.argv[1:])
