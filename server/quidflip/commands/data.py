"""Commands that migrate the database and load, value and export marketplace data."""

import sys
from collections.abc import Callable
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import Session, text

from quidflip.clock import get_current_time
from quidflip.commands.progress import show_progress_bar
from quidflip.commands.support import (
    exit_with_error,
    open_engine,
    open_session,
    require_known_revision,
)
from quidflip.database import migrate_database
from quidflip.marketplace.importing.csv_reader import InvalidFileError
from quidflip.marketplace.importing.service import (
    ImportReporter,
    ImportSummary,
    import_listing_file,
    import_sale_file,
)
from quidflip.marketplace.reindexing import rebuild_title_keys
from quidflip.searches.service import rebuild_query_tokens
from quidflip.suggestions.service import rebuild_product_names
from quidflip.valuation.export import read_exported_valuations
from quidflip.valuation.service import (
    count_pending_listings,
    request_score_refresh,
    value_pending_listings,
)

app = typer.Typer()

CsvPath = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
FileImporter = Callable[[Session, Path, datetime, ImportReporter], ImportSummary]


@app.command("migrate")
def apply_migrations() -> None:
    """Create or upgrade the database schema."""
    with open_engine() as engine:
        require_known_revision(engine)
        migrate_database(engine)
    typer.echo("The database schema is up to date.")


@app.command()
def import_sales(path: CsvPath) -> None:
    """Load completed sales from a CSV file."""
    _run_import(import_sale_file, path, "sales")


@app.command()
def import_listings(path: CsvPath) -> None:
    """Load listings from a CSV file."""
    _run_import(import_listing_file, path, "listings")


@app.command()
def compute_valuations() -> None:
    """Value new and changed listings, and cards that were last valued before today."""
    with open_session() as session:
        request_score_refresh(session, get_current_time())
        value_listings_with_progress(session)


@app.command()
def export_valuations() -> None:
    """Write one JSON line per listing to standard output."""
    with open_session() as session:
        for valuation in read_exported_valuations(session, get_current_time()):
            sys.stdout.write(valuation.model_dump_json(by_alias=True) + "\n")


@app.command()
def reindex_titles() -> None:
    """Parse every stored title and value every listing again, after a vocabulary change."""
    with open_session() as session:
        with show_progress_bar("Reindexing titles") as progress_bar:
            rebuild_title_keys(session, progress_bar.report_progress)
            rebuild_product_names(session)
        value_listings_with_progress(session)
        rebuild_query_tokens(session)


def value_listings_with_progress(session: Session) -> None:
    """Commit the session, then value every pending listing."""
    session.commit()
    # Autovacuum may not have analysed a fresh import yet, and the planner needs its statistics.
    session.connection().execute(text("ANALYZE (SKIP_LOCKED) listing, sale"))
    session.commit()
    pending_count = count_pending_listings(session)
    valued_count = 0
    with show_progress_bar("Valuing listings") as progress_bar:
        progress_bar.report_progress(valued_count, pending_count)
        while batch_size := value_pending_listings(session, get_current_time()):
            session.commit()
            valued_count += batch_size
            progress_bar.report_progress(valued_count, max(pending_count, valued_count))
    typer.echo(f"Listings valued: {valued_count:,}.")


def _run_import(import_file: FileImporter, path: Path, record_name: str) -> None:
    if not path.is_file():
        exit_with_error(f"FILE must be a regular file, because it is read twice, got {path}")
    try:
        with open_session() as session, show_progress_bar(f"Importing {record_name}") as reporter:
            summary = import_file(session, path, get_current_time(), reporter)
    except InvalidFileError as error:
        exit_with_error(f"nothing was imported from {path.name}: {error}")
    typer.echo(
        f"Rows imported: {summary.imported_count:,}. Rows rejected: {summary.rejected_count:,}."
    )
    if summary.rejected_count and not summary.imported_count:
        exit_with_error(f"nothing was imported from {path.name}: every row was rejected")
