"""Loads a CSV file in batches. A bad row is reported, and the other rows load."""

import gc
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from itertools import islice
from pathlib import Path
from typing import Protocol

from sqlmodel import Session

from quidflip.clock import get_london_date
from quidflip.marketplace.field_parsers import MONTH_COUNT, get_leading_date_numbers
from quidflip.marketplace.importing.csv_reader import (
    ColumnSpec,
    CsvRow,
    InvalidFileError,
    read_csv_rows,
)
from quidflip.marketplace.importing.rows import (
    LISTING_COLUMNS,
    SALE_COLUMNS,
    parse_listing_row,
    parse_sale_row,
)
from quidflip.marketplace.invalidation import mark_listings_outdated_in_batches
from quidflip.marketplace.records import InvalidRecordError, RecordT
from quidflip.marketplace.service import upsert_listings, upsert_sales

BATCH_SIZE = 1_000


class ImportReporter(Protocol):
    def report_progress(self, completed_count: int, total_count: int) -> None: ...

    def report_error(self, message: str) -> None: ...


@dataclass
class ImportSummary:
    imported_count: int = 0
    rejected_count: int = 0


def import_listing_file(
    session: Session, path: Path, now: datetime, reporter: ImportReporter
) -> ImportSummary:
    """Commit each batch, so that a running worker can value it while the next one loads."""
    row_count = _validate_file(path, LISTING_COLUMNS, "postedAt")
    rows = read_csv_rows(path, LISTING_COLUMNS)
    summary = ImportSummary()
    for records in _parse_batches(rows, row_count, parse_listing_row, summary, reporter):
        upsert_listings(session, records, now)
        session.commit()
    return summary


def import_sale_file(
    session: Session, path: Path, now: datetime, reporter: ImportReporter
) -> ImportSummary:
    """Commit each batch, then make the listings pending."""
    row_count = _validate_file(path, SALE_COLUMNS, "soldAt")
    rows = read_csv_rows(path, SALE_COLUMNS)
    parse_row = partial(parse_sale_row, today=get_london_date(now))
    summary = ImportSummary()
    for records in _parse_batches(rows, row_count, parse_row, summary, reporter):
        upsert_sales(session, records)
        session.commit()
    # Also when no sale changed: an interrupted run may have stored the changes already.
    if summary.imported_count:
        mark_listings_outdated_in_batches(session)
    return summary


def _validate_file(path: Path, columns: ColumnSpec, date_column: str) -> int:
    """Read the whole file before anything is stored, and return its row count.

    A file with month-first dates is refused whole, because its rows dated the 1st to the 12th
    would load with the day and month swapped.
    """
    row_count = 0
    month_first_row: CsvRow | None = None
    has_day_first_date = has_ambiguous_date = False
    for row in read_csv_rows(path, columns):
        row_count += 1
        if date_numbers := get_leading_date_numbers(row.values.get(date_column, "")):
            day, month = date_numbers
            has_day_first_date |= day > MONTH_COUNT >= month
            has_ambiguous_date |= max(day, month) <= MONTH_COUNT
            if month > MONTH_COUNT >= day:
                month_first_row = month_first_row or row
    if month_first_row and has_ambiguous_date and not has_day_first_date:
        raise InvalidFileError(
            f"row {month_first_row.number}: {date_column} must have the day before the month,"
            f" got {month_first_row.values[date_column]!r}"
        )
    return row_count


def _parse_batches(
    rows: Iterator[CsvRow],
    row_count: int,
    parse_row: Callable[[dict[str, str]], RecordT],
    summary: ImportSummary,
    reporter: ImportReporter,
) -> Iterator[list[RecordT]]:
    """Yield the valid records of each batch of rows, and count every row in summary."""
    while batch := list(islice(rows, BATCH_SIZE)):
        records = []
        for row in batch:
            try:
                if row.error:
                    raise InvalidRecordError(row.error)
                records.append(parse_row(row.values))
            except InvalidRecordError as error:
                reporter.report_error(f"row {row.number}: {error}")
        yield records
        # The executed statement is in a reference cycle that holds a copy of the batch.
        gc.collect(generation=1)
        summary.imported_count += len(records)
        summary.rejected_count += len(batch) - len(records)
        reporter.report_progress(summary.imported_count + summary.rejected_count, row_count)
