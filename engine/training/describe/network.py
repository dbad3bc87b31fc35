"""A small head on MobileNet's features, laid out as the engine's `featuresOf` gives them."""

import torch
from torch import Tensor, nn
from torch.nn import functional

PARTS = (14, 14, 136)
OBJECTS = (7, 7, 224)
POOLED = 1792
OUTLINE_SIDE = 56
LIKENESS = 48


def layer(inputs: int, outputs: int, side: int, stride: int = 1) -> nn.Module:
    convolution = nn.Conv2d(inputs, outputs, side, stride, (side - 1) // 2, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU())


class Describer(nn.Module):
    """Gives a score for each label, then a unit vector that is alike for views of one piece."""

    def __init__(self, scores: int) -> None:
        super().__init__()
        self.parts = nn.Sequential(nn.Dropout2d(0.15), layer(PARTS[2], 96, 1))
        self.outline = layer(1, 16, 7, stride=4)
        self.nearby = nn.Sequential(nn.Dropout2d(0.1), layer(112, 96, 3, stride=2))
        self.objects = nn.Sequential(nn.Dropout2d(0.3), layer(OBJECTS[2], 32, 1))
        self.place = nn.Parameter(torch.zeros(1, 128, 7, 7))
        self.whole = nn.Sequential(nn.Dropout2d(0.15), layer(128, 96, 3))
        self.pooled = nn.Sequential(nn.Dropout(0.6), nn.Linear(POOLED, 64), nn.BatchNorm1d(64))
        summary = 96 * 7 + 96 + 96 + 64
        self.scores = nn.Sequential(nn.Dropout(0.35), nn.Linear(summary, scores))
        self.likeness = nn.Sequential(nn.Linear(summary, LIKENESS), nn.BatchNorm1d(LIKENESS))

    def forward(self, features: Tensor) -> Tensor:
        sizes = [torch.Size(PARTS).numel(), torch.Size(OBJECTS).numel(), POOLED, OUTLINE_SIDE**2]
        parts, objects, pooled, outline = torch.split(features.flatten(1), sizes, 1)
        parts = self.parts(parts.reshape(-1, *PARTS).permute(0, 3, 1, 2))
        objects = self.objects(objects.reshape(-1, *OBJECTS).permute(0, 3, 1, 2))
        outline = self.outline(outline.reshape(-1, 1, OUTLINE_SIDE, OUTLINE_SIDE))
        nearby = self.nearby(torch.cat([parts, outline], 1))
        whole = self.whole(torch.cat([nearby, objects], 1) + self.place)
        # How far down a collar or a waistband lies matters. Which side it is on does not.
        rows = whole.mean(3).flatten(1)
        summary = torch.cat([rows, whole.amax((2, 3)), parts.mean((2, 3)), self.pooled(pooled)], 1)
        likeness = functional.normalize(self.likeness(summary))
        return torch.cat([self.scores(summary), likeness], 1)[:, :, None, None]
