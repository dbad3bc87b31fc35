"""A frozen, pretrained MobileNetV2, whose features a U-Net reads beside its own."""

from itertools import pairwise

import torch
from torch import Tensor, nn

from describe.backbone import InvertedResidual, build_frozen_stem, read_pretrained_weights

STAGE_ENDS = (3, 6, 13, 16)
"""The index after the last block at strides 4, 8, 16 and 32."""
ENCODER_WIDTHS = (32, 48, 136, 224)


class FrozenEncoder(nn.Module):
    """Takes RGB from 0 to 1, and gives the features of the first `stage_count` strides."""

    def __init__(self, stage_count: int) -> None:
        super().__init__()
        weights = read_pretrained_weights()
        self.stages = nn.ModuleList([build_frozen_stem(weights, STAGE_ENDS[0])])
        for start, end in pairwise(STAGE_ENDS[:stage_count]):
            indices = range(start, end)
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
