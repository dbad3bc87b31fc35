"""Reads what prepare.ts wrote."""

import json
import math
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor


@dataclass(frozen=True)
class Examples:
    image_paths: list[Path]
    """Files of raw RGBA bytes, each a square."""
    allowed: dict[str, Tensor]
    """For each scored attribute, which of its labels each example may have."""
    categories: Tensor
    """Which category each subtype is in."""
    sampling_weights: Tensor
    is_validation: Tensor

    def get_images(self, indices: Tensor) -> Tensor:
        images = [np.fromfile(self.image_paths[index], np.uint8) for index in indices.tolist()]
        pixels = torch.as_tensor(np.stack(images))
        side = math.isqrt(pixels.shape[1] // 4)
        return pixels.view(-1, side, side, 4).permute(0, 3, 1, 2) / 255


def read_examples(work_directory: Path) -> Examples:
    manifest = json.loads((work_directory / "examples.json").read_text())
    rows = manifest["examples"]
    scored: dict[str, list[str]] = manifest["scored"]
    groups: list[list[str]] = list(manifest["categories"].values())
    return Examples(
        image_paths=[work_directory / "images" / f"{row['name']}.rgba" for row in rows],
        allowed={
            key: torch.tensor([[name in row.get(key, names) for name in names] for row in rows])
            for key, names in scored.items()
        },
        categories=torch.tensor(
            [[float(name in group) for group in groups] for name in scored["subtype"]]
        ),
        sampling_weights=torch.tensor([float(row["samplingWeight"]) for row in rows]),
        is_validation=torch.tensor([row.get("isValidation", False) for row in rows]),
    )
