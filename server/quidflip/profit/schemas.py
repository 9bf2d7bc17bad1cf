from datetime import date
from uuid import UUID

from pydantic import Field

from quidflip.schemas import Money, Schema


class TaxYearResponse(Schema):
    label: str = Field(examples=["2026/27"])
    starts_on: date
    ends_on: date


class ProfitTotals(Schema):
    sold_count: int
    profit_gbp: Money
    estimated_profit_gbp: Money = Field(description="What the same flips' cards estimated.")


class MonthProfit(ProfitTotals):
    month: date = Field(description="The first day of the calendar month.")


class StockSummary(Schema):
    """The flips that are bought and not yet sold."""

    item_count: int
    paid_gbp: Money
    estimated_profit_gbp: Money


class SoldFlipResult(Schema):
    saved_flip_id: UUID
    title: str
    sold_on: date
    profit_gbp: Money
    estimated_profit_gbp: Money


class ProfitSummaryResponse(ProfitTotals):
    tax_year: TaxYearResponse
    months: list[MonthProfit] = Field(
        description="Oldest first, up to the current month. 1 to 5 April is a thirteenth month."
    )
    stock: StockSummary
    recent_sales: list[SoldFlipResult] = Field(description="The tax year's latest 10.")


class ExportResponse(Schema):
    email: str
    record_count: int
