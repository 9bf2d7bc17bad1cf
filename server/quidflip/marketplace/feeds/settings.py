from pydantic import HttpUrl, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class FeedSettings(BaseSettings):
    """The feeds' addresses. Without an address, that kind of record comes from imported files."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    listing_feed_url: HttpUrl | None = None
    listing_feed_token: SecretStr | None = None
    sold_feed_url: HttpUrl | None = None
    sold_feed_token: SecretStr | None = None
    feed_timeout_seconds: PositiveFloat = 5
