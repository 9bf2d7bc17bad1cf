import re
from dataclasses import replace

import pytest

from tests.api.activity import save_flip
from tests.api.inspection import collect_output
from tests.api.operations import (
    PRIVATE_OPERATION_IDS,
    SALE_BODY,
    build_example_request,
    send_request,
)
from tests.factories.accounts import create_auth_headers, create_user
from tests.support.responses import PUBLIC_FIGURES

# The reference card's fees and fee rate, under any field name and in any format.
LOCKED_AMOUNT_PATTERN = re.compile(r"\b25\.90?\b|\b0\.128\b")


@pytest.fixture
def free_activity(client, session, activity):
    """A free user who has sold the card that another user has unlocked."""
    headers = create_auth_headers(session, create_user(session))
    flip_id = save_flip(client, headers, activity.listing_id, activity.valuation_id)
    client.patch(f"/saved-flips/{flip_id}", json=SALE_BODY, headers=headers).raise_for_status()
    return replace(activity, headers=headers, saved_flip_id=flip_id)


def find_locked_figures(response, messages=()):
    """Return the locked amounts in the output, and the lockable fields that have a value."""
    figures = set(LOCKED_AMOUNT_PATTERN.findall(collect_output(response, messages)))

    def inspect_object(fields):
        if "soldMedianGBP" in fields:
            figures.update(name for name, value in fields.items() if value is not None)
        return fields

    if response.content:
        response.json(object_hook=inspect_object)
    return figures - PUBLIC_FIGURES


def test_subscriber_receives_the_lockable_figures(client, activity):
    response = client.get(f"/flips/{activity.listing_id}", headers=activity.headers)

    assert {"25.9", "postageGBP", "soldComparables"} <= find_locked_figures(response)


def test_free_deck_holds_no_locked_figure(client, free_activity):
    response = client.get("/deck", headers=free_activity.headers)

    assert response.json()["cards"]
    assert find_locked_figures(response) == set()


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_operation_gives_a_free_user_no_locked_figure(client, mailer, free_activity, operation_id):
    request = build_example_request(operation_id, free_activity)

    response = send_request(client, operation_id, request, free_activity.headers)

    assert response.is_success or response.status_code in {403, 404, 409}
    assert find_locked_figures(response, mailer.messages) == set()
