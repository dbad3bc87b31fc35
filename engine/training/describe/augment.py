"""Random changes to a batch of RGBA images that leave their labels true."""

import torch
from torch import Tensor
from torch.nn import functional


def sample_uniform(count: int, low: float, high: float) -> Tensor:
    """One value for each image, shaped to broadcast over its channels and pixels."""
    return torch.empty(count, 1, 1, 1).uniform_(low, high)


def sample_flags(count: int, probability: float) -> Tensor:
    return sample_uniform(count, 0, 1) < probability


def warp_images(images: Tensor, side: int) -> Tensor:
    """Mirrors, rotates, shears and stretches each image, and resamples it to `side` pixels."""
    count = len(images)
    angle = torch.randn(count) * torch.where(torch.rand(count) < 0.1, 0.3, 0.06)
    mirror = torch.where(torch.rand(count) < 0.5, -1, 1)
    # Garments in shop photos are narrower than those laid flat at home.
    scale_x = mirror * torch.empty(count).uniform_(0.95, 1.17)
    scale_y = torch.empty(count).uniform_(0.96, 1.07)
    shear = 0.04 * torch.randn(count)
    shift_x, shift_y = 0.02 * torch.randn(2, count)
    row_x = torch.stack([scale_x * angle.cos(), shear - scale_x * angle.sin(), shift_x], 1)
    row_y = torch.stack([scale_y * angle.sin(), scale_y * angle.cos(), shift_y], 1)
    grid = functional.affine_grid(
        torch.stack([row_x, row_y], 1), [count, 4, side, side], align_corners=False
    )
    return functional.grid_sample(images, grid, align_corners=False)


def recolour_images(images: Tensor) -> Tensor:
    """Changes hue, saturation, exposure and sharpness, and keeps the alpha channel."""
    count = len(images)
    colour, alpha = images.split([3, 1], 1)
    colour = torch.where(sample_flags(count, 0.3), colour[:, torch.randperm(3)], colour)
    colour = torch.lerp(colour.mean(1, keepdim=True), colour, sample_uniform(count, 0.6, 1.3))
    colour = colour.clamp(min=1e-3) ** sample_uniform(count, 0.7, 1.25)
    colour = (colour * sample_uniform(count, 0.85, 1.25)).clamp(max=1)
    is_blurred = torch.rand(count) < 0.15
    colour[is_blurred] = functional.avg_pool2d(colour[is_blurred], 3, stride=1, padding=1)
    return torch.cat([colour, alpha], 1)


def augment_images(images: Tensor, side: int) -> Tensor:
    return recolour_images(warp_images(images, side))
