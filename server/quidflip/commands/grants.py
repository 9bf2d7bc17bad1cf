"""Commands that grant a plan or unlock credits without a purchase."""

from datetime import timedelta
from typing import Annotated, Literal

import typer
from dateutil.relativedelta import relativedelta
from sqlmodel import Session

from quidflip.accounts.service import find_user
from quidflip.clock import LONDON, get_current_time
from quidflip.commands.support import exit_with_error, open_session
from quidflip.entitlements.models import Entitlement, Plan
from quidflip.entitlements.service import extend_subscription, lock_entitlement
from quidflip.mail.addresses import normalize_email

PLAN_PERIODS = {Plan.MONTHLY: relativedelta(months=1), Plan.YEARLY: relativedelta(years=1)}
MAX_GRANT_DAYS = 3_660
MAX_GRANT_CREDITS = 10_000

app = typer.Typer()


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise typer.BadParameter(f"must be an email address, got {text!r}") from error


EmailArgument = Annotated[str, typer.Argument(callback=parse_email, help="The account's email.")]


@app.command()
def grant_plan(
    email: EmailArgument,
    plan: Annotated[Literal["monthly", "yearly"], typer.Argument(case_sensitive=False)],
    days: Annotated[
        int | None, typer.Option(min=1, max=MAX_GRANT_DAYS, help="Replaces the plan's period.")
    ] = None,
) -> None:
    """Add a month or a year of Plus to the time that an account has left."""
    now = get_current_time()
    period = PLAN_PERIODS[Plan(plan)] if days is None else timedelta(days=days)
    with open_session() as session:
        entitlement = _lock_entitlement_by_email(session, email)
        expires_at = max(now, entitlement.expires_at or now) + period
        extend_subscription(entitlement, Plan(plan), expires_at)
    typer.echo(f"{email} has the {plan} plan until {expires_at.astimezone(LONDON):%Y-%m-%d %H:%M}.")


@app.command()
def grant_credits(
    email: EmailArgument, count: Annotated[int, typer.Argument(min=1, max=MAX_GRANT_CREDITS)]
) -> None:
    """Add unlock credits to an account."""
    with open_session() as session:
        entitlement = _lock_entitlement_by_email(session, email)
        entitlement.unlock_credits += count
    typer.echo(f"{email} has an unlock credit balance of {entitlement.unlock_credits}.")


def _lock_entitlement_by_email(session: Session, email: str) -> Entitlement:
    user = find_user(session, email)
    if user is None:
        exit_with_error(f"no account has the email {email!r}; its owner must sign in first")
    return lock_entitlement(session, user.id)
