"""Trains the garment classifier on what prepare.ts wrote."""

from argparse import ArgumentParser
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import torch
from torch import Tensor, nn

from common.loop import Recipe, train
from describe.augment import augment_images
from describe.examples import Examples, read_examples
from describe.network import Classifier

BATCH_SIZE = 32
LOSS_WEIGHTS = {"subtype": 1.0, "pattern": 0.5, "surface": 0.5}
LABEL_SMOOTHING = 0.1


def generate_indices(weights: Tensor) -> Iterator[Tensor]:
    """Each epoch holds an example as often as its sampling weight, rounded at random."""
    while True:
        epoch = torch.repeat_interleave((weights + torch.rand_like(weights)).long())
        yield from epoch[torch.randperm(len(epoch))].split(BATCH_SIZE)[:-1]


def generate_batches(
    examples: Examples, weights: Tensor, step_count: int, image_sides: list[int]
) -> Iterator[tuple[Tensor, Tensor]]:
    """Spends an equal share of the steps at each of `image_sides`. Small images cost less."""
    for step, indices in enumerate(generate_indices(weights)):
        side = image_sides[step * len(image_sides) // step_count]
        yield augment_images(examples.get_images(indices), side), indices


def split_output(examples: Examples, output: Tensor) -> dict[str, Tensor]:
    sizes = [allowed.shape[1] for allowed in examples.allowed.values()]
    return dict(zip(examples.allowed, torch.split(output.flatten(1), sizes, 1), strict=True))


def compute_partial_label_loss(logits: Tensor, allowed: Tensor) -> Tensor:
    """Cross-entropy where any of the `allowed` labels is correct."""
    return -logits.log_softmax(1).masked_fill(~allowed, -1e4).logsumexp(1).mean()


def compute_loss(examples: Examples, output: Tensor, indices: Tensor) -> Tensor:
    logits = split_output(examples, output)
    siblings = examples.categories @ examples.categories.T
    in_category = examples.allowed["subtype"][indices].float() @ siblings > 0
    loss = compute_partial_label_loss(logits["subtype"], in_category)
    loss -= LABEL_SMOOTHING * logits["subtype"].log_softmax(1).mean()
    for key, weight in LOSS_WEIGHTS.items():
        loss += weight * compute_partial_label_loss(logits[key], examples.allowed[key][indices])
    return loss


def validate_network(examples: Examples, network: nn.Module) -> str:
    indices = examples.is_validation.nonzero()[:, 0]
    output = torch.cat([network(examples.get_images(chunk)) for chunk in indices.split(2)])
    scores = split_output(examples, output)
    expected = {key: allowed[indices] for key, allowed in examples.allowed.items()}
    scores["category"] = scores["subtype"].softmax(1) @ examples.categories
    expected["category"] = expected["subtype"].float() @ examples.categories > 0

    def compute_accuracy(key: str) -> float:
        is_correct = expected[key].gather(1, scores[key].argmax(1, keepdim=True))
        return is_correct[~expected[key].all(1)].float().mean().item()

    metrics = {key: compute_accuracy(key) for key in expected}
    category_loss = compute_partial_label_loss(scores["category"].log(), expected["category"])
    metrics["category loss"] = category_loss.item()
    return ", ".join(f"{name} {value:.3f}" for name, value in metrics.items())


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path, help="the output directory of prepare.ts")
    parser.add_argument("--image-sides", type=int, nargs="+", default=[128, 160, 192])
    parser.add_argument("--train-on-validation", action="store_true", help="for the last stage")
    Recipe.add_arguments(parser)
    arguments = parser.parse_args()
    recipe = Recipe.from_arguments(arguments)
    examples = read_examples(arguments.work_directory)
    label_count = sum(allowed.shape[1] for allowed in examples.allowed.values())
    is_sampled = ~examples.is_validation | arguments.train_on_validation
    weights = examples.sampling_weights * is_sampled
    torch.set_flush_denormal(True)
    train(
        recipe,
        partial(Classifier, label_count),
        generate_batches(examples, weights, recipe.steps, arguments.image_sides),
        partial(compute_loss, examples),
        partial(validate_network, examples),
    )


if __name__ == "__main__":
    main()
