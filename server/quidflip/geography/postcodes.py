"""Postcode geocoding from the bundled table of sector and district centroids."""

import csv
import re
from functools import cache
from pathlib import Path
from typing import NamedTuple

from quidflip.geography.distance import Position
from quidflip.geography.errors import InvalidPostcodeError, OutsideUkError, UnknownPostcodeError

CENTROID_TABLE_PATH = Path(__file__).with_name("postcode_centroids.csv")

_DISTRICT = r"[A-Z]{1,2}[0-9][A-Z0-9]?"
_DISTRICT_PATTERN = re.compile(_DISTRICT)
_POSTCODE_PATTERN = re.compile(rf"({_DISTRICT})([0-9][A-Z]{{2}})")
_SEPARATOR_PATTERN = re.compile(r"[\s.,-]")
_FOREIGN_POSTCODE_PATTERN = re.compile(
    r"""
    (JE|GY|IM|GX)[0-9].*                  # Jersey, Guernsey, the Isle of Man and Gibraltar
    | [A-Z]{4}1ZZ                         # Other British Overseas Territories
    | ([A-Z][0-9]{2}|D6W)[A-Z][A-Z0-9]{3} # Eircode
    | [0-9]{5}([0-9]{4})?                 # US ZIP code
    """,
    re.VERBOSE,
)


class Postcode(NamedTuple):
    district: str
    inward_code: str

    @property
    def sector(self) -> str:
        return f"{self.district} {self.inward_code[0]}"

    def __str__(self) -> str:
        return f"{self.district} {self.inward_code}"


class GeocodedPostcode(NamedTuple):
    postcode: str
    position: Position


def parse_postcode(text: str) -> Postcode:
    """Parse a full UK postcode in any letter case and spacing, or raise a LocationError."""
    compact_text = _SEPARATOR_PATTERN.sub("", text).upper()
    if _FOREIGN_POSTCODE_PATTERN.fullmatch(compact_text):
        raise OutsideUkError(f"postcode must be in the UK, got {text!r}")
    match = _POSTCODE_PATTERN.fullmatch(compact_text)
    if match is None:
        raise InvalidPostcodeError(f"postcode must be a full UK postcode, got {text!r}")
    return Postcode(*match.groups())


def geocode_postcode(text: str) -> GeocodedPostcode:
    """Return a full postcode's standard form and position, or raise a LocationError."""
    postcode = parse_postcode(text)
    centroids = load_centroids()
    position = centroids.get(postcode.sector) or centroids.get(postcode.district)
    if position is None:
        raise UnknownPostcodeError(f"postcode must be in a known district, got {text!r}")
    return GeocodedPostcode(str(postcode), position)


def geocode_postcode_or_district(text: str) -> Position:
    """Geocode a listing's postcode, of which sellers often publish only the district ("SW1A")."""
    district = text.strip().upper()
    if _DISTRICT_PATTERN.fullmatch(district) and district in load_centroids():
        return load_centroids()[district]
    return geocode_postcode(text).position


@cache
def load_centroids() -> dict[str, Position]:
    """Return the centroid of each district ("SW1A") and sector ("SW1A 1")."""
    with CENTROID_TABLE_PATH.open(encoding="utf-8", newline="") as table_file:
        return {
            row["prefix"]: Position(float(row["lat"]), float(row["lng"]))
            for row in csv.DictReader(table_file)
        }
