"""Settings read from environment variables."""

from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """What the data commands need."""

    database_url: str


class Settings(DatabaseSettings):
    """What the API server and the worker need."""

    secret_key: SecretStr
    public_url: str = "http://localhost:8000"

    smtp_host: str
    smtp_port: int
    smtp_sender: str
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
