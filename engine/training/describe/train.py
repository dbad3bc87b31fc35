"""Trains the garment describer on what prepare.ts wrote."""

from argparse import ArgumentParser
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn

from common.loop import Recipe, train
from describe.examples import Examples, read_examples
from describe.network import LIKENESS, Describer

PIECES_IN_A_BATCH = 64
LIKENESS_TEMPERATURE = 0.1
WEIGHTS = {"subtype": 1.0, "pattern": 0.7, "surface": 0.7}
LIKENESS_WEIGHT = 0.4
SMOOTHING = 0.1


def batches(examples: Examples) -> Iterator[tuple[Tensor, Tensor]]:
    """Each batch holds every view of the pieces in it."""
    pieces = torch.unique(examples.piece[~examples.is_validation])
    while True:
        for some in pieces[torch.randperm(len(pieces))].split(PIECES_IN_A_BATCH)[:-1]:
            chosen = torch.isin(examples.piece, some).nonzero()[:, 0]
            yield examples.features(chosen)[:, None, None], chosen


def read_output(examples: Examples, output: Tensor) -> tuple[dict[str, Tensor], Tensor]:
    sizes = [allowed.shape[1] for allowed in examples.allowed.values()]
    *scores, likeness = torch.split(output.flatten(1), [*sizes, LIKENESS], 1)
    return dict(zip(examples.allowed, scores, strict=True)), likeness


def any_of_loss(scores: Tensor, allowed: Tensor) -> Tensor:
    """Cross-entropy where any of the allowed labels is right."""
    return -scores.log_softmax(1).masked_fill(~allowed, -1e4).logsumexp(1).mean()


def likeness_loss(likeness: Tensor, piece: Tensor) -> Tensor:
    itself = torch.eye(len(piece), dtype=torch.bool)
    same = (piece[:, None] == piece) & ~itself
    scores = (likeness @ likeness.T / LIKENESS_TEMPERATURE).masked_fill(itself, -1e4)
    return any_of_loss(scores[same.any(1)], same[same.any(1)])


def loss_of(examples: Examples, output: Tensor, chosen: Tensor) -> Tensor:
    scores, likeness = read_output(examples, output)
    siblings = examples.categories @ examples.categories.T
    in_category = examples.allowed["subtype"][chosen].float() @ siblings > 0
    loss = any_of_loss(scores["subtype"], in_category)
    loss -= SMOOTHING * scores["subtype"].log_softmax(1).mean()
    for key, weight in WEIGHTS.items():
        loss += weight * any_of_loss(scores[key], examples.allowed[key][chosen])
    return loss + LIKENESS_WEIGHT * likeness_loss(likeness, examples.piece[chosen])


def validate(examples: Examples, network: nn.Module) -> str:
    chosen = examples.is_validation
    scores, _ = read_output(examples, network(examples.features(chosen)))
    truth = {key: allowed[chosen] for key, allowed in examples.allowed.items()}
    scores["category"] = scores["subtype"].softmax(1) @ examples.categories
    truth["category"] = truth["subtype"].float() @ examples.categories > 0

    def accuracy(key: str) -> float:
        is_right = truth[key].gather(1, scores[key].argmax(1, keepdim=True))
        return is_right[~truth[key].all(1)].float().mean().item()

    return ", ".join(f"{key} {accuracy(key):.3f}" for key in truth)


def store_as_half_precision(path: Path) -> None:
    """Halves the file. The runtime widens the weights again as it loads them."""
    model = onnx.load(path)
    for weights in model.graph.initializer:
        if weights.data_type == onnx.TensorProto.FLOAT and len(weights.dims) > 1:
            name = weights.name
            half = numpy_helper.to_array(weights).astype(np.float16)
            weights.CopyFrom(numpy_helper.from_array(half, f"{name}.half"))
            widen = helper.make_node("Cast", [weights.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, widen)
    onnx.save(model, path)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that prepare.ts filled")
    Recipe.add_arguments(parser)
    arguments = parser.parse_args()
    recipe = Recipe.from_arguments(arguments)
    examples = read_examples(arguments.work)
    build = partial(Describer, sum(allowed.shape[1] for allowed in examples.allowed.values()))
    train(recipe, build, batches(examples), partial(loss_of, examples), partial(validate, examples))
    store_as_half_precision(recipe.out / "network.onnx")


if __name__ == "__main__":
    main()
