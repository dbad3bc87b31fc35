"""Writes a network in the form that the engine loads."""

from collections.abc import Sequence
from copy import deepcopy
from pathlib import Path

import torch
from torch import nn


def export_onnx(network: nn.Module, input_shape: Sequence[int], path: Path) -> None:
    """`input_shape` is channels, height and width; the file accepts other heights and widths."""
    unfinished = path.with_suffix(".part")
    torch.onnx.export(
        deepcopy(network).eval(),
        (torch.zeros(1, *input_shape),),
        unfinished,
        input_names=["input"],
        output_names=["output"],
        dynamic_axes={
            "input": {0: "batch", 2: "height", 3: "width"},
            "output": {0: "batch", 2: "rows", 3: "columns"},
        },
        opset_version=17,
        dynamo=False,
    )
    unfinished.replace(path)
