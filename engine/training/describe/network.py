"""A fine-tuned MobileNetV2 that reads an RGBA cut-out of any size."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from describe.backbone import InvertedResidual, build_expansion, build_frozen_stem
from describe.small_mobilenet import read_folded_weights

FROZEN_BLOCK_COUNT = 7
MIDDLE_CHANNELS = 96
TOP_CHANNELS = 960
OUTLINE_SIDE = 16
OUTLINE_FEATURES = 64
STEM_CHUNK_SIZE = 2
"""The stem is twice as fast when its activations fit the CPU's cache."""


def composite_on_backdrop(images: Tensor) -> Tensor:
    """Returns RGB from -1 to 1. The drop shadow keeps a white garment's outline visible."""
    colour, alpha = images.split([3, 1], 1)
    shadow = functional.avg_pool2d(alpha.contiguous(), 5, stride=1, padding=2)
    backdrop = 0.94 - 0.6 * shadow
    return 2 * (backdrop + alpha * (colour - backdrop)) - 1


class Classifier(nn.Module):
    """Outputs a logit for each label."""

    def __init__(self, label_count: int) -> None:
        super().__init__()
        arrays = read_folded_weights().items()
        weights = {name: torch.tensor(values).contiguous() for name, values in arrays}
        self.stem = build_frozen_stem(weights, FROZEN_BLOCK_COUNT)
        self.middle = nn.Sequential(
            *(InvertedResidual(weights, index) for index in range(FROZEN_BLOCK_COUNT, 13))
        )
        self.top = nn.Sequential(
            InvertedResidual(weights, 13),
            InvertedResidual(weights, 14),
            build_expansion(weights, 15),
        )
        self.outline = nn.Sequential(
            nn.Upsample(OUTLINE_SIDE, mode="bilinear"),
            nn.Conv2d(1, OUTLINE_FEATURES, OUTLINE_SIDE),
            nn.ReLU(),
        )
        feature_count = MIDDLE_CHANNELS + TOP_CHANNELS + OUTLINE_FEATURES
        self.normalisation = nn.BatchNorm2d(feature_count)
        # Small features keep the untrained heads from disturbing the pretrained blocks.
        nn.init.constant_(self.normalisation.weight, 0.3)
        self.classifier = nn.Sequential(nn.Dropout(0.25), nn.Conv2d(feature_count, label_count, 1))

    def run_stem(self, images: Tensor) -> Tensor:
        colour = composite_on_backdrop(images)
        if not self.training:
            return self.stem(colour)
        chunks = colour.contiguous(memory_format=torch.channels_last).split(STEM_CHUNK_SIZE)
        return torch.cat([self.stem(chunk) for chunk in chunks])

    def forward(self, images: Tensor) -> Tensor:
        middle = self.middle(self.run_stem(images))
        maps = [middle, self.top(middle), self.outline(images[:, 3:] - 0.5)]
        pooled = torch.cat([functional.adaptive_avg_pool2d(values, 1) for values in maps], 1)
        return self.classifier(self.normalisation(pooled))
