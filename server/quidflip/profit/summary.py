"""Sums a user's recorded purchases and sales."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.rrule import MONTHLY, rrule
from sqlalchemy import Date, DateTime, Select, bindparam, cast, select
from sqlmodel import Session, col, func

from quidflip.flips.models import FlipStatus, SavedFlip
from quidflip.flips.saved_flips import ACTUAL_PROFIT_GBP
from quidflip.profit.schemas import MonthProfit, ProfitSummaryResponse
from quidflip.profit.tax_year import get_tax_year

RECENT_SALE_COUNT = 10

_IS_OWN = col(SavedFlip.user_id) == bindparam("user_id")
_IS_SOLD_IN_TAX_YEAR = (col(SavedFlip.status) == FlipStatus.SOLD) & (
    col(SavedFlip.sold_on) >= bindparam("starts_on")
)

_MONTHS_QUERY = (
    select(
        cast(func.date_trunc("month", cast(SavedFlip.sold_on, DateTime)), Date).label("month"),
        func.count().label("sold_count"),
        func.sum(ACTUAL_PROFIT_GBP).label("profit_gbp"),
        func.sum(SavedFlip.estimated_profit_gbp).label("estimated_profit_gbp"),
    )
    .where(_IS_OWN, _IS_SOLD_IN_TAX_YEAR)
    .group_by("month")
)
_RECENT_SALES_QUERY: Select[UUID, str, date | None, Decimal | None, Decimal] = (
    select(
        col(SavedFlip.id).label("saved_flip_id"),
        col(SavedFlip.title),
        col(SavedFlip.sold_on),
        ACTUAL_PROFIT_GBP.label("profit_gbp"),
        col(SavedFlip.estimated_profit_gbp),
    )
    .where(_IS_OWN, _IS_SOLD_IN_TAX_YEAR)
    .order_by(col(SavedFlip.sold_on).desc(), col(SavedFlip.saved_at).desc())
    .limit(RECENT_SALE_COUNT)
)
# The card's estimate assumed that the user would pay the asking price.
_PROFIT_AT_PRICE_PAID_GBP = (
    col(SavedFlip.estimated_profit_gbp)
    + col(SavedFlip.snapshot)["asking_gbp"].as_numeric(12, 2)
    - col(SavedFlip.paid_gbp)
)
_STOCK_QUERY = select(
    func.count().label("item_count"),
    func.coalesce(func.sum(SavedFlip.paid_gbp), 0).label("paid_gbp"),
    func.coalesce(func.sum(_PROFIT_AT_PRICE_PAID_GBP), 0).label("estimated_profit_gbp"),
).where(_IS_OWN, col(SavedFlip.status) == FlipStatus.BOUGHT)


def load_profit_summary(session: Session, user_id: UUID, today: date) -> ProfitSummaryResponse:
    tax_year = get_tax_year(today)
    connection = session.connection()
    parameters = {"user_id": user_id, "starts_on": tax_year.starts_on}

    profits_by_month = _build_empty_months(tax_year.starts_on, today)
    for row in connection.execute(_MONTHS_QUERY, parameters):
        profits_by_month[row.month] = MonthProfit.model_validate(row._asdict())
    months = list(profits_by_month.values())

    return ProfitSummaryResponse(
        tax_year=tax_year,
        sold_count=sum(month.sold_count for month in months),
        profit_gbp=sum(month.profit_gbp for month in months),
        estimated_profit_gbp=sum(month.estimated_profit_gbp for month in months),
        months=months,
        stock=connection.execute(_STOCK_QUERY, parameters).one()._asdict(),
        recent_sales=[row._asdict() for row in connection.execute(_RECENT_SALES_QUERY, parameters)],
    )


def _build_empty_months(first_day: date, last_day: date) -> dict[date, MonthProfit]:
    months = (start.date() for start in rrule(MONTHLY, first_day.replace(day=1), until=last_day))
    return {
        month: MonthProfit(month=month, sold_count=0, profit_gbp=0, estimated_profit_gbp=0)
        for month in months
    }
