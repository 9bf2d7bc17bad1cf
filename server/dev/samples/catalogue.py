"""The invented items behind the sample listings and sales."""

import csv
from decimal import Decimal
from functools import cache
from pathlib import Path

from pydantic import BaseModel

CATALOGUE_PATH = Path(__file__).parent / "listings.csv"


class SampleItem(BaseModel):
    title: str
    picture: str
    sold_gbp: Decimal
    asking_gbp: Decimal
    sale_count: int
    age_hours: int
    distance_miles: float
    description: str


@cache
def load_catalogue() -> list[SampleItem]:
    with CATALOGUE_PATH.open(encoding="utf-8", newline="") as catalogue_file:
        return [SampleItem.model_validate(row) for row in csv.DictReader(catalogue_file)]
