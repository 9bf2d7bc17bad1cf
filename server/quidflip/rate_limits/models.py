from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class RateLimitEvent(SQLModel, table=True):
    """One use of a limit. subject is a user's ID or the HMAC of an email or client address."""

    __tablename__ = "rate_limit_event"
    __table_args__ = (Index("ix_rate_limit_event_subject", "subject", "limit_name", "expires_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    subject: str
    limit_name: str
    expires_at: datetime
