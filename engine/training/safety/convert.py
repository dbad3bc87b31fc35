"""Converts the TensorFlow.js graph of NSFWJS's MobileNetV2 to ONNX.

The output holds no weights. It reads them from the fetched file, as ONNX external data.

Usage: python -m safety.convert OUTPUT.onnx
"""

import base64
import json
import sys
from typing import Any

import numpy as np
import onnx
from onnx.helper import make_graph, make_model, make_node, make_opsetid, make_tensor_value_info
from onnx.numpy_helper import from_array

from describe.export import read_stored_tensor
from describe.pretrained import MODELS_DIRECTORY, read_pretrained_tensors

FLOAT = onnx.TensorProto.FLOAT
INPUT_SHAPE = [1, 224, 224, 3]
CLASS_COUNT = 5
EQUIVALENT_OPERATORS = {
    "AddV2": "Add",
    "AvgPool": "GlobalAveragePool",
    "Identity": "Identity",
    "Mul": "Mul",
    "Softmax": "Softmax",
    "Squeeze": "Flatten",
    "Sub": "Sub",
    "_FusedMatMul": "Gemm",
}

type Json = dict[str, Any]


def add_node(
    graph: onnx.GraphProto, operator: str, inputs: list[str], **attributes: int | str | list[int]
) -> str:
    """Returns the name of the node's output."""
    output = f"n{len(graph.node)}"
    node = make_node(operator, inputs, [output])
    node.attribute.extend(onnx.helper.make_attribute(*item) for item in attributes.items())
    graph.node.append(node)
    return output


def add_scalar(graph: onnx.GraphProto, value: float) -> str:
    name = f"c{len(graph.initializer)}"
    graph.initializer.append(from_array(np.array(value, np.float32), name))
    return name


def add_convolution(
    graph: onnx.GraphProto, node: Json, inputs: list[str], kernel_shape: list[int]
) -> str:
    strides = [int(stride) for stride in node["attr"]["strides"]["list"]["i"][1:3]]
    group = kernel_shape[2] if "Depthwise" in node["op"] else 1
    output = add_node(graph, "Conv", inputs, auto_pad="SAME_UPPER", strides=strides, group=group)
    if b"Relu6" not in map(base64.b64decode, node["attr"]["fused_ops"]["list"]["s"]):
        return output
    return add_node(graph, "Clip", [output, add_scalar(graph, 0), add_scalar(graph, 6)])


def main(output_path: str) -> None:
    source = json.loads((MODELS_DIRECTORY / "mobilenet-graph.json").read_text())
    weights = {entry["name"]: entry for entry in source["weightsManifest"][0]["weights"]}
    graph = make_graph([], "safety", [make_tensor_value_info("rgb", FLOAT, INPUT_SHAPE)], [])

    planes = add_node(graph, "Transpose", ["rgb"], perm=[0, 3, 1, 2])
    outputs = {"input": add_node(graph, "Div", [planes, add_scalar(graph, 255)])}
    for name, tensor in zip(weights, read_pretrained_tensors().values(), strict=True):
        outputs[name] = f"w{tensor.offset}"
        graph.node.extend(read_stored_tensor(graph, tensor, outputs[name]))

    for node in source["modelTopology"]["node"]:
        if node["name"] in outputs:
            continue
        inputs = [outputs[name] for name in node["input"]]
        if node["op"] in EQUIVALENT_OPERATORS:
            outputs[node["name"]] = add_node(graph, EQUIVALENT_OPERATORS[node["op"]], inputs)
        else:
            kernel_shape = weights[node["input"][1]]["shape"]
            outputs[node["name"]] = add_convolution(graph, node, inputs, kernel_shape)

    graph.output.append(make_tensor_value_info(outputs["Identity"], FLOAT, [1, CLASS_COUNT]))
    onnx.save(make_model(graph, ir_version=8, opset_imports=[make_opsetid("", 17)]), output_path)


if __name__ == "__main__":
    main(*sys.argv[1:])
