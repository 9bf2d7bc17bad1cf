from typing import Annotated

from fastapi import APIRouter, Query

from quidflip.auth.dependencies import CurrentUser
from quidflip.deck.schemas import DeckRequest, DeckResponse
from quidflip.deck.service import load_deck
from quidflip.dependencies import AppAdapters, DatabaseSession, RequestTime

router = APIRouter(tags=["deck"])


@router.get("/deck")
def get_deck(
    request: Annotated[DeckRequest, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    adapters: AppAdapters,
    now: RequestTime,
) -> DeckResponse:
    """Return the best unswiped cards. A free user gets the day's remaining cards in one page."""
    return load_deck(session, adapters, user, request, now)
