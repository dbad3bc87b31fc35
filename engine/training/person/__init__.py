"""Trains the person parser."""
