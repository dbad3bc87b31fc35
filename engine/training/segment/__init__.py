"""Trains the network that finds a garment on a cluttered background."""
