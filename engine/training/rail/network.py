"""A U-Net that also reads the features of a frozen MobileNetV2.

The pretrained features tell real cloth, textures and furniture apart, which painted rails alone
teach poorly.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.encoder import ENCODER_WIDTHS, FrozenEncoder
from common.unet import UNet

WIDTHS = (16, 32, 48, 80, 112)
CELL_SIDE = 4
"""The output's stride, in pixels."""
EMBEDDING_SIZE = 8
PIXEL_CHANNELS = 2
"""Cloth and edge logits."""
CELL_CHANNELS = (1, 4, 1, 1, EMBEDDING_SIZE)
"""Visible share, categories, offset to the piece's centre, log precision of that, embedding."""

BACKBONE_WIDTHS = ENCODER_WIDTHS[:3]


def build_adapter(input_count: int, output_count: int) -> nn.Module:
    projection = nn.Conv2d(input_count, output_count, 1, bias=False)
    normalisation = nn.BatchNorm2d(output_count)
    nn.init.constant_(normalisation.weight, 0.4)
    return nn.Sequential(projection, normalisation)


def upsample(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2)


class RailNetwork(UNet):
    """Outputs, for each cell, the `PIXEL_CHANNELS` of each of its pixels, then `CELL_CHANNELS`."""

    def __init__(self) -> None:
        super().__init__(3, 4 * PIXEL_CHANNELS, WIDTHS, stride=2)
        self.backbone = FrozenEncoder(len(BACKBONE_WIDTHS))
        self.adapters = nn.ModuleList(map(build_adapter, BACKBONE_WIDTHS, WIDTHS[1:]))
        self.cell_head = nn.Sequential(
            nn.Conv2d(WIDTHS[1] + WIDTHS[2], WIDTHS[2], 1),
            nn.ReLU(inplace=True),
            nn.Conv2d(WIDTHS[2], sum(CELL_CHANNELS), 1),
        )

    def forward(self, picture: Tensor) -> Tensor:
        pretrained = self.backbone(picture)
        laterals = [adapter(pretrained[index]) for index, adapter in enumerate(self.adapters)]
        maps = self.compute_features(picture, laterals)
        pixels = functional.pixel_shuffle(self.head(maps[0]), 2)
        cells = self.cell_head(torch.cat([maps[1], upsample(maps[2])], 1))
        return torch.cat([functional.pixel_unshuffle(pixels, CELL_SIDE), cells], 1)
