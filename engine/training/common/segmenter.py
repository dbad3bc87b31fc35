"""A U-Net that also reads the features of a frozen, pretrained MobileNetV2."""

from collections.abc import Sequence

import torch
from torch import Tensor, nn
from torch.nn.functional import pixel_shuffle

from common.encoder import ENCODER_WIDTHS, FrozenEncoder
from common.unet import UNet


def build_adapter(input_count: int, output_count: int) -> nn.Module:
    """Starts with an output of 0, so that it does not disturb a U-Net that is already trained."""
    projection = nn.Conv2d(2 * output_count, output_count, 1, bias=False)
    nn.init.zeros_(projection.weight)
    return nn.Sequential(
        nn.Conv2d(input_count, 2 * output_count, 1, bias=False),
        nn.BatchNorm2d(2 * output_count),
        nn.ReLU(inplace=True),
        projection,
    )


class Segmenter(nn.Module):
    """Works at half size, and gives each cell's four pixels their own logits."""

    def __init__(self, input_count: int, label_count: int, widths: Sequence[int]) -> None:
        super().__init__()
        self.unet = UNet(input_count, 4 * label_count, widths, stride=2)
        self.encoder = FrozenEncoder(len(ENCODER_WIDTHS))
        self.adapters = nn.ModuleList(map(build_adapter, ENCODER_WIDTHS, widths[1:]))

    def forward(self, planes: Tensor) -> Tensor:
        maps = self.encoder(planes[:, :3].contiguous(memory_format=torch.channels_last))
        laterals = [adapter(maps[index]) for index, adapter in enumerate(self.adapters)]
        return pixel_shuffle(self.unet.head(self.unet.compute_features(planes, laterals)[0]), 2)
