"""A small U-Net that trains on a CPU."""

from collections.abc import Sequence
from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn.functional import interpolate


def convolution(inputs: int, outputs: int, stride: int = 1, dilation: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, 3, stride, padding=dilation, dilation=dilation, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


class UNet(nn.Module):
    """Gives `outputs` logits a pixel, at the input's size divided by `stride`.

    `widths` has the channels of each level, finest first. Each level halves the picture, so its
    sides must divide by `stride * 2 ** (len(widths) - 1)`.
    """

    def __init__(self, inputs: int, outputs: int, widths: Sequence[int], stride: int = 1) -> None:
        super().__init__()
        levels = list(pairwise(widths))
        self.stem = nn.Sequential(
            convolution(inputs, widths[0], stride), convolution(widths[0], widths[0])
        )
        self.down = nn.ModuleList(
            nn.Sequential(convolution(fine, coarse, 2), convolution(coarse, coarse))
            for fine, coarse in levels
        )
        self.context = convolution(widths[-1], widths[-1], dilation=2)
        self.narrow = nn.ModuleList(nn.Conv2d(coarse, fine, 1) for fine, coarse in reversed(levels))
        self.up = nn.ModuleList(convolution(2 * fine, fine) for fine, _ in reversed(levels))
        self.head = nn.Conv2d(widths[0], outputs, 1)

    def forward(self, picture: Tensor) -> Tensor:
        features = self.stem(picture)
        skips = []
        for down in self.down:
            skips.append(features)
            features = down(features)
        features = features + self.context(features)
        for narrow, up in zip(self.narrow, self.up, strict=True):
            enlarged = interpolate(narrow(features), scale_factor=2, mode="nearest")
            features = up(torch.cat([enlarged, skips.pop()], dim=1))
        logits: Tensor = self.head(features)
        return logits
