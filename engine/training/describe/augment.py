"""Random changes to a batch of RGBA images that leave their labels true."""

import torch
from torch import Tensor
from torch.nn import functional

WARP_GRID_SIDE = 5
"""Control points along each axis. Moving them independently bends sleeves and hems."""


def sample_uniform(count: int, low: float, high: float) -> Tensor:
    """One value for each image, shaped to broadcast over its channels and pixels."""
    return torch.empty(count, 1, 1, 1).uniform_(low, high)


def sample_normal(count: int, deviation: float) -> Tensor:
    return deviation * torch.randn(count, 1, 1, 1)


def sample_flags(count: int, probability: float) -> Tensor:
    return sample_uniform(count, 0, 1) < probability


def create_coordinates(side: int) -> tuple[Tensor, Tensor]:
    """Returns x and y from -1 to 1, which broadcast to a square."""
    steps = torch.linspace(-1, 1, side)
    return steps[None, :], steps[:, None]


def warp_images(images: Tensor, side: int) -> Tensor:
    """Applies a mirror, perspective, elastic and affine warp, and resamples to `side` pixels."""
    count = len(images)
    x, y = create_coordinates(WARP_GRID_SIDE)
    depth = 1 + sample_normal(count, 0.03) * x + sample_normal(count, 0.06) * y
    angle = sample_normal(count, 1) * torch.where(sample_flags(count, 0.1), 0.3, 0.07)
    x, y = (x * angle.cos() - y * angle.sin()) / depth, (x * angle.sin() + y * angle.cos()) / depth
    mirror = torch.where(sample_flags(count, 0.5), -1, 1)
    # Garments in shop photos are narrower than those laid flat at home.
    grid = torch.cat([x * mirror * sample_uniform(count, 0.94, 1.16), y], 1)
    grid = grid * sample_uniform(count, 0.93, 1.09) + 0.022 * torch.randn_like(grid)
    grid = functional.interpolate(grid, side, mode="bilinear", align_corners=True)
    return functional.grid_sample(images, grid.permute(0, 2, 3, 1), align_corners=True)


def compute_mean_colour(colour: Tensor, alpha: Tensor) -> Tensor:
    return (colour * alpha).sum((2, 3), keepdim=True) / (1 + alpha.sum((2, 3), keepdim=True))


def sample_rectangles(count: int, side: int, max_offset: float, probability: float) -> Tensor:
    """A mask for each image, which is empty or, with `probability`, holds one rectangle."""
    in_columns, in_rows = (
        (axis - sample_uniform(count, -max_offset, max_offset)).abs()
        < sample_uniform(count, 0.15, 0.45)
        for axis in create_coordinates(side)
    )
    return sample_flags(count, probability) & in_columns & in_rows


def erase_regions(images: Tensor) -> Tensor:
    """Hides some texture or outline, so that no single detail identifies a training photo."""
    count, _, side, _ = images.shape
    colour, alpha = images.split([3, 1], 1)
    is_flattened = sample_rectangles(count, side, max_offset=0.6, probability=0.25)
    is_removed = sample_rectangles(count, side, max_offset=1, probability=0.1)
    colour = torch.where(is_flattened, compute_mean_colour(colour, alpha), colour)
    return torch.cat([colour, alpha * ~is_removed], 1)


def recolour_images(images: Tensor) -> Tensor:
    """Changes hue, saturation, lightness, contrast and sharpness, and keeps the alpha channel."""
    count = len(images)
    colour, alpha = images.split([3, 1], 1)
    colour = torch.where(sample_flags(count, 0.4), colour[:, torch.randperm(3)], colour)
    colour = torch.lerp(colour.mean(1, keepdim=True), colour, sample_uniform(count, 0.4, 1.4))
    mean = compute_mean_colour(colour, alpha)
    tint = 0.12 * torch.randn_like(mean) * sample_flags(count, 0.3)
    new_mean = mean.clamp(min=1e-3) ** sample_normal(count, 0.35).exp() + tint
    colour = (new_mean + (colour - mean) * sample_normal(count, 0.3).exp()).clamp(0, 1)
    is_blurred = torch.rand(count) < 0.1
    colour[is_blurred] = functional.avg_pool2d(colour[is_blurred], 3, stride=1, padding=1)
    return torch.cat([colour, alpha], 1)


def augment_images(images: Tensor, side: int) -> Tensor:
    return erase_regions(recolour_images(warp_images(images, side)))
