"""Trains the rail network on the samples that streamSamples.ts pipes in."""

import math
import random
import sys
from argparse import ArgumentParser
from collections.abc import Iterator
from functools import partial

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy, pad, pixel_shuffle

from common.loop import Recipe, train
from rail.network import CELL_CHANNELS, CELL_SIDE, PIXEL_CHANNELS, RailNetwork

SCENE_SHAPE = (6, 224, 224)
CROP_SIZES = ((160, 160), (160, 160), (192, 128), (224, 128))
"""Height and width. A tall crop shows an edge-on piece from its hanger to its hem."""
BATCH = 8
INITIAL_SCENE_COUNT = 300
BATCHES_PER_SCENE = 3
WATCHED_BATCHES = 9
SAMPLED_CELLS = 128
CENTRE_UNIT = 8
"""The cells in one unit of the offset to a piece's centre."""
AFFINITY_BIAS = 4.0
"""The logit that two cells at distance 0 are one piece. `src/scan/affinity.ts` shares it."""


def read_scene() -> Tensor:
    data = bytearray(sys.stdin.buffer.read(math.prod(SCENE_SHAPE)))
    return torch.frombuffer(data, dtype=torch.uint8).view(SCENE_SHAPE)


def crop_scene(scene: Tensor, height: int, width: int) -> Tensor:
    """A random crop, which may be mirrored or have its colour channels permuted."""
    top, left = random.randint(0, scene.size(1) - height), random.randint(0, scene.size(2) - width)
    channels = random.sample(range(3), 3) if random.random() < 0.4 else range(3)
    crop = scene[[*channels, 3, 4, 5], top : top + height, left : left + width]
    return crop.flip(2) if random.random() < 0.5 else crop


def sample_batch(scenes: list[Tensor]) -> tuple[Tensor, Tensor]:
    size = random.choice(CROP_SIZES)
    planes = torch.stack([crop_scene(scene, *size) for scene in random.sample(scenes, BATCH)])
    colours = planes[:, :3] / 255
    # Cameras apply an S-shaped tone curve of varying strength.
    contrast = torch.rand(BATCH, 1, 1, 1) - 0.3
    return colours.lerp(colours.square() * (3 - 2 * colours), contrast), planes[:, 3:]


def generate_batches() -> Iterator[tuple[Tensor, Tensor]]:
    """Rendering is slow, so every scene is kept and cropped many times."""
    scenes = [read_scene() for _ in range(INITIAL_SCENE_COUNT)]
    while True:
        scenes.append(read_scene())
        yield from (sample_batch(scenes) for _ in range(BATCHES_PER_SCENE))


def edges_of(pieces: Tensor) -> Tensor:
    """The pixels on both sides of every outline."""
    across = pieces[:, :, 1:] != pieces[:, :, :-1]
    down = pieces[:, 1:] != pieces[:, :-1]
    beside = pad(across, (1, 0)) | pad(across, (0, 1))
    return (beside | pad(down, (0, 0, 1, 0)) | pad(down, (0, 0, 0, 1))).float()


def dice(logits: Tensor, truth: Tensor) -> Tensor:
    chances = logits.sigmoid()
    return (2 * (chances * truth).sum() + 1) / (chances.sum() + truth.sum() + 1)


def split_output(output: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """Returns the cloth and edge logits of each pixel, and the channels of each cell."""
    pixels, cells = output.split([PIXEL_CHANNELS * CELL_SIDE**2, sum(CELL_CHANNELS)], 1)
    cloth, edge = pixel_shuffle(pixels, CELL_SIDE).contiguous().unbind(1)
    return cloth, edge, cells


def compute_affinity_logits(centres: Tensor, log_precisions: Tensor, embeddings: Tensor) -> Tensor:
    """For every two cells of an image, the logit that they belong to one piece."""
    precisions = ((log_precisions + log_precisions.mT) / 2).clamp(-4, 4).exp()
    centre_distances = (centres - centres.mT).abs() * precisions
    return AFFINITY_BIAS - centre_distances - torch.cdist(embeddings, embeddings)


def compute_cell_losses(cells: Tensor, truth: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """The visible share, category and affinity losses, on a random sample of the cloth cells."""
    labels = truth[..., 1::CELL_SIDE, 1::CELL_SIDE].flatten(2)
    is_pure = labels[:, 0] == truth[:, 0, 2::CELL_SIDE, 2::CELL_SIDE].flatten(1)
    is_cloth = (is_pure & (labels[:, 0] > 0)).float()
    indices = (is_cloth + torch.rand_like(is_cloth)).topk(SAMPLED_CELLS).indices
    weights = is_cloth.gather(1, indices)
    pieces, shares, categories = labels.take_along_dim(indices[:, None], 2).long().unbind(1)
    sampled = cells.flatten(2).take_along_dim(indices[:, None], 2).mT
    share, category, offsets, log_precisions, embeddings = sampled.split(CELL_CHANNELS, 2)

    centres = (indices % cells.shape[3])[..., None] / CENTRE_UNIT + offsets
    affinities = compute_affinity_logits(centres, log_precisions, embeddings)
    separations = (pieces[:, None] - pieces[..., None]).abs()
    # Pieces are numbered along the rail, and only neighbours are hard to tell apart.
    pair_weights = weights[:, None] * weights[..., None] * torch.where(separations > 2, 0.3, 1)
    return (
        binary_cross_entropy_with_logits(share[..., 0], shares / 255, weights),
        (cross_entropy(category.mT, categories, reduction="none") * weights).mean(),
        binary_cross_entropy_with_logits(affinities, (separations == 0).float(), pair_weights),
    )


def compute_loss(output: Tensor, truth: Tensor) -> Tensor:
    cloth_logits, edge_logits, cells = split_output(output)
    cloth, edges = (truth[:, 0] > 0).float(), edges_of(truth[:, 0])
    # An edge against the wall is easy, and the cloth logits already give it.
    edge_weights = 0.5 + cloth * (1 - edges_of(cloth))
    edge = binary_cross_entropy_with_logits(
        edge_logits, edges, edge_weights, pos_weight=torch.tensor(3)
    )
    share, category, affinity = compute_cell_losses(cells, truth)
    return (
        binary_cross_entropy_with_logits(cloth_logits, cloth)
        + 2 * edge
        + (1 - dice(edge_logits, edges)) / 2
        + 0.5 * share
        + 0.15 * category
        + 1.2 * affinity
    )


def validate_network(network: nn.Module, batches: list[tuple[Tensor, Tensor]]) -> str:
    cloth, edge, cells = split_output(torch.cat([network(view) for view, _ in batches]))
    truth = torch.cat([truth for _, truth in batches])
    *_, affinity = compute_cell_losses(cells, truth)
    return (
        f"cloth {dice(cloth, (truth[:, 0] > 0).float()):.3f}, "
        f"edges {dice(edge, edges_of(truth[:, 0])):.3f}, affinity loss {affinity:.3f}"
    )


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    Recipe.add_arguments(parser)
    torch.set_flush_denormal(True)
    recipe = Recipe.from_arguments(parser.parse_args())
    random.seed(recipe.seed)
    watched = [sample_batch([read_scene() for _ in range(BATCH)]) for _ in range(WATCHED_BATCHES)]
    validate = partial(validate_network, batches=watched)
    train(recipe, RailNetwork, generate_batches(), compute_loss, validate)


if __name__ == "__main__":
    main()
