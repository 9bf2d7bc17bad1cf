"""The UK boundary."""

from tzfpy import get_tz

from quidflip.clock import LONDON
from quidflip.geography.distance import Position


def is_in_uk(position: Position) -> bool:
    # Ireland and each Crown Dependency have their own time zones.
    return get_tz(position.lng, position.lat) == LONDON.key
