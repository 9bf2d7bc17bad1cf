"""The operations in the OpenAPI file, each with a valid example request."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote
from uuid import uuid4

from scripts.export_openapi import OUTPUT_PATH as OPENAPI_PATH
from tests.factories.marketplace import REFERENCE_TITLE

PUBLIC_OPERATION_IDS = {
    "get_health",
    "send_code",
    "verify_code",
    "get_unsubscribe_page",
    "unsubscribe_from_alerts",
}

OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text())
ROUTES_BY_OPERATION_ID = {
    operation["operationId"]: (method.upper(), path)
    for path, operations_by_method in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations_by_method.items()
}
OPERATION_IDS = sorted(ROUTES_BY_OPERATION_ID)
PRIVATE_OPERATION_IDS = sorted(set(OPERATION_IDS) - PUBLIC_OPERATION_IDS)

SEARCH_BODY = {"query": "iphone", "radiusMiles": 25, "minProfitGBP": 10, "sort": "profit"}
SALE_BODY = {"status": "sold", "paidGBP": 80, "soldGBP": 190, "feesGBP": 20, "postageGBP": 4}


@dataclass(frozen=True)
class ExampleRequest:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)


def build_example_request(operation_id, activity):
    """Return a request that names activity's rows. An operation without inputs needs no entry."""
    listing = {"listingId": activity.listing_id}
    valuation = {"valuationId": activity.valuation_id}
    flip, check = {"id": activity.saved_flip_id}, {"id": activity.check_id}
    search = {"searchId": activity.search_id}
    requests_by_operation_id = {
        "send_code": ExampleRequest(body={"email": "new@example.com"}),
        "verify_code": ExampleRequest(body={"email": activity.email, "code": activity.code}),
        "update_account": ExampleRequest(body={"defaultRadiusMiles": 25}),
        "set_location": ExampleRequest(body={"postcode": "M1 1AE"}),
        "verify_receipt": ExampleRequest(body={"receipt": activity.receipt}),
        "get_deck": ExampleRequest(query={"search": activity.search_id}),
        "create_swipe": ExampleRequest(
            body={"id": activity.saved_flip_id, "direction": "left", **listing, **valuation}
        ),
        "undo_swipe": ExampleRequest(path=flip),
        "get_flip": ExampleRequest(path=listing),
        "contact_seller": ExampleRequest(
            path=listing, body={"offerGBP": 90, "collectAt": "2027-01-10T14:00:00Z", **valuation}
        ),
        "create_unlock": ExampleRequest(body={"id": str(uuid4()), **listing}),
        "get_saved_flip": ExampleRequest(path=flip),
        "update_saved_flip": ExampleRequest(path=flip, body=SALE_BODY | {"soldOn": "2027-01-09"}),
        "delete_saved_flip": ExampleRequest(path=flip),
        "create_search": ExampleRequest(body=SEARCH_BODY),
        "update_search": ExampleRequest(path=search, body=SEARCH_BODY),
        "delete_search": ExampleRequest(path=search),
        "create_check": ExampleRequest(body={"title": REFERENCE_TITLE, "askingGBP": 100}),
        "list_check_suggestions": ExampleRequest(query={"query": "iph"}),
        "get_check": ExampleRequest(path=check),
        "record_check_purchase": ExampleRequest(
            path=check, body={"paidGBP": 90, "boughtOn": "2027-01-09"}
        ),
    }
    return requests_by_operation_id.get(operation_id, ExampleRequest())


def list_query_parameter_names(operation_id):
    method, path = ROUTES_BY_OPERATION_ID[operation_id]
    parameters = OPENAPI_DOCUMENT["paths"][path][method.lower()].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def send_request(client, operation_id, request, headers):
    method, path = ROUTES_BY_OPERATION_ID[operation_id]
    path_values = {name: quote(str(value), safe="") for name, value in request.path.items()}
    return client.request(
        method,
        path.format_map(path_values),
        params=request.query,
        # The client's own encoder refuses NaN and unpaired surrogates.
        content=json.dumps(request.body) if request.body else None,
        headers={"Content-Type": "application/json", **headers},
    )
