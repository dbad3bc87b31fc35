"""A U-Net that also reads the features of a frozen MobileNetV2.

The pretrained features tell real cloth, textures and furniture apart, which painted rails alone
teach poorly.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.unet import UNet
from describe.backbone import InvertedResidual, build_frozen_stem, read_pretrained_weights

WIDTHS = (16, 32, 48, 80, 112)
CELL_SIDE = 4
"""The output's stride, in pixels."""
EMBEDDING_SIZE = 8
PIXEL_CHANNELS = 2
"""Cloth and edge logits."""
CELL_CHANNELS = (1, 4, 1, 1, EMBEDDING_SIZE)
"""Visible share, categories, offset to the piece's centre, log precision of that, embedding."""

BACKBONE_BLOCKS = (range(3, 6), range(6, 13))
BACKBONE_WIDTHS = (32, 48, 136)
"""At strides 4, 8 and 16."""


class Backbone(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        weights = read_pretrained_weights()
        self.stages = nn.ModuleList([build_frozen_stem(weights, BACKBONE_BLOCKS[0].start)])
        for indices in BACKBONE_BLOCKS:
            blocks = (InvertedResidual(weights, index, is_trainable=False) for index in indices)
            self.stages.append(nn.Sequential(*blocks))
        self.requires_grad_(False)

    def forward(self, images: Tensor) -> list[Tensor]:
        maps = [2 * images - 1]
        for stage in self.stages:
            # Two images at a time keep the activations within the CPU's cache.
            chunks = maps[-1].split(2) if self.training else maps[-1:]
            maps.append(torch.cat([stage(chunk) for chunk in chunks]))
        return maps[1:]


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
        self.backbone = Backbone()
        self.adapters = nn.ModuleList(map(build_adapter, BACKBONE_WIDTHS, WIDTHS[1:]))
        self.cell_head = nn.Sequential(
            nn.Conv2d(WIDTHS[1] + WIDTHS[2], WIDTHS[2], 1),
            nn.ReLU(inplace=True),
            nn.Conv2d(WIDTHS[2], sum(CELL_CHANNELS), 1),
        )

    def forward(self, picture: Tensor) -> Tensor:
        pretrained = self.backbone(picture)
        maps = [self.stem(picture)]
        for level, down in enumerate(self.down):
            maps.append(down(maps[-1]))
            if level < len(pretrained):
                maps[-1] = maps[-1] + self.adapters[level](pretrained[level])
        maps[-1] = maps[-1] + self.context(maps[-1])
        levels = reversed(range(len(self.up)))
        for level, narrow, up in zip(levels, self.narrow, self.up, strict=True):
            maps[level] = up(torch.cat([upsample(narrow(maps[level + 1])), maps[level]], 1))
        pixels = functional.pixel_shuffle(self.head(maps[0]), 2)
        cells = self.cell_head(torch.cat([maps[1], upsample(maps[2])], 1))
        return torch.cat([functional.pixel_unshuffle(pixels, CELL_SIDE), cells], 1)
