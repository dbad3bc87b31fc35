"""Stores a network's kernels as int8, a quarter of the size. Inference still uses floats.

Usage: python -m common.quantise INPUT.onnx OUTPUT.onnx
"""

import sys

import numpy as np
import onnx
from onnx.helper import make_node
from onnx.numpy_helper import from_array, to_array


def quantise_kernels(graph: onnx.GraphProto) -> None:
    floats = [tensor for tensor in graph.initializer if tensor.data_type == onnx.TensorProto.FLOAT]
    for kernel in [tensor for tensor in floats if len(tensor.dims) == 4]:
        name, values = kernel.name, to_array(kernel)
        # `initial` avoids a division by zero for an output channel whose weights are all 0.
        scale = np.abs(values).max(axis=(1, 2, 3), keepdims=True, initial=1e-12) / np.float32(127)
        graph.initializer.remove(kernel)
        graph.initializer.append(from_array(np.rint(values / scale).astype(np.int8), f"{name}.i8"))
        graph.initializer.append(from_array(scale, f"{name}.scale"))
        # The runtime folds these two nodes into a constant as it loads the file.
        cast = make_node("Cast", [f"{name}.i8"], [f"{name}.f32"], to=onnx.TensorProto.FLOAT)
        graph.node.insert(0, make_node("Mul", [f"{name}.f32", f"{name}.scale"], [name]))
        graph.node.insert(0, cast)


def main(input_path: str, output_path: str) -> None:
    network = onnx.load(input_path)
    quantise_kernels(network.graph)
    onnx.save(network, output_path)


if __name__ == "__main__":
    main(*sys.argv[1:])
