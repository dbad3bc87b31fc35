"""Reads the records that generate.ts writes."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

SIDE = 128
LABELS = 6
LANDMARKS = 18
FORMS = 8
HINTS = 8

RECORD = np.dtype(
    [
        ("view", np.uint8, (SIDE, SIDE, 4)),
        ("labels", np.uint8, (LABELS, SIDE // 2, SIDE // 2)),
        ("hint", np.float32),
        ("form", np.float32),
        ("landmarks", np.float32, (LANDMARKS, 2)),
    ]
)
MIRRORED_LABELS = [0, 1, 3, 2, 4, 5]
MIRRORED_LANDMARKS = [index ^ 1 for index in range(LANDMARKS - 2)] + [LANDMARKS - 2, LANDMARKS - 1]


class Truth(NamedTuple):
    labels: Tensor
    """Each label's share of a pixel, scaled by how much of the pixel the cut-out covers."""
    landmarks: Tensor
    form: Tensor


def to_batch(records: NDArray[np.void]) -> tuple[Tensor, Truth]:
    def field(name: str) -> Tensor:
        return torch.from_numpy(records[name].astype(np.float32))

    view = field("view") / 255
    hint = field("hint").view(-1, 1, 1, 1).expand(-1, SIDE, SIDE, 1)
    inputs = torch.cat([view, hint], dim=3).permute(0, 3, 1, 2)
    cover = torch.nn.functional.avg_pool2d(inputs[:, 3:4].contiguous(), 2)
    return inputs, Truth(field("labels") * (cover / 255), field("landmarks"), field("form").long())


def mirrored(inputs: Tensor, truth: Truth) -> tuple[Tensor, Truth]:
    landmarks = truth.landmarks[:, MIRRORED_LANDMARKS]
    landmarks[..., 0] = 1 - landmarks[..., 0]
    return inputs.flip(3), Truth(truth.labels[:, MIRRORED_LABELS].flip(3), landmarks, truth.form)


def batches(folder: Path, size: int, seed: int) -> Iterator[tuple[Tensor, Truth]]:
    """Goes round the folder's files for ever, mirroring and recolouring at random."""
    chance = np.random.default_rng(seed)
    visits: dict[Path, int] = {}
    while True:
        # Files may still be arriving: the one that has waited longest is next.
        file = min(sorted(folder.glob("*.bin")), key=lambda path: visits.get(path, 0))
        visits[file] = max(visits.values(), default=0) + 1
        records = np.memmap(file, RECORD, "r")
        order = chance.permutation(len(records))
        for start in range(0, len(order) - size + 1, size):
            chosen = records[order[start : start + size]]
            chosen["view"][..., :3] = chosen["view"][..., chance.permutation(3)]
            batch = to_batch(chosen)
            yield mirrored(*batch) if chance.random() < 0.5 else batch
