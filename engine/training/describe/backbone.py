"""MobileNetV2 blocks, initialised from pretrained weights."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from describe.pretrained import read_pretrained_tensors

STRIDED_BLOCKS = (1, 3, 6, 13)
UPDATE_SCALE = 1.5
"""An update's size relative to its kernel's RMS, in multiples of the learning rate."""

type Weights = dict[str, Tensor]


def read_pretrained_weights() -> Weights:
    tensors = read_pretrained_tensors().items()
    return {name: torch.tensor(tensor.values).contiguous() for name, tensor in tensors}


class PretrainedConvolution(nn.Module):
    """Learns an update to a fixed kernel, scaled by each output channel's RMS.

    The kernels have batch normalisation folded in, so their magnitudes differ by a factor of 1000
    and no single learning rate would fit them all.
    """

    def __init__(self, weights: Weights, name: str, stride: int = 1) -> None:
        super().__init__()
        is_depthwise = name.endswith("depthwise")
        kernel = weights[f"{name}_weights"]
        self.stride = stride
        self.padding = kernel.shape[2] // 2
        self.group_count = len(kernel) if is_depthwise else 1
        self.kernel = nn.Buffer(kernel)
        self.scale = nn.Buffer(UPDATE_SCALE * kernel.square().mean((1, 2, 3), keepdim=True).sqrt())
        self.update = nn.Parameter(torch.zeros_like(kernel))
        self.bias = nn.Parameter(weights[f"{name}_bn_offset"])

    def forward(self, features: Tensor) -> Tensor:
        kernel = self.kernel + self.scale * self.update
        return functional.conv2d(
            features, kernel, self.bias, self.stride, self.padding, groups=self.group_count
        )


class IdentityBatchNorm(nn.BatchNorm2d):
    """Initialises its scale and shift from the first batch, so that it starts as the identity."""

    def forward(self, input: Tensor) -> Tensor:
        if self.training and self.num_batches_tracked == 0:
            variance, mean = torch.var_mean(input.detach(), (0, 2, 3))
            self.weight.data.copy_(variance.sqrt())
            self.bias.data.copy_(mean)
        return super().forward(input)


def build_expansion(weights: Weights, index: int, is_trainable: bool = True) -> nn.Module:
    """The first two of block `index`'s three convolutions."""
    stride = 2 if index in STRIDED_BLOCKS else 1
    # Late blocks seldom reach ReLU6's cap, and ReLU's gradient is much faster on a CPU.
    activation = nn.ReLU if is_trainable else nn.ReLU6
    return nn.Sequential(
        PretrainedConvolution(weights, f"expanded_conv_{index}/expand/Conv2D"),
        activation(inplace=True),
        PretrainedConvolution(weights, f"expanded_conv_{index}/depthwise/depthwise", stride),
        activation(inplace=True),
    )


class InvertedResidual(nn.Module):
    def __init__(self, weights: Weights, index: int, is_trainable: bool = True) -> None:
        super().__init__()
        expansion = build_expansion(weights, index, is_trainable)
        projection = PretrainedConvolution(weights, f"expanded_conv_{index}/project/Conv2D")
        input_count = weights[f"expanded_conv_{index}/expand/Conv2D_weights"].shape[1]
        output_count = len(projection.kernel)
        normalisation = IdentityBatchNorm(output_count) if is_trainable else nn.Identity()
        self.layers = nn.Sequential(expansion, projection, normalisation)
        self.has_shortcut = input_count == output_count

    def forward(self, features: Tensor) -> Tensor:
        output: Tensor = self.layers(features)
        return features + output if self.has_shortcut else output


def build_frozen_stem(weights: Weights, block_count: int) -> nn.Module:
    """The first convolution and the first `block_count` blocks, which are not trained."""
    return nn.Sequential(
        PretrainedConvolution(weights, "Conv/Conv2D", stride=2),
        nn.ReLU6(inplace=True),
        PretrainedConvolution(weights, "expanded_conv/depthwise/depthwise"),
        nn.ReLU6(inplace=True),
        PretrainedConvolution(weights, "expanded_conv/project/Conv2D"),
        *(InvertedResidual(weights, index, is_trainable=False) for index in range(1, block_count)),
    ).requires_grad_(False)
