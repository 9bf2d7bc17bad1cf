"""Signed links that turn a user's alerts off and grant nothing else."""

from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, update

from quidflip.alerts.models import AlertBaseUrl
from quidflip.searches.models import SavedSearch
from quidflip.settings import Settings

UNSUBSCRIBE_PATH = "/alerts/unsubscribe"


def store_base_url(session: Session, user_id: UUID, url: str) -> None:
    """Store url for user_id alone, because it comes from a header that the client controls."""
    statement = insert(AlertBaseUrl).values(user_id=user_id, url=url)
    session.exec(statement.on_conflict_do_update(index_elements=["user_id"], set_={"url": url}))


def build_unsubscribe_url(session: Session, settings: Settings, user_id: UUID) -> str:
    base_url = settings.public_url
    is_configured = "public_url" in settings.model_fields_set
    if not is_configured and (stored := session.get(AlertBaseUrl, user_id)):
        base_url = stored.url
    token = _create_signer(settings).sign(user_id.hex).decode()
    return f"{base_url.rstrip('/')}{UNSUBSCRIBE_PATH}?token={token}"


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
