from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from quidflip.cli import app
from quidflip.clock import get_current_time
from quidflip.entitlements.models import Plan
from tests.factories.accounts import create_subscriber, create_user
from tests.support.sign_in import EMAIL


@pytest.fixture
def run_command(engine, database_url):
    return lambda *arguments: CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})


def test_plan_adds_to_the_remaining_time(run_command, session):
    user = create_subscriber(session, email=EMAIL, expires_at=datetime(2090, 1, 31, tzinfo=UTC))

    result = run_command("grant-plan", " Sam@Example.com", "yearly")

    assert result.stdout == "sam@example.com has the yearly plan until 2091-01-31 00:00.\n"
    assert user.entitlement.plan == Plan.YEARLY


def test_plan_starts_now_after_an_expiry(run_command, session):
    user = create_subscriber(session, email=EMAIL, expires_at=datetime(2020, 1, 1, tzinfo=UTC))

    run_command("grant-plan", EMAIL, "monthly", "--days", "14")

    assert (
        timedelta(days=13) < user.entitlement.expires_at - get_current_time() <= timedelta(days=14)
    )


def test_credits_add_to_the_balance(run_command, session):
    user = create_user(session, email=EMAIL, unlock_credits=1)

    run_command("grant-credits", EMAIL, "3")

    assert user.entitlement.unlock_credits == 4


def test_unknown_email_is_reported(run_command):
    result = run_command("grant-credits", EMAIL, "3")

    assert result.exit_code == 1
    assert "no account has the email 'sam@example.com'" in result.stderr


@pytest.mark.parametrize(
    "arguments",
    [("grant-plan", EMAIL, "none"), ("grant-plan", "sam", "yearly"), ("grant-credits", EMAIL, "0")],
)
def test_invalid_argument_is_a_usage_error(run_command, arguments):
    assert run_command(*arguments).exit_code == 2
