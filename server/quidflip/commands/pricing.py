"""Commands that change the fee and postage tables and update the existing cards."""

import re
from decimal import Decimal
from typing import Annotated

import typer

from quidflip.commands.data import value_listings_with_progress
from quidflip.commands.support import open_session
from quidflip.marketplace.field_parsers import parse_amount
from quidflip.matching.categories import ParcelBand, list_categories
from quidflip.valuation.models import DEFAULT_FEE_CATEGORY, FeeRate, PostageRate
from quidflip.valuation.rates import save_rate

app = typer.Typer()

_PERCENTAGE_PATTERN = re.compile(r"(\d{1,2}(?:\.\d{1,2})?) ?%?")
_FRACTION_PATTERN = re.compile(r"0?\.\d*[1-9]\d*")


def parse_percentage(text: str) -> Decimal:
    """Return "12.8" or "12.8%" as the fraction 0.128."""
    if _FRACTION_PATTERN.fullmatch(text.strip()):
        percentage = (Decimal(text) * 100).normalize()
        raise typer.BadParameter(f"{text!r} is ambiguous; write {percentage:f}% or {text}%")
    match = _PERCENTAGE_PATTERN.fullmatch(text.strip())
    if match is None:
        raise typer.BadParameter(f"must be a percentage from 0 to 99.99, got {text!r}")
    return Decimal(match[1]) / 100


def parse_amount_argument(text: str) -> Decimal:
    try:
        return parse_amount(text)
    except ValueError as error:
        raise typer.BadParameter(f"{error}, got {text!r}") from error


def parse_category(text: str) -> str:
    categories = [DEFAULT_FEE_CATEGORY, *list_categories()]
    if text.lower() not in categories:
        raise typer.BadParameter(f"must be one of {', '.join(categories)}, got {text!r}")
    return text.lower()


AmountArgument = Annotated[Decimal, typer.Argument(parser=parse_amount_argument, help="In pounds.")]


@app.command()
def set_fee(
    final_value_rate: Annotated[
        Decimal, typer.Argument(parser=parse_percentage, help="A percentage, such as 12.8%.")
    ],
    per_order_fee: AmountArgument,
    category: Annotated[
        str, typer.Option(callback=parse_category, help="The category that the fee applies to.")
    ] = DEFAULT_FEE_CATEGORY,
) -> None:
    """Set the selling fee and update the existing cards."""
    fee_rate = FeeRate(
        category=category, final_value_rate=final_value_rate, per_order_fee_gbp=per_order_fee
    )
    with open_session() as session:
        save_rate(session, fee_rate)
        value_listings_with_progress(session)
    typer.echo(f"The {category} fee is {final_value_rate:.2%} + £{per_order_fee}.")


@app.command()
def set_postage(
    parcel_band: Annotated[ParcelBand, typer.Argument(case_sensitive=False)],
    postage: AmountArgument,
) -> None:
    """Set a parcel band's postage and update the existing cards."""
    with open_session() as session:
        save_rate(session, PostageRate(parcel_band=parcel_band, postage_gbp=postage))
        value_listings_with_progress(session)
    typer.echo(f"Postage for the {parcel_band} band is £{postage}.")
