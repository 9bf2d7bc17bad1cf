import pytest
from sqlmodel import select

from quidflip.auth.models import SignInCode
from quidflip.mail.mailer import MailError
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, build_wrong_code, receive_code, request_code, verify_code


def test_first_sign_in_creates_a_free_account(client, mailer):
    account = verify_code(client, receive_code(client, mailer)).json()["account"]

    assert account["email"] == EMAIL
    assert account["location"] is None
    assert account["defaultRadiusMiles"] == 10
    assert account["entitlement"] == {
        "tier": "free",
        "plan": "none",
        "trialEndsAt": None,
        "expiresAt": None,
        "trialAvailable": True,
        "unlockCredits": 0,
        "dailyFreeViewed": 0,
        "dailyFreeLimit": 10,
        "dailyResetAt": "2027-01-10T00:00:00Z",
    }


def test_email_is_trimmed_and_lowercased(client, mailer):
    first_account = verify_code(client, receive_code(client, mailer)).json()["account"]
    code = receive_code(client, mailer, "  Sam@Example.COM ")

    second_account = verify_code(client, code, "SAM@example.com").json()["account"]

    assert mailer.messages[-1]["To"] == EMAIL
    assert second_account["id"] == first_account["id"]


@pytest.mark.parametrize(
    "email",
    ["", "sam", "sam@", "sam@example", "a@example.com,b@example.com", "sam@example.com\nBcc: x"],
)
def test_malformed_email_is_refused(client, mailer, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert mailer.messages == []


def test_pasted_code_may_hold_spaces(client, mailer):
    code = receive_code(client, mailer)

    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_wrong_code_is_a_bad_request(client, mailer):
    wrong_code = build_wrong_code(receive_code(client, mailer))

    assert get_error(verify_code(client, wrong_code)) == (400, "invalid_code")


def test_code_works_once(client, mailer):
    code = receive_code(client, mailer)
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_works_only_for_its_email(client, mailer):
    code = receive_code(client, mailer)

    assert verify_code(client, code, "alex@example.com").status_code == 400


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(client, mailer, clock, age_seconds, expected_status):
    code = receive_code(client, mailer)
    clock.advance_time(seconds=age_seconds)

    assert verify_code(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, mailer, clock):
    previous_code = receive_code(client, mailer)
    clock.advance_time(seconds=60)
    new_code = receive_code(client, mailer)

    assert verify_code(client, previous_code).status_code == 400
    assert verify_code(client, new_code).status_code == 200


def test_stored_row_holds_neither_code_nor_email(client, mailer, session):
    code = receive_code(client, mailer)

    stored_values = session.exec(select(SignInCode)).one().model_dump().values()

    assert code not in stored_values
    assert EMAIL not in stored_values


def test_failed_send_starts_no_cooldown(client, mailer):
    mailer.error = MailError("SMTP delivery failed")
    failed_responses = [request_code(client) for _ in range(6)]
    mailer.error = None

    assert set(map(get_error, failed_responses)) == {(503, "mail_unavailable")}
    assert request_code(client).status_code == 204


def test_failed_send_keeps_the_previous_code(client, mailer, clock):
    code = receive_code(client, mailer)
    clock.advance_time(seconds=60)
    mailer.error = MailError("SMTP delivery failed")

    request_code(client)

    assert verify_code(client, code).status_code == 200
