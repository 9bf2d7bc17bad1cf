"""Settings read from environment variables."""

from email.utils import parseaddr
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def _normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def _validate_sender(sender: str) -> str:
    if "@" not in parseaddr(sender)[1]:
        raise ValueError(f"must hold one email address, got {sender!r}")
    return sender


class DatabaseSettings(BaseSettings):
    """What the data commands need."""

    # An empty SECRET_KEY must count as missing, and an error must not print the other secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """What the API server and the worker need."""

    secret_key: SecretStr
    public_url: Annotated[str, AfterValidator(_normalize_base_url)] = "http://localhost:8000"
    trusted_proxies: str = "127.0.0.1,::1"

    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_sender: Annotated[str, AfterValidator(_validate_sender)]
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    # Mobile networks put many users behind one address, so the address limits are high.
    max_body_bytes: PositiveInt = 128 * 1024
    requests_per_address_per_minute: PositiveInt = 30_000
    sign_in_requests_per_address_per_hour: PositiveInt = 1_000
    sign_in_codes_per_email_per_hour: PositiveInt = 5
    checks_per_user_per_hour: PositiveInt = 1_000
    exports_per_user_per_hour: PositiveInt = 10
