from http import HTTPStatus

from fastapi import APIRouter

from quidflip.accounts.deletion import delete_user
from quidflip.accounts.schemas import (
    AccountResponse,
    CoordinatesRequest,
    PostcodeRequest,
    UpdateAccountRequest,
    build_account_response,
)
from quidflip.accounts.service import set_device_location, set_postcode_location
from quidflip.auth.dependencies import CurrentUser
from quidflip.dependencies import AppSettings, DatabaseSession, RequestTime
from quidflip.entitlements.service import lock_entitlement
from quidflip.geography.distance import Position

router = APIRouter(prefix="/account", tags=["accounts"])


@router.get("")
async def get_account(user: CurrentUser, now: RequestTime) -> AccountResponse:
    return build_account_response(user, now)


@router.patch("")
def update_account(
    body: UpdateAccountRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> AccountResponse:
    lock_entitlement(session, user.id)
    user.default_radius_miles = body.default_radius_miles
    return build_account_response(user, now)


@router.put("/location")
def set_location(
    body: PostcodeRequest | CoordinatesRequest,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
) -> AccountResponse:
    """Errors (422): `outside_uk`, `invalid_postcode`, `unknown_postcode`."""
    lock_entitlement(session, user.id)
    if isinstance(body, PostcodeRequest):
        set_postcode_location(user, body.postcode)
    else:
        set_device_location(user, Position(body.lat, body.lng))
    return build_account_response(user, now)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> None:
    delete_user(session, user, settings.secret_key, now)
