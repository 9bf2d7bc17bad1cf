from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from quidflip.auth.dependencies import CurrentUser
from quidflip.dependencies import (
    AppAdapters,
    DatabaseSession,
    RequestTime,
    create_concurrency_limit,
)
from quidflip.flips.contact import record_contact
from quidflip.flips.detail import open_card
from quidflip.flips.models import FlipStatus
from quidflip.flips.records import delete_flip, update_flip
from quidflip.flips.saved_flips import (
    SAVED_FLIP_CURSOR_PATTERN,
    load_saved_flip,
    load_saved_flip_page,
)
from quidflip.flips.schemas import (
    CardDetail,
    ContactRequest,
    ListingId,
    SavedFlipPage,
    SavedFlipResponse,
    SwipeRequest,
    SwipeResponse,
    UnlockRequest,
    UnlockResponse,
    UpdateSavedFlipRequest,
)
from quidflip.flips.swipes import record_swipe, reverse_swipe
from quidflip.flips.unlocks import unlock_card

router = APIRouter(tags=["flips"])

# The routes use the path converter because a source's listing ID may contain a slash.
ListingIdPath = Annotated[ListingId, Path(alias="listingId")]
IdPath = Annotated[UUID, Path(alias="id")]


@router.post("/swipes")
def create_swipe(
    request: SwipeRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> SwipeResponse:
    """Save (right) or skip (left) a listing. A save snapshots the valuation that the user saw."""
    return record_swipe(session, user, request, now)


@router.delete("/swipes/{id}", status_code=HTTPStatus.NO_CONTENT)
def undo_swipe(swipe_id: IdPath, user: CurrentUser, session: DatabaseSession) -> None:
    """Reverse a swipe, also one that has not arrived yet. A repeat has no effect."""
    reverse_swipe(session, user.id, swipe_id)


@router.get("/flips/{listingId:path}")
def get_flip(
    listing_id: ListingIdPath, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> CardDetail:
    """Open a card with its evidence. The first opening counts against the free allowance."""
    return open_card(session, user, listing_id, now)


@router.post("/flips/{listingId:path}/contact")
def contact_seller(
    listing_id: ListingIdPath,
    request: ContactRequest,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
) -> SavedFlipResponse:
    """Save the flip with the offer and collection time. A bought or sold flip keeps its status."""
    return record_contact(session, user, listing_id, request, now)


@router.post("/unlocks", dependencies=[create_concurrency_limit()])
def create_unlock(
    request: UnlockRequest,
    user: CurrentUser,
    session: DatabaseSession,
    adapters: AppAdapters,
    now: RequestTime,
) -> UnlockResponse:
    """Open a card unlocked. A credit is spent only when the card was locked."""
    return unlock_card(session, adapters.listing_source, user, request, now)


@router.get("/saved-flips")
def list_saved_flips(
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
    status: FlipStatus | None = None,
    cursor: Annotated[str | None, Query(pattern=SAVED_FLIP_CURSOR_PATTERN)] = None,
) -> SavedFlipPage:
    """List saved flips, newest first, without their evidence."""
    return load_saved_flip_page(session, user, status, cursor, now)


@router.get("/saved-flips/{id}")
def get_saved_flip(
    flip_id: IdPath, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> SavedFlipResponse:
    return load_saved_flip(session, user, flip_id, now)


@router.patch("/saved-flips/{id}")
def update_saved_flip(
    flip_id: IdPath,
    request: UpdateSavedFlipRequest,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
) -> SavedFlipResponse:
    return update_flip(session, user, flip_id, request, now)


@router.delete("/saved-flips/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_saved_flip(flip_id: IdPath, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete a saved flip and keep its swipe. A repeat has no effect."""
    delete_flip(session, user.id, flip_id)
