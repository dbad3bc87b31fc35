"""What the person parser and the garment parts network share."""
