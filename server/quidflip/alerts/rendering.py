"""Renders the alert email and the unsubscribe pages. HTML templates escape every value."""

from decimal import Decimal

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

MIN_DISPLAYED_MILES = 0.1


def format_money(amount_gbp: Decimal) -> str:
    return f"£{amount_gbp:,.2f}"


def format_distance(distance_miles: float) -> str:
    if distance_miles < MIN_DISPLAYED_MILES:
        return f"Under {MIN_DISPLAYED_MILES} miles away"
    rounded_miles = round(distance_miles, 1)
    return "1 mile away" if rounded_miles == 1 else f"{rounded_miles:g} miles away"


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


_environment = Environment(
    loader=PackageLoader("quidflip.alerts"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(
    money=format_money, distance=format_distance, single_line=collapse_whitespace
)


def render_template(template_name: str, **values: object) -> str:
    return _environment.get_template(template_name).render(values)
