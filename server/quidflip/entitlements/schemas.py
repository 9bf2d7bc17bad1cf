from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from quidflip.entitlements.allowance import DAILY_FREE_LIMIT, get_next_reset_time, get_viewed_count
from quidflip.entitlements.models import Entitlement, Plan
from quidflip.entitlements.service import is_subscriber
from quidflip.schemas import Schema, TextInput

MAX_RECEIPT_LENGTH = 100_000


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"


class VerifyReceiptRequest(Schema):
    receipt: Annotated[TextInput, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class EntitlementResponse(Schema):
    tier: Tier
    plan: Plan = Field(description="`none` on the free tier, also after expiry.")
    trial_ends_at: datetime | None
    expires_at: datetime | None = Field(description="In the past after expiry.")
    trial_available: bool
    unlock_credits: int
    daily_free_viewed: int
    daily_free_limit: int
    daily_reset_at: datetime


def build_entitlement_response(entitlement: Entitlement, now: datetime) -> EntitlementResponse:
    has_subscription = is_subscriber(entitlement, now)
    return EntitlementResponse(
        tier=Tier.PLUS if has_subscription else Tier.FREE,
        plan=entitlement.plan if has_subscription else Plan.NONE,
        trial_ends_at=entitlement.trial_ends_at,
        expires_at=entitlement.expires_at,
        trial_available=not entitlement.has_used_trial,
        unlock_credits=entitlement.unlock_credits,
        daily_free_viewed=get_viewed_count(entitlement, now),
        daily_free_limit=DAILY_FREE_LIMIT,
        daily_reset_at=get_next_reset_time(now),
    )
