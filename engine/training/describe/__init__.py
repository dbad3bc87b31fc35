"""The network that names a garment from the features that the engine gives it."""
