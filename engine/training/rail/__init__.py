"""The network that tells the pieces on a rail apart."""
