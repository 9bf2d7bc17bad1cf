"""The emailed CSV of a user's purchases and sales. It holds no figure that a card can lock."""

import csv
import io
import re
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import inspect
from sqlalchemy.orm import defer
from sqlmodel import Session, col, select

from quidflip.flips.models import FlipStatus, SavedFlip
from quidflip.flips.saved_flips import ACTUAL_PROFIT_GBP
from quidflip.profit.tax_year import get_tax_year

COLUMN_NAMES = (
    "Item",
    "Status",
    "Date bought",
    "Price paid (£)",
    "Date sold",
    "Sale price (£)",
    "Fees (£)",
    "Postage (£)",
    "Profit (£)",
    "Estimated profit at asking price (£)",
    "Tax year",
)

# Text that a spreadsheet would read as a formula, or as a number or date.
_NON_TEXT_PATTERN = re.compile(r"\s*[=+\-@]|[\d\We]+$", re.IGNORECASE)

CsvRow = dict[str, object]


def load_export_rows(session: Session, user_id: UUID) -> list[CsvRow]:
    attributes = inspect(SavedFlip).attrs
    results = session.exec(
        select(SavedFlip, ACTUAL_PROFIT_GBP)
        .options(
            defer(attributes.snapshot.class_attribute), defer(attributes.evidence.class_attribute)
        )
        .where(
            SavedFlip.user_id == user_id,
            col(SavedFlip.status).in_([FlipStatus.BOUGHT, FlipStatus.SOLD]),
        )
        .order_by(col(SavedFlip.bought_on), col(SavedFlip.saved_at))
    )
    return [_build_row(flip, profit_gbp) for flip, profit_gbp in results]


def build_export_email(recipient: str, rows: Sequence[CsvRow], today: date) -> EmailMessage:
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = "Your Quidflip records"
    message.set_content(
        "Every flip you have marked bought or sold is in the attached file.\n"
        "It opens in Excel, Numbers or Google Sheets.\n"
    )
    message.add_attachment(
        _encode_csv(rows),
        maintype="text",
        subtype="csv",
        params={"charset": "utf-8"},
        filename=f"quidflip-records-{today}.csv",
    )
    return message


def _build_row(flip: SavedFlip, profit_gbp: Decimal | None) -> CsvRow:
    row: CsvRow = {
        "Item": _escape_cell_text(flip.title),
        "Status": flip.status.capitalize(),
        "Date bought": flip.bought_on,
        "Price paid (£)": flip.paid_gbp,
        "Estimated profit at asking price (£)": flip.estimated_profit_gbp,
    }
    if flip.status is FlipStatus.SOLD and flip.sold_on is not None:
        row |= {
            "Date sold": flip.sold_on,
            "Sale price (£)": flip.sold_gbp,
            "Fees (£)": flip.fees_gbp,
            "Postage (£)": flip.postage_gbp,
            "Profit (£)": profit_gbp,
            "Tax year": get_tax_year(flip.sold_on).label,
        }
    return row


def _escape_cell_text(text: str) -> str:
    return f"'{text}" if _NON_TEXT_PATTERN.match(text) else text


def _encode_csv(rows: Sequence[CsvRow]) -> bytes:
    output = io.StringIO()
    # Quoting all text keeps a title in one cell when a spreadsheet also splits on semicolons.
    writer = csv.DictWriter(output, COLUMN_NAMES, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    writer.writerows(rows)
    # Excel needs the byte order mark to read UTF-8.
    return output.getvalue().encode("utf-8-sig")
