from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel


class Alert(SQLModel, table=True):
    """A listing that waits to be emailed to a user or, once sent_at is set, has been."""

    __table_args__ = (
        UniqueConstraint("user_id", "repost_key"),
        Index("ix_alert_user_id_sent_at", "user_id", "sent_at"),
        Index("ix_alert_pending", "user_id", postgresql_where=text("sent_at IS NULL")),
    )

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    listing_id: str = Field(
        foreign_key="listing.id", ondelete="CASCADE", primary_key=True, index=True
    )
    repost_key: UUID
    failed_at: datetime | None = None
    sent_at: datetime | None = None


class AlertBaseUrl(SQLModel, table=True):
    """The address at which a user's app reached the API, for links when PUBLIC_URL is not set."""

    __tablename__ = "alert_base_url"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    url: str


class AlertCheckpoint(SQLModel, table=True):
    """A single row: deck changes up to checked_at have been matched against the searches."""

    __tablename__ = "alert_checkpoint"

    id: bool = Field(default=True, primary_key=True)
    checked_at: datetime
