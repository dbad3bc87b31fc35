"""Trains the network that finds the parts and key points of a garment."""
