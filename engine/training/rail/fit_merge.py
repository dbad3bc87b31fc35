"""Fits the merge model to the examples that listMergeExamples.ts pipes in.

Usage: python -m rail.fit_merge ../src/scan/mergeWeights.json
"""

import json
import sys
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits

HIDDEN_COUNT = 20
STEP_COUNT = 6000
BATCH_SIZE = 512


def fit_layers(features: Tensor, labels: Tensor, weights: Tensor) -> tuple[nn.Linear, nn.Linear]:
    hidden, output = nn.Linear(features.size(1), HIDDEN_COUNT), nn.Linear(HIDDEN_COUNT, 1)
    model = nn.Sequential(hidden, nn.Tanh(), output)
    optimiser = torch.optim.Adam(model.parameters(), lr=0.01, weight_decay=5e-5)
    schedule = torch.optim.lr_scheduler.CosineAnnealingLR(optimiser, STEP_COUNT)
    for batch in torch.multinomial(weights, STEP_COUNT * BATCH_SIZE, True).split(BATCH_SIZE):
        loss = binary_cross_entropy_with_logits(model(features[batch])[:, 0], labels[batch])
        optimiser.zero_grad()
        torch.autograd.backward(loss)
        optimiser.step()
        schedule.step()
    return hidden, output


def main(output_path: str) -> None:
    torch.manual_seed(1)
    examples = [json.loads(line) for line in sys.stdin]
    features, labels, weights = (
        torch.tensor([example[key] for example in examples]).float()
        for key in ("features", "isOnePiece", "weight")
    )
    deviation, mean = torch.std_mean(features, 0)
    hidden, output = fit_layers((features - mean) / deviation, labels, weights)
    tensors = {
        "hidden": hidden.weight / deviation,
        "hiddenBiases": hidden.bias - hidden.weight @ (mean / deviation),
        "output": output.weight[0],
        "outputBias": output.bias[0],
    }
    rounded = {name: values.double().round(decimals=3).tolist() for name, values in tensors.items()}
    Path(output_path).write_text(json.dumps(rounded))


if __name__ == "__main__":
    main(*sys.argv[1:])
