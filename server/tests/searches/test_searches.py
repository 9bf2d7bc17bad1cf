import pytest

from tests.factories.accounts import create_auth_headers, create_subscriber, create_user
from tests.factories.searches import build_search_body, create_search
from tests.factories.valuation import create_card
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


def list_searches(client):
    return client.get("/searches").json()["items"]


@pytest.fixture
def expired_search(session, user, clock):
    search = create_search(session, user)
    user.entitlement.expires_at = clock()
    session.commit()
    return search


def test_created_search_is_listed(client):
    response = client.post("/searches", json=build_search_body(query=" ps5 ", radiusMiles=25))

    assert response.status_code == 201
    assert list_searches(client) == [
        {
            "id": response.json()["id"],
            "query": "ps5",
            "radiusMiles": 25,
            "minProfitGBP": 30,
            "sort": "profit",
            "alertsEnabled": False,
            "newFlipCount": 0,
            "bestProfitGBP": None,
        }
    ]


def test_searches_are_listed_oldest_first(client, clock):
    for query in ("ps5", "makita", "lego"):
        client.post("/searches", json=build_search_body(query=query))
        clock.advance_time(minutes=1)

    assert [search["query"] for search in list_searches(client)] == ["ps5", "makita", "lego"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("query", "tv"),
        ("query", "x" * 60),
        ("query", '50% o\'neill_"wetsuit" 🏄'),
        ("radiusMiles", 1),
        ("radiusMiles", 100),
        ("radiusMiles", None),
        ("minProfitGBP", 0),
        ("minProfitGBP", 12.5),
        ("minProfitGBP", 1000),
        ("sort", "roi"),
        ("alertsEnabled", True),
    ],
)
def test_value_within_limits_is_stored(client, field_name, value):
    client.post("/searches", json=build_search_body(**{field_name: value}))

    assert list_searches(client)[0][field_name] == value


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("query", "x"),
        ("query", " x "),
        ("query", "x" * 61),
        ("query", "ps\x005"),
        ("query", "%%"),
        ("radiusMiles", 0),
        ("radiusMiles", 101),
        ("radiusMiles", 2.5),
        ("minProfitGBP", -0.01),
        ("minProfitGBP", 1000.01),
        ("minProfitGBP", "NaN"),
        ("sort", "distance"),
    ],
)
def test_value_outside_limits_is_refused_by_name(client, field_name, value):
    response = client.post("/searches", json=build_search_body(**{field_name: value}))

    assert response.status_code == 422
    assert field_name in response.json()["detail"]


def test_edit_replaces_every_field(client, session, user):
    search = create_search(session, user)
    body = {
        "query": "lego",
        "radiusMiles": None,
        "minProfitGBP": 0,
        "sort": "score",
        "alertsEnabled": True,
    }

    client.put(f"/searches/{search.id}", json=body)

    assert list_searches(client)[0].items() >= body.items()


def test_deleted_search_is_not_listed(client, session, user):
    search = create_search(session, user)

    assert client.delete(f"/searches/{search.id}").status_code == 204
    assert list_searches(client) == []


def test_simultaneous_requests_cannot_exceed_20_searches(client, session, user):
    for _ in range(19):
        create_search(session, user)

    responses = run_concurrently(
        lambda body: client.post("/searches", json=body), [build_search_body()] * 4
    )

    assert sorted(map(get_error, responses)) == [(201, None)] + [(409, "search_limit_reached")] * 3


def test_another_users_search_is_out_of_reach(client, session):
    path = f"/searches/{create_search(session, create_subscriber(session)).id}"

    assert list_searches(client) == []
    assert client.put(path, json=build_search_body()).status_code == 404
    assert client.delete(path).status_code == 404


def test_free_user_cannot_create_a_search(client, session):
    headers = create_auth_headers(session, create_user(session))

    response = client.post("/searches", json=build_search_body(), headers=headers)

    assert get_error(response) == (403, "subscription_required")


def test_subscriber_without_a_location_can_create_a_search(client, session):
    headers = create_auth_headers(session, create_subscriber(session, position=None))

    assert client.post("/searches", json=build_search_body(), headers=headers).status_code == 201


def test_search_is_listed_without_figures_after_expiry(client, session, expired_search):
    create_card(session)

    [search] = list_searches(client)

    assert (search["query"], search["bestProfitGBP"]) == ("iphone", None)


def test_search_cannot_be_edited_after_expiry(client, expired_search):
    response = client.put(f"/searches/{expired_search.id}", json=build_search_body())

    assert get_error(response) == (403, "subscription_required")


def test_search_can_be_deleted_after_expiry(client, expired_search):
    assert client.delete(f"/searches/{expired_search.id}").status_code == 204
