"""Trains the garment segmenter on the samples that streamSamples.ts pipes in."""

import sys
from argparse import ArgumentParser
from collections.abc import Iterator
from functools import partial

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits

from common.loop import Recipe, train
from common.segmenter import Segmenter

SIDE = 160
BATCH_SIZE = 8
VALIDATION_BATCH_COUNT = 12
WIDTHS = (8, 16, 32, 48, 80)


def read_batches() -> Iterator[tuple[Tensor, Tensor]]:
    while True:
        data = bytearray(sys.stdin.buffer.read(BATCH_SIZE * SIDE * SIDE * 4))
        pixels = torch.frombuffer(data, dtype=torch.uint8).view(BATCH_SIZE, SIDE, SIDE, 4) / 255
        # Some photos are taken with the phone on its side.
        pixels[0] = pixels[0].rot90(1 if torch.rand(1) < 0.5 else 3)
        colours, masks = pixels.permute(0, 3, 1, 2).split([3, 1], 1)
        yield colours, masks


def validate_network(network: nn.Module, batches: list[tuple[Tensor, Tensor]]) -> str:
    actual = torch.cat([network(colours) for colours, _ in batches]) > 0
    expected = torch.cat([masks for _, masks in batches]) > 0.5
    return f"IoU {(actual & expected).sum() / (actual | expected).sum():.3f}"


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    Recipe.add_arguments(parser)
    recipe = Recipe.from_arguments(parser.parse_args())
    torch.set_flush_denormal(True)
    batches = read_batches()
    validation_batches = [next(batches) for _ in range(VALIDATION_BATCH_COUNT)]
    train(
        recipe,
        partial(Segmenter, 3, 1, WIDTHS),
        batches,
        binary_cross_entropy_with_logits,
        partial(validate_network, batches=validation_batches),
    )


if __name__ == "__main__":
    main()
