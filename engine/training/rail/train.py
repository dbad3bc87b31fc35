"""Trains the rail network on the samples that streamSamples.ts pipes in."""

import sys
from argparse import ArgumentParser
from collections import deque
from collections.abc import Iterator

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy, pad

from common.loop import Recipe, train
from common.unet import UNet

SIDE = 160
BATCH = 6
WATCHED_BATCHES = 12
CLOTH, EDGE, SHOWN, CATEGORIES = 0, 1, 2, slice(3, 7)


def build() -> nn.Module:
    """Works at half size, and gives each cell's four pixels their own logits."""
    body = UNet(3, 4 * CATEGORIES.stop, widths=(16, 32, 48, 80, 112), stride=2)
    return nn.Sequential(body, nn.PixelShuffle(2))


def read_batches() -> Iterator[tuple[Tensor, Tensor]]:
    """Painting costs half as much as learning, so each batch comes round again, mirrored."""
    earlier: deque[Tensor] = deque()
    while True:
        data = bytearray(sys.stdin.buffer.read(BATCH * 6 * SIDE * SIDE))
        fresh = torch.frombuffer(data, dtype=torch.uint8).view(BATCH, -1, SIDE, SIDE)
        earlier.append(fresh)
        for planes in [fresh, earlier.popleft().flip(3)] if len(earlier) > 50 else [fresh]:
            yield planes[:, :3].float().div_(255), planes[:, 3:]


def edges_of(pieces: Tensor) -> Tensor:
    """The pixels on both sides of every outline."""
    across = pieces[:, :, 1:] != pieces[:, :, :-1]
    down = pieces[:, 1:] != pieces[:, :-1]
    beside = pad(across, (1, 0)) | pad(across, (0, 1))
    return (beside | pad(down, (0, 0, 1, 0)) | pad(down, (0, 0, 0, 1))).float()


def dice(logits: Tensor, truth: Tensor) -> Tensor:
    chances = logits.sigmoid()
    return (2 * (chances * truth).sum() + 1) / (chances.sum() + truth.sum() + 1)


def loss_of(logits: Tensor, truth: Tensor) -> Tensor:
    cloth, edges = (truth[:, 0] > 0).float(), edges_of(truth[:, 0])
    is_cloth, is_edge = logits[:, : EDGE + 1].contiguous().unbind(1)
    outlines = (
        binary_cross_entropy_with_logits(is_cloth, cloth)
        + 2 * binary_cross_entropy_with_logits(is_edge, edges, pos_weight=torch.tensor(3))
        + (1 - dice(is_edge, edges)) / 2
    )
    # What a piece is changes slowly, so a ninth of the pixels is enough to learn it from.
    sparse, facts, weight = logits[..., ::3, ::3], truth[..., ::3, ::3], cloth[..., ::3, ::3]
    shown = binary_cross_entropy_with_logits(sparse[:, SHOWN], facts[:, 1] / 255, weight)
    category = cross_entropy(sparse[:, CATEGORIES], facts[:, 2].long(), reduction="none")
    return outlines + 0.6 * shown + 0.15 * (category * weight).mean()


def overlaps(network: nn.Module, batches: list[tuple[Tensor, Tensor]]) -> str:
    logits = torch.cat([network(view) for view, _ in batches])
    pieces = torch.cat([truth[:, 0] for _, truth in batches])
    cloth = dice(logits[:, CLOTH], (pieces > 0).float())
    return f"cloth {cloth:.3f}, edges {dice(logits[:, EDGE], edges_of(pieces)):.3f}"


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    Recipe.add_arguments(parser)
    torch.set_flush_denormal(True)
    batches = read_batches()
    watched = [next(batches) for _ in range(WATCHED_BATCHES)]
    recipe = Recipe.from_arguments(parser.parse_args())
    train(recipe, build, batches, loss_of, lambda network: overlaps(network, watched))


if __name__ == "__main__":
    main()
