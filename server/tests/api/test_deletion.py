from uuid import UUID

import pytest
from sqlalchemy import inspect
from sqlmodel import select

from quidflip.accounts.deletion import delete_user
from quidflip.auth.dependencies import SessionToken, get_current_user
from quidflip.auth.hashing import calculate_hmac
from quidflip.dependencies import DatabaseSession, RequestTime
from quidflip.refresh.models import RefreshScope
from tests.api.activity import POSTCODE, PRIVATE_VALUES, SEARCH_QUERY
from tests.api.inspection import dump_rows, find_rows
from tests.api.operations import (
    OPERATION_IDS,
    PRIVATE_OPERATION_IDS,
    build_example_request,
    send_request,
)
from tests.factories.accounts import create_auth_headers, create_subscriber
from tests.factories.searches import create_search
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import sign_in


def delete_account(client, activity):
    client.delete("/account", headers=activity.headers).raise_for_status()


def test_activity_fills_the_job_queue_and_every_table_with_a_user_id(engine, activity):
    expected_table_names = {
        table_name
        for (_schema, table_name), columns in inspect(engine).get_multi_columns().items()
        if any(column["name"] == "user_id" for column in columns)
    }

    filled_table_names = {table_name for table_name, _row_text in dump_rows(engine)}

    assert expected_table_names | {"procrastinate_jobs"} <= filled_table_names


def test_no_row_identifies_a_deleted_user(client, engine, settings, activity):
    location = client.get("/account", headers=activity.headers).json()["location"]
    identifiers = [
        activity.user_id,
        UUID(activity.user_id).hex,
        activity.email,
        calculate_hmac(settings.secret_key, activity.email),
        POSTCODE,
        str(location["lat"]),
    ]

    delete_account(client, activity)

    assert find_rows(engine, *identifiers) == set()


def test_nothing_that_the_user_typed_remains(client, engine, activity):
    delete_account(client, activity)

    assert find_rows(engine, *PRIVATE_VALUES) == set()


def test_no_job_remains_for_the_users_search(client, engine, session, activity):
    scope_ids = session.exec(select(RefreshScope.id).where(RefreshScope.query.is_not(None))).all()
    scope_id_texts = list(map(str, scope_ids))
    assert "procrastinate_jobs" in dict(find_rows(engine, *scope_id_texts))

    delete_account(client, activity)

    assert find_rows(engine, *scope_id_texts) == set()


def test_scope_of_a_neighbours_equal_search_remains(client, engine, session, activity):
    create_search(session, create_subscriber(session), query=SEARCH_QUERY)

    delete_account(client, activity)

    assert "refresh_scope" in dict(find_rows(engine, SEARCH_QUERY))


def test_transaction_ids_stay_unlinked(client, engine, activity):
    delete_account(client, activity)

    assert find_rows(engine, "transaction-") == {
        ("store_transaction", "(transaction-1,)"),
        ("store_transaction", "(transaction-2,)"),
    }


def test_deletion_spares_other_users(client, session, activity):
    other_headers = create_auth_headers(session, create_subscriber(session))

    delete_account(client, activity)

    assert client.get("/account", headers=activity.headers).status_code == 401
    assert client.get("/account", headers=other_headers).json()["entitlement"]["tier"] == "plus"


def test_signing_in_again_starts_an_empty_account(client, mailer, activity):
    delete_account(client, activity)

    headers = sign_in(client, mailer, activity.email)

    assert client.get("/saved-flips", headers=headers).json()["items"] == []


def test_requests_during_deletion_leave_no_row(client, engine, activity):
    def get_status(operation_id):
        request = build_example_request(operation_id, activity)
        return send_request(client, operation_id, request, activity.headers).status_code

    statuses = run_concurrently(get_status, sorted(set(OPERATION_IDS) - {"sign_out"}))

    assert max(statuses) < 500
    assert find_rows(engine, activity.user_id) == set()


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_deletion_just_after_authentication_causes_no_server_error(
    app, client, engine, session, settings, activity, operation_id
):
    def authenticate_then_delete(token: SessionToken, database: DatabaseSession, now: RequestTime):
        user = get_current_user(token, database, now)
        delete_user(session, user, settings.secret_key, now)
        session.commit()
        return user

    app.dependency_overrides[get_current_user] = authenticate_then_delete
    request = build_example_request(operation_id, activity)

    response = send_request(client, operation_id, request, activity.headers)

    assert not response.is_server_error
    assert find_rows(engine, activity.user_id) == set()
