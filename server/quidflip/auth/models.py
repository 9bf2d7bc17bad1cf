from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    """An email's one live code. Both are stored as HMACs."""

    __tablename__ = "sign_in_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    sent_at: datetime
    expires_at: datetime
    attempt_count: int = 0


class AuthSession(SQLModel, table=True):
    __tablename__ = "auth_session"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    expires_at: datetime
