"""Generated requests, valid and invalid, must give no 5xx and match the OpenAPI file."""

import hypothesis
import schemathesis
from hypothesis import HealthCheck

from tests.api.operations import OPENAPI_DOCUMENT, build_example_request

CHECK_NAMES = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
CONFIG = {
    "seed": 1,
    "generation": {"mode": "all", "max-examples": 20, "database": "none"},
    "checks": {"enabled": False} | {name: {"enabled": True} for name in CHECK_NAMES},
}

schema = schemathesis.openapi.from_dict(
    OPENAPI_DOCUMENT, config=schemathesis.Config.from_dict(CONFIG)
)


# These two operations take no input and end the session that the next request needs.
@schema.exclude(operation_id=["sign_out", "delete_account"]).parametrize()
@hypothesis.settings(
    suppress_health_check=[
        HealthCheck.function_scoped_fixture,
        HealthCheck.too_slow,
        HealthCheck.filter_too_much,
    ]
)
def test_operation_conforms_to_its_schema(case, app, activity):
    case.call_and_validate(app=app, headers=activity.headers)

    # A generated ID names no row, so the same request is repeated on rows that exist.
    if case.path_parameters:
        operation_id = case.operation.definition.raw["operationId"]
        case.path_parameters = build_example_request(operation_id, activity).path
        case.call_and_validate(app=app, headers=activity.headers)
