"""Losses over per-pixel labels."""

import torch
from torch import Tensor
from torch.nn.functional import nll_loss

IGNORED = 255
"""The label of pixels that count for nothing."""


def label_loss(logits: Tensor, labels: Tensor, skip_absent: bool = False) -> Tensor:
    """Cross-entropy plus Dice, which keeps small classes from being drowned by large ones.

    Dice drives a class that most batches lack to 0 for good, which `skip_absent` prevents.
    """
    log_chances = logits.log_softmax(dim=1)
    counted = (labels != IGNORED).unsqueeze(1)
    chances = log_chances.exp() * counted
    truth = torch.zeros_like(chances).scatter_(1, labels.unsqueeze(1) * counted, 1) * counted
    overlap = (chances * truth).sum(dim=(0, 2, 3))
    total = (chances + truth).sum(dim=(0, 2, 3))
    dice = (2 * overlap + 1) / (total + 1)
    if skip_absent:
        dice = dice[truth.sum(dim=(0, 2, 3)) > 0]
    return nll_loss(log_chances, labels, ignore_index=IGNORED) + 1 - dice.mean()
