"""Applies each verified purchase to an entitlement once."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from quidflip.entitlements.errors import TransactionConflictError
from quidflip.entitlements.models import Entitlement, Plan, StoreTransaction
from quidflip.entitlements.receipts import ProductId, VerifiedPurchase
from quidflip.entitlements.service import extend_subscription, lock_entitlement

PLANS_BY_PRODUCT_ID = {ProductId.PLUS_MONTHLY: Plan.MONTHLY, ProductId.PLUS_YEARLY: Plan.YEARLY}


def apply_purchase(session: Session, user_id: UUID, purchase: VerifiedPurchase) -> Entitlement:
    entitlement = lock_entitlement(session, user_id)
    if _insert_transaction(session, user_id, purchase.transaction_id):
        _grant_one_time_benefits(entitlement, purchase)
        _grant_paid_time(entitlement, purchase)
        return entitlement

    transaction = session.get_one(StoreTransaction, purchase.transaction_id, with_for_update=True)
    if transaction.user_id is None:
        # A deleted account has already received this purchase's credit or trial.
        transaction.user_id = user_id
        _grant_paid_time(entitlement, purchase)
    elif transaction.user_id != user_id:
        raise TransactionConflictError(f"transaction {transaction.id!r} belongs to another account")
    return entitlement


def _insert_transaction(session: Session, user_id: UUID, transaction_id: str) -> bool:
    """Return whether transaction_id is new."""
    statement = (
        insert(StoreTransaction)
        .values(id=transaction_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(col(StoreTransaction.id))
    )
    return session.scalar(statement) is not None


def _grant_one_time_benefits(entitlement: Entitlement, purchase: VerifiedPurchase) -> None:
    if purchase.product_id == ProductId.SINGLE_FLIP:
        entitlement.unlock_credits += 1
    if purchase.trial_ends_at is not None and not entitlement.has_used_trial:
        entitlement.trial_ends_at = purchase.trial_ends_at


def _grant_paid_time(entitlement: Entitlement, purchase: VerifiedPurchase) -> None:
    if purchase.expires_at is not None:
        plan = PLANS_BY_PRODUCT_ID[purchase.product_id]
        extend_subscription(entitlement, plan, purchase.expires_at)
    if purchase.trial_ends_at is not None:
        entitlement.has_used_trial = True
