"""Run from engine/training: python -m garment.train --help"""

from argparse import ArgumentParser
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn.functional import cross_entropy, pixel_shuffle

from common.loop import Recipe, train
from garment.examples import FORMS, LABELS, LANDMARKS, RECORD, SIDE, Truth, batches, to_batch
from garment.network import LABEL_CHANNELS, PartsNetwork

BATCH = 16
CELLS = SIDE // 4
SPREAD_CELLS = 0.6
LABEL_WEIGHTS = torch.tensor([1, 1, 1.3, 1.3, 2, 2]).view(1, LABELS, 1, 1)


def split(outputs: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    labels, heat, form = outputs.contiguous().split([LABEL_CHANNELS, LANDMARKS, FORMS], dim=1)
    return pixel_shuffle(labels, 2), heat.flatten(2), form[:, :, 0, 0]


def in_view(landmarks: Tensor) -> Tensor:
    return ((landmarks > 0) & (landmarks < 1)).all(dim=2)


def heatmaps(landmarks: Tensor) -> Tensor:
    """A small bell of chances around each landmark, whose mean keeps its place within a cell."""
    offsets = torch.arange(CELLS) + 0.5 - landmarks.nan_to_num().unsqueeze(3) * CELLS
    across, down = (-(offsets**2) / (2 * SPREAD_CELLS**2)).clamp(min=-30).softmax(dim=3).unbind(2)
    return (down.unsqueeze(3) * across.unsqueeze(2)).flatten(2)


def loss_of(outputs: Tensor, truth: Truth) -> Tensor:
    labels, heat, form = split(outputs)
    labelling = -(labels.log_softmax(dim=1) * truth.labels * LABEL_WEIGHTS).sum()
    placing = -(heat.log_softmax(dim=2) * heatmaps(truth.landmarks)).sum(dim=2)
    return (
        8 * labelling / truth.labels.sum()
        + placing[in_view(truth.landmarks)].mean()
        + 0.5 * cross_entropy(form, truth.form)
    )


def report(network: nn.Module, inputs: Tensor, truth: Truth) -> str:
    labels, heat, form = split(torch.cat([network(some) for some in inputs.split(BATCH)]))
    counted = truth.labels.sum(dim=1) > 0.5
    found, wanted = labels.argmax(dim=1)[counted], truth.labels.argmax(dim=1)[counted]
    overlaps = [
        ((found == label) & (wanted == label)).sum() / ((found == label) | (wanted == label)).sum()
        for label in range(LABELS)
    ]
    peak = heat.argmax(dim=2)
    places = torch.stack([peak % CELLS, peak // CELLS], dim=2) + 0.5
    misses = (places - truth.landmarks * CELLS).square().sum(dim=2).sqrt()
    return (
        f"IoU {' '.join(f'{overlap:.2f}' for overlap in overlaps)}, "
        f"landmarks within 6 px {(misses[in_view(truth.landmarks)] < 1.5).float().mean():.3f}, "
        f"forms {(form.argmax(dim=1) == truth.form).float().mean():.3f}"
    )


def main() -> None:
    parser = ArgumentParser(description="Trains the garment parts network.")
    parser.add_argument("--examples", type=Path, required=True, help="a folder of .bin files")
    parser.add_argument("--validation", type=Path, required=True, help="a file kept out of it")
    Recipe.add_arguments(parser)
    arguments = parser.parse_args()
    recipe = Recipe.from_arguments(arguments)
    validation = to_batch(np.fromfile(arguments.validation, RECORD))
    torch.set_flush_denormal(True)
    examples = batches(arguments.examples, BATCH, recipe.seed)
    train(recipe, PartsNetwork, examples, loss_of, lambda network: report(network, *validation))


if __name__ == "__main__":
    main()
