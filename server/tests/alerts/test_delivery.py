from datetime import datetime

import pytest

from quidflip.alerts.delivery import is_quiet_time
from quidflip.mail.mailer import MailError, RecipientRefusedError
from quidflip.marketplace.service import mark_listings_removed
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("search")


@pytest.fixture
def overnight_card(clock, create_new_card, send_alerts):
    """A card whose alert was stored at 23:00."""
    clock.advance_time(hours=11)
    card = create_new_card()
    assert send_alerts() == []
    return card


def test_cards_within_10_minutes_share_the_next_email(create_new_card, send_alerts):
    create_new_card()
    send_alerts()
    create_new_card(asking_gbp=110)
    create_new_card(asking_gbp=90)

    assert send_alerts(minutes=9, seconds=57) == []
    [message] = send_alerts(seconds=1)
    assert message["Subject"] == "+£79.10 profit: iPhone 12 128GB and 1 more"


@pytest.mark.parametrize(
    ("instant", "is_expected_quiet"),
    [
        ("2027-01-09T21:59:59Z", False),
        ("2027-01-09T22:00:00Z", True),
        ("2027-01-10T06:59:59Z", True),
        ("2027-01-10T07:00:00Z", False),
        ("2027-07-01T20:59:59Z", False),
        ("2027-07-01T21:00:00Z", True),
        ("2027-03-28T05:59:59Z", True),
        ("2027-03-28T06:00:00Z", False),
        ("2027-10-31T06:59:59Z", True),
        ("2027-10-31T07:00:00Z", False),
    ],
)
def test_quiet_hours_follow_london_time(instant, is_expected_quiet):
    assert is_quiet_time(datetime.fromisoformat(instant)) is is_expected_quiet


def test_overnight_card_is_emailed_at_7(overnight_card, send_alerts):
    assert send_alerts(hours=7, minutes=59) == []
    assert len(send_alerts(minutes=1)) == 1


def test_card_removed_overnight_is_not_emailed(session, clock, overnight_card, send_alerts):
    mark_listings_removed(session, [overnight_card.listing.id], clock())
    session.commit()

    assert send_alerts(hours=8) == []


def test_expiry_stops_waiting_alerts(session, user, clock, overnight_card, send_alerts):
    user.entitlement.expires_at = clock()
    session.commit()

    assert send_alerts(hours=8) == []


def test_search_deletion_stops_waiting_alerts(client, headers, search, overnight_card, send_alerts):
    client.delete(f"/searches/{search.id}", headers=headers)

    assert send_alerts(hours=8) == []


def test_account_deletion_stops_waiting_alerts(client, headers, overnight_card, send_alerts):
    client.delete("/account", headers=headers)

    assert send_alerts(hours=8) == []


def test_alerts_are_sent_once_after_an_smtp_outage(mailer, create_new_card, send_alerts):
    mailer.error = MailError("connection refused")
    create_new_card()
    send_alerts()
    create_new_card()
    send_alerts(hours=3)

    mailer.error = None

    [message] = send_alerts(minutes=1)
    assert message["Subject"].endswith("and 1 more")
    assert send_alerts(minutes=10) == []


def test_failed_email_waits_a_minute(mailer, create_new_card, send_alerts):
    mailer.error = MailError("connection refused")
    create_new_card()
    send_alerts()

    mailer.error = None

    assert send_alerts(seconds=59) == []


def test_permanently_refused_email_is_not_retried(mailer, create_new_card, send_alerts):
    mailer.error = RecipientRefusedError("reply 550")
    create_new_card()
    send_alerts()

    mailer.error = None

    assert send_alerts(minutes=10) == []


def test_simultaneous_workers_send_one_email(mailer, create_new_card, send_alerts):
    create_new_card()

    run_concurrently(lambda _index: send_alerts(), range(4))

    assert len(mailer.messages) == 1
