"""Signed links that turn a user's alerts off and grant nothing else."""

from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlmodel import Session, col, update

from quidflip.searches.models import SavedSearch
from quidflip.settings import Settings

UNSUBSCRIBE_PATH = "/alerts/unsubscribe"


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    token = _create_signer(settings).sign(user_id.hex).decode()
    return f"{settings.public_url.rstrip('/')}{UNSUBSCRIBE_PATH}?token={token}"


def parse_unsubscribe_token(settings: Settings, token: str) -> UUID | None:
    """Return the user ID in token, or None when its signature is invalid."""
    try:
        return UUID(_create_signer(settings).unsign(token).decode())
    except BadSignature:
        return None


def disable_alerts(session: Session, user_id: UUID) -> None:
    searches = update(SavedSearch).where(col(SavedSearch.user_id) == user_id)
    session.exec(searches.values(alerts_enabled_at=None))


def _create_signer(settings: Settings) -> Signer:
    return Signer(settings.secret_key.get_secret_value(), salt="unsubscribe")
