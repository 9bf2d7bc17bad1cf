from fastapi import APIRouter

from quidflip.auth.dependencies import CurrentUser
from quidflip.dependencies import AppAdapters, DatabaseSession, RequestTime
from quidflip.entitlements.errors import PurchasesUnavailableError
from quidflip.entitlements.purchases import apply_purchase
from quidflip.entitlements.schemas import (
    EntitlementResponse,
    VerifyReceiptRequest,
    build_entitlement_response,
)

router = APIRouter(tags=["entitlements"])


@router.post("/entitlements/verify")
def verify_receipt(
    body: VerifyReceiptRequest,
    user: CurrentUser,
    session: DatabaseSession,
    adapters: AppAdapters,
    now: RequestTime,
) -> EntitlementResponse:
    """Apply a purchased or restored receipt. A repeat changes nothing.

    Errors: `invalid_receipt` (400), `purchases_unavailable` (403), `transaction_conflict` (409).
    """
    if adapters.receipt_verifier is None:
        raise PurchasesUnavailableError("this server has no receipt verifier")
    purchase = adapters.receipt_verifier.verify_receipt(body.receipt)
    return build_entitlement_response(apply_purchase(session, user.id, purchase), now)
