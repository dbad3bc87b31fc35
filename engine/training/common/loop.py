"""The seeded training loop, with checkpoints that a later run can start from."""

import math
import time
from argparse import ArgumentParser, Namespace
from collections.abc import Callable, Iterator
from dataclasses import dataclass, fields
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.optim.lr_scheduler import LambdaLR

from common.export import export_onnx
from common.muon import Muon

WARM_UP_STEPS = 60


@dataclass(frozen=True)
class Recipe:
    out: Path
    """The folder for `weights.pt` and `network.onnx`."""
    steps: int
    learning_rate: float
    seed: int
    threads: int
    save_every: int
    start_from: Path | None
    muon: bool

    @staticmethod
    def add_arguments(parser: ArgumentParser) -> None:
        parser.add_argument("--out", type=Path, required=True)
        parser.add_argument("--steps", type=int, required=True)
        parser.add_argument("--learning-rate", type=float, default=4e-3)
        parser.add_argument("--seed", type=int, default=1)
        parser.add_argument("--threads", type=int, default=1)
        parser.add_argument("--save-every", type=int, default=250)
        parser.add_argument("--start-from", type=Path, help="the weights.pt of an earlier run")
        parser.add_argument("--muon", action="store_true", help="for 3 x 3 kernels, not AdamW")

    @staticmethod
    def from_arguments(arguments: Namespace) -> "Recipe":
        return Recipe(**{field.name: getattr(arguments, field.name) for field in fields(Recipe)})

    def pace(self, step: int) -> float:
        """The share of the learning rate: a short ramp, then half a cosine."""
        return min(1, (step + 1) / WARM_UP_STEPS) * (1 + math.cos(math.pi * step / self.steps)) / 2

    def optimisers(self, network: nn.Module) -> list[torch.optim.Optimizer]:
        kernels: list[Tensor] = []
        others: list[Tensor] = []
        for weights in filter(lambda weights: weights.requires_grad, network.parameters()):
            (kernels if self.muon and weights.shape[2:] == (3, 3) else others).append(weights)
        adam = torch.optim.AdamW(others, self.learning_rate, fused=True)
        return [adam, Muon(kernels, self.learning_rate)] if kernels else [adam]


def train[Truth](
    recipe: Recipe,
    build: Callable[[], nn.Module],
    batches: Iterator[tuple[Tensor, Truth]],
    loss_of: Callable[[Tensor, Truth], Tensor],
    validate: Callable[[nn.Module], str],
) -> None:
    """Trains what `build` gives, and prints what `validate` says of it at each save."""
    torch.manual_seed(recipe.seed)
    torch.set_num_threads(recipe.threads)
    network = build()
    if recipe.start_from:
        network.load_state_dict(torch.load(recipe.start_from))
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    schedules = [LambdaLR(optimiser, recipe.pace) for optimiser in recipe.optimisers(network)]
    recipe.out.mkdir(parents=True, exist_ok=True)

    losses: list[float] = []
    for step in range(1, recipe.steps + 1):
        inputs, truth = next(batches)
        loss = loss_of(network(inputs.contiguous(memory_format=torch.channels_last)), truth)
        network.zero_grad()
        torch.autograd.backward(loss)
        for schedule in schedules:
            schedule.optimizer.step()
            schedule.step()
        losses.append(loss.item())

        if step % recipe.save_every == 0 or step == recipe.steps:
            torch.save(network.state_dict(), recipe.out / "weights.pt")
            export_onnx(network, inputs.shape[1:], recipe.out / "network.onnx")
            with torch.no_grad():
                verdict = validate(network.eval())
            network.train()
            progress = f"step {step}, {time.process_time() / 60:.1f} CPU minutes"
            print(f"{progress}: loss {sum(losses) / len(losses):.3f}, {verdict}", flush=True)
            losses.clear()
