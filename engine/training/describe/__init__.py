"""The network that classifies a garment's cut-out."""
