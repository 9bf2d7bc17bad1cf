"""Puts each unusual value in each input of a request that is otherwise valid."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from tests.api.operations import (
    OPERATION_IDS,
    SEARCH_BODY,
    build_example_request,
    list_query_parameter_names,
    send_request,
)

URL_VALUES = [
    "",
    "a\x00b",
    "🎮 café",
    "100%_",
    "it's 32\" \\",
    "x" * 5_000,
    float("nan"),
    float("inf"),
    -1,
    10**40,
    "1e-999999",
    "0e-999999",
    "0001-01-01",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
]
BODY_VALUES = [*URL_VALUES, "a\ud800@example.com", None, True, [], {}]


def build_variants(operation_id, request):
    for name in request.path:
        yield from (replace(request, path=request.path | {name: value}) for value in URL_VALUES)
    for name in list_query_parameter_names(operation_id):
        yield from (replace(request, query=request.query | {name: value}) for value in URL_VALUES)
    for name in request.body:
        yield from (replace(request, body=request.body | {name: value}) for value in BODY_VALUES)


def test_no_value_causes_a_server_error(app, activity):
    with TestClient(app, raise_server_exceptions=False) as client:
        failed_requests = [
            (operation_id, request)
            for operation_id in OPERATION_IDS
            for request in build_variants(
                operation_id, build_example_request(operation_id, activity)
            )
            if send_request(client, operation_id, request, activity.headers).is_server_error
        ]

    assert failed_requests == []


@pytest.mark.parametrize("text", ["🎮 café", "100%_", "it's 32\" \\", "<b>PS5</b>"])
def test_typed_text_is_stored_unchanged(client, activity, text):
    client.headers.update(activity.headers)

    search = client.post("/searches", json=SEARCH_BODY | {"query": text}).json()
    check = client.post("/checks", json={"title": text, "askingGBP": 1}).json()

    assert (search["query"], check["title"]) == (text, text)
