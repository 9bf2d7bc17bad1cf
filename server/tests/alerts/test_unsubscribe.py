import pytest

from quidflip.alerts import delivery
from quidflip.settings import Settings
from tests.factories.accounts import create_subscriber
from tests.factories.searches import build_search_body, create_search

ONE_CLICK_FORM = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
def unsubscribe_url(search, create_new_card, send_alerts):
    create_new_card()
    return send_alerts()[0]["List-Unsubscribe"].strip("<>")


def list_alert_states(client, headers):
    searches = client.get("/searches", headers=headers).json()["items"]
    return [search["alertsEnabled"] for search in searches]


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_body_links_to_the_same_address(mailer, unsubscribe_url, subtype):
    assert unsubscribe_url in mailer.messages[0].get_body(subtype).get_content()


def test_opening_the_link_only_asks_for_confirmation(client, headers, unsubscribe_url):
    response = client.get(unsubscribe_url)

    assert '<form method="post">' in response.text
    assert list_alert_states(client, headers) == [True]


def test_one_click_post_turns_off_every_search(client, headers, session, user, unsubscribe_url):
    create_search(session, user, query="ps5", alertsEnabled=True)

    response = client.post(unsubscribe_url, data=ONE_CLICK_FORM)

    assert "Email alerts are off" in response.text
    assert list_alert_states(client, headers) == [False, False]


def test_only_other_users_are_emailed_afterwards(
    client, session, unsubscribe_url, create_new_card, send_alerts, clock
):
    other_user = create_subscriber(session, email="other@example.com")
    create_search(session, other_user, clock(), alertsEnabled=True)

    client.post(unsubscribe_url, data=ONE_CLICK_FORM)
    create_new_card()

    assert [message["To"] for message in send_alerts(minutes=10)] == ["other@example.com"]


def test_link_uses_the_apps_address_without_a_public_url(
    client, headers, engine, settings, adapters, mailer, create_new_card
):
    body = build_search_body(alertsEnabled=True)
    client.post("https://live.quidflip.example/searches", json=body, headers=headers)
    create_new_card()

    delivery.send_alerts(engine, Settings(**settings.model_dump(exclude={"public_url"})), adapters)

    assert mailer.messages[0]["List-Unsubscribe"].startswith(
        "<https://live.quidflip.example/alerts/"
    )


def test_link_succeeds_after_account_deletion(client, headers, unsubscribe_url):
    client.delete("/account", headers=headers)

    assert client.post(unsubscribe_url).status_code == 200


def test_token_for_one_user_does_not_work_for_another(client, session, user, unsubscribe_url):
    altered_url = unsubscribe_url.replace(user.id.hex, create_subscriber(session).id.hex)

    assert client.post(altered_url).status_code == 404


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("token", ["", "a.b", "\x00.🙂"])
def test_invalid_token_gets_an_explanation(client, method, token):
    response = client.request(method, "/alerts/unsubscribe", params={"token": token})

    assert response.status_code == 404
    assert "turn alerts off under Searches" in response.text
