"""Builds the alert email."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from email.headerregistry import HeaderRegistry, UnstructuredHeader
from email.message import EmailMessage
from email.policy import Policy

from quidflip.alerts.matching import AlertMatch
from quidflip.alerts.rendering import collapse_whitespace, format_money, render_template
from quidflip.geography.distance import Position, calculate_distance_miles
from quidflip.marketplace.models import Listing
from quidflip.valuation.issues import Issue
from quidflip.valuation.responses import build_valuation_response
from quidflip.valuation.schemas import ValuationResponse

MAX_FLIP_COUNT = 10

ISSUE_LABELS = {
    Issue.FAULTY_WORDS: "May be faulty",
    Issue.LOCKED_WORDS: "May be locked",
    Issue.TOO_CHEAP: "Very cheap",
    Issue.LOW_SAMPLE: "Few sales",
    Issue.NO_PHOTO: "No photo",
    Issue.STALE_POST: "Old listing",
    Issue.FAR_AWAY: "Far away",
}


@dataclass(frozen=True)
class AlertFlip:
    listing: Listing
    valuation: ValuationResponse
    distance_miles: float

    @property
    def issue_labels(self) -> list[str]:
        return [ISSUE_LABELS[issue] for issue in self.valuation.issues]

    @property
    def profit_label(self) -> str:
        may_not_work = {Issue.FAULTY_WORDS, Issue.LOCKED_WORDS} & set(self.valuation.issues)
        return "Profit if it works" if may_not_work else "Profit"


class _UnfoldedHeader(UnstructuredHeader):
    """Stays on one line. Folding turns a long URL into encoded words, which mail clients ignore."""

    name: str

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {self}{policy.linesep}"


_create_unfolded_header = HeaderRegistry(default_class=_UnfoldedHeader)


def build_alert_email(
    recipient: str,
    position: Position,
    matches: Sequence[AlertMatch],
    unsubscribe_url: str,
    today: date,
) -> EmailMessage:
    """Build one email for matches, which are sorted best first and may repeat a listing."""
    distinct_matches = list({match.listing.id: match for match in matches}.values())
    flip_count = len(distinct_matches)
    flips = [_build_flip(match, position, today) for match in distinct_matches[:MAX_FLIP_COUNT]]
    values = {
        "heading": "1 new flip" if flip_count == 1 else f"{flip_count} new flips",
        "queries": list(dict.fromkeys(match.query for match in matches)),
        "flips": flips,
        "omitted_count": flip_count - len(flips),
        "unsubscribe_url": unsubscribe_url,
    }
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = _build_subject(flips[0], flip_count)
    message["Auto-Submitted"] = "auto-generated"
    message["List-Unsubscribe"] = _create_unfolded_header(
        "List-Unsubscribe", f"<{unsubscribe_url}>"
    )
    message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(render_template("alert.txt", **values))
    message.add_alternative(render_template("alert.html", **values), subtype="html")
    return message


def _build_flip(match: AlertMatch, position: Position, today: date) -> AlertFlip:
    listing = match.listing
    distance_miles = calculate_distance_miles(position, Position(listing.lat, listing.lng))
    valuation = build_valuation_response(match.valuation, distance_miles, today)
    return AlertFlip(listing, valuation, distance_miles)


def _build_subject(best_flip: AlertFlip, flip_count: int) -> str:
    # In a header, "=?" starts an encoded word, which could decode to a line break.
    title = collapse_whitespace(best_flip.listing.title).replace("=?", "= ?")
    profit = f"+{format_money(best_flip.valuation.profit_gbp)} {best_flip.profit_label.lower()}"
    return f"{profit}: {title}" + (f" and {flip_count - 1} more" if flip_count > 1 else "")
