"""Reads what prepare.ts wrote."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor


@dataclass(frozen=True)
class Examples:
    stored: Tensor
    scale: float
    allowed: dict[str, Tensor]
    """For each thing scored, which of its labels each example may have."""
    categories: Tensor
    """Which category each subtype is in."""
    piece: Tensor
    """The number of the example that first showed the same piece."""
    is_validation: Tensor

    def features(self, chosen: Tensor) -> Tensor:
        return self.stored[chosen] / self.scale


def read_examples(work: Path) -> Examples:
    manifest = json.loads((work / "examples.json").read_text())
    rows = [row for row in manifest["examples"] if (work / "features" / row["name"]).exists()]
    numbers = {row["name"]: number for number, row in enumerate(rows)}
    scored: dict[str, list[str]] = manifest["scored"]
    groups: list[list[str]] = list(manifest["categories"].values())
    features = [np.fromfile(work / "features" / row["name"], np.int16) for row in rows]
    return Examples(
        stored=torch.as_tensor(np.stack(features)),
        scale=manifest["scale"],
        allowed={
            key: torch.tensor([[name in row.get(key, names) for name in names] for row in rows])
            for key, names in scored.items()
        },
        categories=torch.tensor(
            [[float(name in group) for group in groups] for name in scored["subtype"]]
        ),
        piece=torch.tensor([numbers[row.get("repeats", row["name"])] for row in rows]),
        is_validation=torch.tensor([row.get("isValidation", False) for row in rows]),
    )
