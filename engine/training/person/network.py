"""The person parser."""

from common.segmenter import Segmenter

FEATURE_PLANES = 12
REGIONS = ("background", "hair", "skin", "upper", "lower", "shoes", "hat", "carried")
WIDTHS = (24, 40, 64, 104, 136)


class PersonParser(Segmenter):
    def __init__(self) -> None:
        super().__init__(FEATURE_PLANES, len(REGIONS), WIDTHS)
