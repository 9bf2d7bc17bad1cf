from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel


class Plan(StrEnum):
    NONE = "none"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Entitlement(SQLModel, table=True):
    """What a user has paid for and used. The tier is derived from the dates."""

    __table_args__ = (CheckConstraint("unlock_credits >= 0", name="ck_entitlement_credits"),)

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    plan: Plan = Plan.NONE
    trial_ends_at: datetime | None = None
    expires_at: datetime | None = None
    has_used_trial: bool = False
    unlock_credits: int = 0
    # The count applies until daily_reset_at. Read it through allowance.py.
    daily_free_viewed: int = 0
    daily_reset_at: datetime


class StoreTransaction(SQLModel, table=True):
    """An applied purchase. Its ID outlives the account so that it is never granted twice."""

    __tablename__ = "store_transaction"

    id: str = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="app_user.id", ondelete="SET NULL", index=True)
