import pytest

from tests.api.activity import PRIVATE_VALUES
from tests.api.inspection import collect_output, find_rows
from tests.api.operations import (
    OPENAPI_DOCUMENT,
    PRIVATE_OPERATION_IDS,
    PUBLIC_OPERATION_IDS,
    ROUTES_BY_OPERATION_ID,
    build_example_request,
    send_request,
)
from tests.factories.accounts import create_auth_headers, create_subscriber


def test_openapi_file_describes_the_app(app):
    assert app.openapi() == OPENAPI_DOCUMENT


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_only_the_public_operations_work_without_a_session(client, headers):
    open_operation_ids = {
        operation_id
        for operation_id, (method, path) in ROUTES_BY_OPERATION_ID.items()
        if client.request(method, path, headers=headers).status_code != 401
    }

    assert open_operation_ids == PUBLIC_OPERATION_IDS


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_operation_reaches_no_other_users_rows(
    client, engine, session, mailer, activity, operation_id
):
    request = build_example_request(operation_id, activity)
    other_headers = create_auth_headers(session, create_subscriber(session))
    owner_rows = find_rows(engine, activity.user_id)
    row_ids = (activity.user_id, activity.saved_flip_id, activity.search_id, activity.check_id)

    response = send_request(client, operation_id, request, other_headers)

    # An error may quote an ID that the request named.
    private_values = PRIVATE_VALUES + row_ids if response.is_success else PRIVATE_VALUES
    output = collect_output(response, mailer.messages)
    assert [value for value in private_values if value in output] == []
    assert find_rows(engine, activity.user_id) == owner_rows
    assert send_request(client, operation_id, request, activity.headers).is_success
