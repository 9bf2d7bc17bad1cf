from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True)
class TaxYear:
    """The UK tax year that begins on 6 April of start_year."""

    start_year: int

    @property
    def starts_on(self) -> date:
        return date(self.start_year, 4, 6)

    @property
    def ends_on(self) -> date:
        return date(self.start_year + 1, 4, 5)

    @property
    def label(self) -> str:
        return f"{self.start_year}/{self.ends_on:%y}"


def get_tax_year(day: date) -> TaxYear:
    return TaxYear(day.year if day >= TaxYear(day.year).starts_on else day.year - 1)
