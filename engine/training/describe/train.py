"""Trains the garment describer on what prepare.ts wrote."""

from argparse import ArgumentParser
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import torch
from torch import Tensor, nn

from common.loop import Recipe, train
from describe.augment import augment_images
from describe.examples import Examples, read_examples
from describe.network import EMBEDDING_SIZE, Describer

BATCH_SIZE = 29
REPEAT_COUNT = 3
"""How many of a batch's examples appear twice, as positive pairs for the embedding."""
LOSS_WEIGHTS = {"subtype": 1.0, "pattern": 0.6, "surface": 0.6}
EMBEDDING_LOSS_WEIGHT = 0.2
EMBEDDING_TEMPERATURE = 0.15
LABEL_SMOOTHING = 0.1


def generate_indices(examples: Examples) -> Iterator[Tensor]:
    """Each epoch holds an example as often as its sampling weight, rounded at random."""
    weights = examples.sampling_weights
    while True:
        epoch = torch.repeat_interleave((weights + torch.rand_like(weights)).long())
        for indices in epoch[torch.randperm(len(epoch))].split(BATCH_SIZE)[:-1]:
            yield torch.cat([indices, indices[:REPEAT_COUNT]])


def generate_batches(
    examples: Examples, step_count: int, image_sides: list[int]
) -> Iterator[tuple[Tensor, Tensor]]:
    """Spends an equal share of the steps at each of `image_sides`. Small images cost less."""
    for step, indices in enumerate(generate_indices(examples)):
        side = image_sides[step * len(image_sides) // step_count]
        yield augment_images(examples.get_images(indices), side), indices


def split_output(examples: Examples, output: Tensor) -> tuple[dict[str, Tensor], Tensor]:
    sizes = [allowed.shape[1] for allowed in examples.allowed.values()]
    *logits, embeddings = torch.split(output.flatten(1), [*sizes, EMBEDDING_SIZE], 1)
    return dict(zip(examples.allowed, logits, strict=True)), embeddings


def compute_partial_label_loss(logits: Tensor, allowed: Tensor) -> Tensor:
    """Cross-entropy where any of the `allowed` labels is correct."""
    return -logits.log_softmax(1).masked_fill(~allowed, -1e4).logsumexp(1).mean()


def compute_contrastive_loss(embeddings: Tensor, indices: Tensor) -> Tensor:
    diagonal = torch.eye(len(indices), dtype=torch.bool)
    is_pair = (indices[:, None] == indices) & ~diagonal
    has_pair = is_pair.any(1)
    logits = (embeddings @ embeddings.T / EMBEDDING_TEMPERATURE).masked_fill(diagonal, -1e4)
    return compute_partial_label_loss(logits[has_pair], is_pair[has_pair])


def compute_loss(examples: Examples, output: Tensor, indices: Tensor) -> Tensor:
    logits, embeddings = split_output(examples, output)
    siblings = examples.categories @ examples.categories.T
    in_category = examples.allowed["subtype"][indices].float() @ siblings > 0
    loss = compute_partial_label_loss(logits["subtype"], in_category)
    loss -= LABEL_SMOOTHING * logits["subtype"].log_softmax(1).mean()
    for key, weight in LOSS_WEIGHTS.items():
        loss += weight * compute_partial_label_loss(logits[key], examples.allowed[key][indices])
    return loss + EMBEDDING_LOSS_WEIGHT * compute_contrastive_loss(embeddings, indices)


def validate_network(examples: Examples, network: nn.Module) -> str:
    indices = (examples.sampling_weights == 0).nonzero()[:, 0]
    output = torch.cat([network(examples.get_images(chunk)) for chunk in indices.split(2)])
    scores, _ = split_output(examples, output)
    expected = {key: allowed[indices] for key, allowed in examples.allowed.items()}
    scores["category"] = scores["subtype"].softmax(1) @ examples.categories
    expected["category"] = expected["subtype"].float() @ examples.categories > 0

    def compute_accuracy(key: str) -> float:
        is_correct = expected[key].gather(1, scores[key].argmax(1, keepdim=True))
        return is_correct[~expected[key].all(1)].float().mean().item()

    return ", ".join(f"{key} {compute_accuracy(key):.3f}" for key in expected)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path, help="the output directory of prepare.ts")
    parser.add_argument("--image-sides", type=int, nargs="+", default=[128, 160, 192])
    Recipe.add_arguments(parser)
    arguments = parser.parse_args()
    recipe = Recipe.from_arguments(arguments)
    examples = read_examples(arguments.work_directory)
    label_count = sum(allowed.shape[1] for allowed in examples.allowed.values())
    torch.set_flush_denormal(True)
    train(
        recipe,
        partial(Describer, label_count),
        generate_batches(examples, recipe.steps, arguments.image_sides),
        partial(compute_loss, examples),
        partial(validate_network, examples),
    )


if __name__ == "__main__":
    main()
