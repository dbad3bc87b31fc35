"""Converts the safety classifier."""
