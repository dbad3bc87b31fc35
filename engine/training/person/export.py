"""Exports a trained parser for the engine, without the pretrained encoder's weights.

Usage: python -m person.export WEIGHTS.pt OUTPUT.onnx
"""

import sys
from pathlib import Path

import torch
from torch import Tensor, nn

from common.export import export_onnx
from describe.export import main as externalise_pretrained_weights
from person.network import FEATURE_PLANES, PersonParser


class ExportedParser(nn.Module):
    """Takes planes from 0 to 255, and gives probabilities with the region as the last axis."""

    def __init__(self, parser: PersonParser) -> None:
        super().__init__()
        self.parser = parser

    def forward(self, planes: Tensor) -> Tensor:
        return self.parser(planes / 255).permute(0, 2, 3, 1).softmax(dim=3)


def main(weights_path: str, output_path: str) -> None:
    parser = PersonParser()
    parser.load_state_dict(torch.load(weights_path))
    export_onnx(ExportedParser(parser), (FEATURE_PLANES, 64, 64), Path(output_path))
    externalise_pretrained_weights(output_path, output_path)


if __name__ == "__main__":
    main(*sys.argv[1:])
