"""Muon (Keller Jordan and others), which learns more than Adam from each example.

PyTorch's own takes no convolutions, and works in a precision that many CPUs only emulate.
"""

from collections.abc import Iterable
from typing import Any

import torch
from torch import Tensor

MOMENTUM = 0.93
WEIGHT_DECAY = 0.05
ADAMS_STEP = 0.2
"""The typical size of Adam's update, matched so that both can share a learning rate."""


def orthogonalised(matrix: Tensor) -> Tensor:
    """Newton-Schulz iteration, which drives every singular value toward 1."""
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, 2.0315 * gram @ gram - 4.775 * gram, matrix, beta=3.4445)
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, kernels: Iterable[Tensor], learning_rate: float) -> None:
        super().__init__(kernels, {"lr": learning_rate})

    @torch.no_grad()
    def step(self, closure: object = None) -> Any:  # noqa: ANN401
        for group in self.param_groups:
            for kernel in group["params"]:
                slope = kernel.grad.flatten(1)
                drift = self.state[kernel].setdefault("drift", slope.clone())
                drift.lerp_(slope, 1 - MOMENTUM)
                update = orthogonalised(slope.lerp(drift, MOMENTUM)).view(kernel.shape)
                kernel.mul_(1 - group["lr"] * WEIGHT_DECAY)
                kernel.sub_(update, alpha=group["lr"] * ADAMS_STEP * max(slope.shape) ** 0.5)
