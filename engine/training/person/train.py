"""Trains the person parser on the samples that streamSamples.ts pipes in."""

import sys
from argparse import ArgumentParser
from collections.abc import Iterator

import torch
from torch import Tensor, nn

from common.loop import Recipe, train
from common.losses import IGNORED, label_loss
from person.network import FEATURE_PLANES, REGIONS, PersonParser

ANY_REGION = 254
"""The label of pixels that belong to the person but to no certain region."""
BATCH = 4
WATCHED_BATCHES = 10


def read_batches(width: int, height: int) -> Iterator[tuple[Tensor, Tensor]]:
    while True:
        data = bytearray(sys.stdin.buffer.read(BATCH * (FEATURE_PLANES + 1) * height * width))
        planes = torch.frombuffer(data, dtype=torch.uint8).view(BATCH, -1, height, width)
        features = planes[:, :-1].contiguous(memory_format=torch.channels_last)
        yield features.float().div_(255), planes[:, -1].long()


def loss_of(logits: Tensor, labels: Tensor) -> Tensor:
    """Where any region will do, the one that the network favours counts as right."""
    unsure = labels == ANY_REGION
    labels[unsure] = logits.detach().permute(0, 2, 3, 1)[unsure][:, 1:].argmax(dim=1) + 1
    return label_loss(logits.contiguous(), labels, skip_absent=True)


def overlaps(network: nn.Module, batches: list[tuple[Tensor, Tensor]]) -> str:
    found = torch.cat([network(features).argmax(dim=1) for features, _ in batches])
    truth = torch.cat([labels for _, labels in batches])
    counted = (truth != IGNORED) & (truth != ANY_REGION)
    found, truth = found[counted], truth[counted]
    return " ".join(
        f"{name} {((found == i) & (truth == i)).sum() / ((found == i) | (truth == i)).sum():.2f}"
        for i, name in enumerate(REGIONS)
    )


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    Recipe.add_arguments(parser)
    parser.add_argument("--width", type=int, required=True)
    parser.add_argument("--height", type=int, required=True)
    arguments = parser.parse_args()
    torch.set_flush_denormal(True)
    batches = read_batches(arguments.width, arguments.height)
    watched = [next(batches) for _ in range(WATCHED_BATCHES)]
    recipe = Recipe.from_arguments(arguments)
    train(recipe, PersonParser, batches, loss_of, lambda network: overlaps(network, watched))


if __name__ == "__main__":
    main()
