"""The garment parts network."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn.functional import avg_pool2d, interpolate

from common.unet import convolution
from garment.examples import FORMS, HINTS, LABELS, LANDMARKS, SIDE

WIDTHS = (48, 64, 96, 128)
LABEL_CHANNELS = LABELS * 4
"""Each cell of the output holds the labels of two by two pixels."""


def faint_detail(colour: Tensor, cover: Tensor) -> Tensor:
    """Brightness against its surroundings, amplified so that seams show on black and on white."""

    def surroundings(plane: Tensor) -> Tensor:
        return interpolate(avg_pool2d(plane, 4), scale_factor=4, mode="bilinear")

    light = colour.mean(dim=1, keepdim=True)
    weight = surroundings(cover) + 1e-3
    detail = (light - surroundings(light * cover) / weight) * cover
    return detail / (surroundings(detail.abs()) / weight + 0.008) / 2


class Residual(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.change = convolution(width, width)

    def forward(self, features: Tensor) -> Tensor:
        changed: Tensor = features + self.change(features)
        return changed


class PartsNetwork(nn.Module):
    """From RGBA and a hint, gives label, landmark and form logits at a quarter of the size.

    The shared U-Net ends in too few channels for this many outputs, and is slower for ending finer.
    """

    def __init__(self) -> None:
        super().__init__()
        levels = list(pairwise(WIDTHS))
        self.stem = nn.Sequential(convolution(5, 16, 2), convolution(16, WIDTHS[0], 2))
        self.place = nn.Parameter(torch.zeros(1, WIDTHS[1], SIDE // 8, SIDE // 8))
        self.hint = nn.Embedding(HINTS, WIDTHS[1])
        nn.init.normal_(self.hint.weight, std=0.2)
        self.down = nn.ModuleList(
            nn.Sequential(convolution(fine, coarse, 2), Residual(coarse)) for fine, coarse in levels
        )
        self.context = Residual(WIDTHS[-1])
        self.overall = nn.Sequential(nn.Conv2d(WIDTHS[-1], WIDTHS[-1], 1), nn.ReLU())
        self.narrow = nn.ModuleList(nn.Conv2d(coarse, fine, 1) for fine, coarse in reversed(levels))
        self.up = nn.ModuleList(Residual(fine) for fine, _ in reversed(levels))
        self.head = nn.Sequential(
            convolution(WIDTHS[0], WIDTHS[0]), nn.Conv2d(WIDTHS[0], LABEL_CHANNELS + LANDMARKS, 1)
        )
        self.form = nn.Conv2d(WIDTHS[-1], FORMS, 1)

    def forward(self, view: Tensor) -> Tensor:
        planes = view.contiguous()
        colour, cover, hint = planes[:, :3], planes[:, 3:4], planes[:, 4, 0, 0].long()
        seen = torch.cat([(colour - 0.5) * 2 * cover, cover, faint_detail(colour, cover)], dim=1)
        features = self.stem(
            seen.contiguous(memory_format=torch.channels_last) if self.training else seen
        )
        skips = []
        for level, down in enumerate(self.down):
            skips.append(features)
            features = down(features)
            if level == 0:
                features = features + self.place + self.hint(hint)[:, :, None, None]
        features = self.context(features)
        overall = self.overall(features.mean(dim=(2, 3), keepdim=True))
        features = features + overall
        for narrow, up in zip(self.narrow, self.up, strict=True):
            enlarged = interpolate(narrow(features), scale_factor=2, mode="nearest")
            features = up(enlarged + skips.pop())
        form = self.form(overall).expand(-1, -1, SIDE // 4, SIDE // 4)
        return torch.cat([self.head(features), form], dim=1)
