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

    def compute_features(self, picture: Tensor, laterals: Sequence[Tensor] = ()) -> list[Tensor]:
        """The decoder's features at each level. `laterals` are added to levels 1, 2 and so on."""
        maps = [self.stem(picture)]
        for index, down in enumerate(self.down):
            features = down(maps[-1])
            maps.append(features + laterals[index] if index < len(laterals) else features)
        maps[-1] = maps[-1] + self.context(maps[-1])
        levels = reversed(range(len(self.up)))
        for level, narrow, up in zip(levels, self.narrow, self.up, strict=True):
            enlarged = interpolate(narrow(maps[level + 1]), scale_factor=2, mode="nearest")
            maps[level] = up(torch.cat([enlarged, maps[level]], dim=1))
        return maps

    def forward(self, picture: Tensor) -> Tensor:
        logits: Tensor = self.head(self.compute_features(picture)[0])
        return logits
