"""Reads and validates the TOML files in vocabulary/."""

import re
import tomllib
from enum import StrEnum
from functools import cached_property
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, TypeAdapter

from quidflip.matching.lexing.terms import Role

VOCABULARY_DIRECTORY = Path(__file__).parents[1] / "vocabulary"

UNKNOWN_CATEGORY = "other"
ACCESSORY_CATEGORY = "accessories"

Content = TypeVar("Content")


class ParcelBand(StrEnum):
    LARGE_LETTER = "large_letter"
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    COLLECTION_ONLY = "collection_only"


class VocabularyTable(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Category(VocabularyTable):
    """A table of vocabulary/categories/. docs/valuation.md explains the keys."""

    parcel_band: ParcelBand
    nouns: tuple[str, ...] = ()
    features: tuple[str, ...] = ()
    markers: tuple[str, ...] = ()
    brands: tuple[str, ...] = ()
    lines: dict[str, tuple[str, ...]] = {}
    series: dict[str, tuple[str, ...]] = {}
    main_brands: frozenset[str] = frozenset()
    brand_models: dict[str, re.Pattern[str]] = {}
    variants: tuple[str, ...] = ()
    model_pattern: str = ""
    model_details: frozenset[str] = frozenset()
    identifying_details: frozenset[str] = frozenset()
    ignored_details: frozenset[str] = frozenset()
    screen_sizes: frozenset[str] = frozenset()
    max_junior_size: float | None = None
    kit_words: frozenset[str] = frozenset()
    kit_details: frozenset[str] = frozenset()
    body_suffixes: frozenset[str] = frozenset()
    software_category: str = ""
    hardware_categories: frozenset[str] = frozenset()
    is_model_sufficient: bool = False
    is_colour_significant: bool = False
    is_code_suffix_ignored: bool = False
    has_fit: bool = False
    is_component: bool = False
    has_components: bool = False

    @cached_property
    def variant_texts(self) -> frozenset[str]:
        return frozenset(map(get_entry_text, self.variants))

    @cached_property
    def feature_texts(self) -> frozenset[str]:
        return frozenset(map(get_entry_text, self.features))


class Option(VocabularyTable):
    dimension: str
    categories: tuple[str, ...]
    values: tuple[str, ...]


class DetailVocabulary(VocabularyTable):
    ignored_units: tuple[str, ...]
    units: dict[str, tuple[str, ...]]
    options: tuple[Option, ...]


def get_entry_text(entry: str) -> str:
    """Return the normalised name of a "Name|synonym|synonym" entry."""
    return entry.partition("|")[0].lower()


def _read_file(path: Path, content_type: type[Content]) -> Content:
    content = tomllib.loads(path.read_text(encoding="utf-8"))
    return TypeAdapter(content_type).validate_python(content)


ROLE_ENTRIES = {
    **_read_file(VOCABULARY_DIRECTORY / "offers.toml", dict[Role, tuple[str, ...]]),
    **_read_file(VOCABULARY_DIRECTORY / "words.toml", dict[Role, tuple[str, ...]]),
}
ALIASES = _read_file(VOCABULARY_DIRECTORY / "aliases.toml", dict[str, str])
DETAILS = _read_file(VOCABULARY_DIRECTORY / "details.toml", DetailVocabulary)
CATEGORIES = {
    name: category
    for path in sorted((VOCABULARY_DIRECTORY / "categories").glob("*.toml"))
    for name, category in _read_file(path, dict[str, Category]).items()
}
