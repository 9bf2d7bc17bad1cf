from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from quidflip.alerts.unsubscribe import store_base_url
from quidflip.auth.dependencies import CurrentUser
from quidflip.dependencies import DatabaseSession, RequestTime
from quidflip.entitlements.dependencies import CurrentSubscriber
from quidflip.searches import service, summaries
from quidflip.searches.schemas import SearchListResponse, SearchRequest, SearchResponse

router = APIRouter(prefix="/searches", tags=["searches"])

SearchId = Annotated[UUID, Path(alias="searchId")]


@router.get("")
def list_searches(
    user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> SearchListResponse:
    """List the user's searches, oldest first. Without a subscription they have no figures."""
    return SearchListResponse(items=summaries.list_searches(session, user, now))


@router.post("", status_code=HTTPStatus.CREATED)
def create_search(
    request: SearchRequest,
    http_request: Request,
    user: CurrentSubscriber,
    session: DatabaseSession,
    now: RequestTime,
) -> SearchResponse:
    search = service.create_search(session, user.id, request, now)
    store_base_url(session, user.id, str(http_request.base_url))
    return summaries.describe_search(session, user, search.id, now)


@router.put("/{searchId}")
def update_search(
    search_id: SearchId,
    request: SearchRequest,
    http_request: Request,
    user: CurrentSubscriber,
    session: DatabaseSession,
    now: RequestTime,
) -> SearchResponse:
    service.update_search(session, user.id, search_id, request, now)
    store_base_url(session, user.id, str(http_request.base_url))
    return summaries.describe_search(session, user, search_id, now)


@router.delete("/{searchId}", status_code=HTTPStatus.NO_CONTENT)
def delete_search(search_id: SearchId, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_search(session, user.id, search_id)
