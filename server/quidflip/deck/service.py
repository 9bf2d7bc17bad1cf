"""Answers a deck request with the filters that the user's tier allows."""

from dataclasses import replace
from datetime import datetime

from sqlmodel import Session

from quidflip.accounts.models import User
from quidflip.accounts.service import require_position
from quidflip.adapters import Adapters
from quidflip.deck.cursor import parse_cursor
from quidflip.deck.filters import BEST_NEARBY_MIN_PROFIT_GBP, BEST_NEARBY_NAME, DeckFilters
from quidflip.deck.free_tier import build_allowance, build_free_filters
from quidflip.deck.pages import load_free_page, load_subscriber_page
from quidflip.deck.schemas import DeckRequest, DeckResponse, EffectiveFilters
from quidflip.entitlements.service import is_subscriber, require_subscription
from quidflip.refresh.service import request_refresh
from quidflip.searches.service import run_search


def load_deck(
    session: Session, adapters: Adapters, user: User, request: DeckRequest, now: datetime
) -> DeckResponse:
    filters = _resolve_filters(session, user, request, now)
    # Before the page is read: a refresh that ends in between must not look finished and empty.
    is_refreshing = request_refresh(
        session, adapters, *filters.position, filters.radius_miles, filters.query, now
    )
    if adapters.listing_source is not None:
        # Neighbours share the refresh's row, and would wait for its lock while this page is read.
        session.commit()
    if is_subscriber(user.entitlement, now):
        cursor = parse_cursor(request.cursor) if request.cursor else None
        page = load_subscriber_page(session, filters, now, cursor)
    else:
        page = load_free_page(session, user, now)
    return DeckResponse(
        cards=page.cards,
        next_cursor=page.next_cursor,
        filters=EffectiveFilters(
            search_id=request.search,
            name=filters.query or BEST_NEARBY_NAME,
            radius_miles=filters.radius_miles,
            sort=filters.sort,
            min_profit_gbp=filters.min_profit_gbp,
        ),
        allowance=build_allowance(user.entitlement, now),
        has_next_flip=page.has_next_flip,
        is_refreshing=is_refreshing,
    )


def _resolve_filters(
    session: Session, user: User, request: DeckRequest, now: datetime
) -> DeckFilters:
    if request.search is not None:
        require_subscription(user.entitlement, now)
        search = run_search(session, user.id, request.search, now)
        search_filters = DeckFilters(
            user.id,
            require_position(user),
            search.radius_miles,
            search.min_profit_gbp,
            search.sort,
            search.query,
        )
        return _apply_overrides(search_filters, request)
    if not is_subscriber(user.entitlement, now):
        return build_free_filters(user)
    default_filters = DeckFilters(user.id, require_position(user), user.default_radius_miles)
    filters = _apply_overrides(default_filters, request)
    return replace(filters, min_profit_gbp=max(filters.min_profit_gbp, BEST_NEARBY_MIN_PROFIT_GBP))


def _apply_overrides(filters: DeckFilters, request: DeckRequest) -> DeckFilters:
    if request.radius is not None:
        filters = replace(filters, radius_miles=None if request.radius == "uk" else request.radius)
    if request.min_profit is not None:
        filters = replace(filters, min_profit_gbp=request.min_profit)
    return replace(filters, sort=request.sort or filters.sort)
