"""Stores a network's kernels as bytes, a quarter of the size. It still computes in floats.

Usage: python -m rail.shrink TRAINED.onnx SMALL.onnx
"""

import sys

import numpy as np
import onnx
from onnx.helper import make_node
from onnx.numpy_helper import from_array, to_array


def main(source: str, target: str) -> None:
    network = onnx.load(source)
    graph = network.graph
    for kernel in [tensor for tensor in graph.initializer if len(tensor.dims) == 4]:
        name, values = kernel.name, to_array(kernel)
        step = np.abs(values).max(axis=(1, 2, 3), keepdims=True) / np.float32(127)
        steps = np.rint(values / step).astype(np.int8)
        graph.initializer.remove(kernel)
        graph.initializer.append(from_array(steps, f"{name}.bytes"))
        graph.initializer.append(from_array(step, f"{name}.step"))
        # The runtime works these two out once, as it loads the file.
        widen = make_node("Cast", [f"{name}.bytes"], [f"{name}.steps"], to=onnx.TensorProto.FLOAT)
        graph.node.insert(0, make_node("Mul", [f"{name}.steps", f"{name}.step"], [name]))
        graph.node.insert(0, widen)
    onnx.save(network, target)


if __name__ == "__main__":
    main(*sys.argv[1:])
