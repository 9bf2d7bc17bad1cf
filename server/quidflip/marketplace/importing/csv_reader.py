"""Streams the rows of a CSV file as spreadsheets and people save it."""

import csv
import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, pairwise
from pathlib import Path
from typing import TextIO

DELIMITERS = ",;\t|"
MAX_HEADER_SEARCH_LINES = 30

_SPLIT_AMOUNT_PATTERN = re.compile(r"£?\d{1,3},\d{3}(?:\.\d\d)?(?: ono)?")
_AMOUNT_COLUMN_NAMES = ("priceGBP", "askingGBP")
_PROSE_COLUMN_NAMES = ("condition", "description")


class InvalidFileError(Exception):
    """The file as a whole cannot be read safely."""


class EncodingError(InvalidFileError):
    def __init__(self, byte: int) -> None:
        super().__init__(
            f'the encoding must be UTF-8, got byte 0x{byte:02X}; save the file as "CSV UTF-8"'
        )


@dataclass(frozen=True)
class ColumnSpec:
    names: tuple[str, ...]
    # A header must hold every name of at least one of these.
    required_name_sets: tuple[tuple[str, ...], ...]

    def find_missing_names(self, header_names: list[str | None]) -> list[str]:
        missing_name_sets = [
            [name for name in required_names if name not in header_names]
            for required_names in self.required_name_sets
        ]
        return missing_name_sets[0] if all(missing_name_sets) else []


@dataclass(frozen=True, slots=True)
class CsvRow:
    # Counted as a spreadsheet does: from 1, with the header and empty rows.
    number: int
    values: dict[str, str]
    # Set when the cells cannot be assigned to the header's columns.
    error: str | None = None


@dataclass(frozen=True)
class _Header:
    row_number: int
    delimiter: str
    cells: list[str]
    # Each cell's name in the ColumnSpec, or None for an extra column.
    names: list[str | None]


def read_csv_rows(path: Path, columns: ColumnSpec) -> Iterator[CsvRow]:
    """Yield each row that is not empty, keyed by the names in columns."""
    try:
        with path.open(encoding="utf-8-sig", newline="") as csv_file:
            yield from _read_data_rows(csv_file, _read_header(csv_file, columns))
    except UnicodeDecodeError as error:
        raise EncodingError(error.object[error.start]) from error


def _read_header(csv_file: TextIO, columns: ColumnSpec) -> _Header:
    """Read up to the first line that holds the required columns under one of DELIMITERS."""
    name_by_key = {_normalize_name(name): name for name in columns.names}
    missing_names = columns.find_missing_names([])
    for row_number, line in enumerate(islice(csv_file, MAX_HEADER_SEARCH_LINES), start=1):
        if "\0" in line:
            # UTF-16 without a byte order mark decodes without an error.
            raise EncodingError(0)
        for delimiter in DELIMITERS:
            line_start = line[: csv.field_size_limit()]
            cells = next(csv.reader([line_start], delimiter=delimiter, skipinitialspace=True))
            names = [name_by_key.get(_normalize_name(cell)) for cell in cells]
            missing_names = min(missing_names, columns.find_missing_names(names), key=len)
            if not missing_names:
                _reject_repeated_names(names)
                return _Header(row_number, delimiter, cells, names)
    requirement = " or ".join(", ".join(names) for names in columns.required_name_sets)
    raise InvalidFileError(
        f"missing column {', '.join(missing_names)}; the header must have {requirement}"
    )


def _normalize_name(name: str) -> str:
    return re.sub(r"[\s_()-]", "", name).casefold()


def _reject_repeated_names(names: list[str | None]) -> None:
    for name, count in Counter(filter(None, names)).items():
        if count > 1:
            raise InvalidFileError(f"the header must have one {name} column, got {count}")


def _read_data_rows(csv_file: TextIO, header: _Header) -> Iterator[CsvRow]:
    # Without strict, a quotation mark that is never closed would swallow the following rows.
    reader = csv.reader(csv_file, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for row_number, cells in enumerate(reader, start=header.row_number + 1):
            if "".join(cells).strip() and cells != header.cells:
                yield _build_row(row_number, cells, header)
    except csv.Error as error:
        raise InvalidFileError(
            f"row {row_number + 1}: a quoted value must end with a quotation mark, and double any"
            f" inside it ({error})"
        ) from error


def _build_row(row_number: int, cells: list[str], header: _Header) -> CsvRow:
    column_count = len(header.names)
    if header.delimiter == "," and (amount := _find_split_amount(cells, header)):
        return CsvRow(row_number, {}, f"an amount with a comma must be quoted, got {amount!r}")
    if "".join(cells[column_count:]).strip():
        return CsvRow(
            row_number,
            {},
            f"must have {column_count} values, got {len(cells)};"
            f" quote any value that contains {header.delimiter!r}",
        )
    values = {name: cell for name, cell in zip(header.names, cells, strict=False) if name}
    return CsvRow(row_number, values)


def _find_split_amount(cells: list[str], header: _Header) -> str | None:
    """Return an unquoted "£1,250" that makes a surplus cell or puts "250" in a prose column."""
    has_surplus_cell = len(cells) > len(header.names)
    name_pairs = pairwise([*header.names, None])
    for (name, next_name), cell_pair in zip(name_pairs, pairwise(cells), strict=False):
        if name in _AMOUNT_COLUMN_NAMES and (has_surplus_cell or next_name in _PROSE_COLUMN_NAMES):
            amount = ",".join(cell_pair)
            return amount if _SPLIT_AMOUNT_PATTERN.fullmatch(amount) else None
    return None
