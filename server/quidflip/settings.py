"""Settings read from environment variables."""

from typing import Literal

from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What the data commands need."""

    # An empty SECRET_KEY must count as missing, and an error must not print the other secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """What the API server and the worker need."""

    secret_key: SecretStr
    public_url: str = "http://localhost:8000"
    trusted_proxies: str = "127.0.0.1,::1"

    smtp_host: str
    smtp_port: int
    smtp_sender: str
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
