"""Generated requests, valid and invalid, must give no 5xx and match the OpenAPI file."""

import pytest
import schemathesis

from tests.api.operations import build_example_request

CHECK_NAMES = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
CONFIG = {
    "seed": 1,
    "suppress-health-check": ["too_slow", "filter_too_much"],
    "generation": {"mode": "all", "max-examples": 20, "database": "none"},
    "checks": {"enabled": False} | {name: {"enabled": True} for name in CHECK_NAMES},
}


@pytest.fixture
def api_schema(app):
    config = schemathesis.Config.from_dict(CONFIG)
    return schemathesis.openapi.from_asgi("/openapi.json", app, config=config)


schema = schemathesis.pytest.from_fixture("api_schema")


@schema.exclude(operation_id=["sign_out", "delete_account"]).parametrize()
def test_operation_conforms_to_its_schema(case, activity):
    case.call_and_validate(headers=activity.headers)

    # A generated ID names no row, so the same request is repeated on rows that exist.
    if case.path_parameters:
        operation_id = case.operation.definition.raw["operationId"]
        case.path_parameters = build_example_request(operation_id, activity).path
        case.call_and_validate(headers=activity.headers)
