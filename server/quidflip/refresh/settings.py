from datetime import timedelta

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_INTERVAL_SECONDS = 5
MAX_INTERVAL_SECONDS = 6 * 60 * 60


class RefreshSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    refresh_interval_seconds: int = Field(
        default=900, ge=MIN_INTERVAL_SECONDS, le=MAX_INTERVAL_SECONDS
    )
    alert_poll_interval_seconds: int = Field(
        default=60, ge=MIN_INTERVAL_SECONDS, le=MAX_INTERVAL_SECONDS
    )

    @property
    def refresh_interval(self) -> timedelta:
        return timedelta(seconds=self.refresh_interval_seconds)

    @property
    def alert_poll_interval(self) -> timedelta:
        return min(timedelta(seconds=self.alert_poll_interval_seconds), self.refresh_interval)
