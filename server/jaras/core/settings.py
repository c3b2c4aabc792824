"""Server settings, read from environment variables."""

import sys
from decimal import Decimal
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from uvicorn.config import STARTUP_FAILURE

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    marketplace_api_key: SecretStr = Field(min_length=32)
    media_directory: Path
    commission_percent: Decimal = Field(default=Decimal(10), ge=0, le=100)
    chromium_path: str = "chromium"
    chromium_sandbox_enabled: bool = True
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str = "Jaras <no-reply@localhost>"
    push_gateway_url: HttpUrl | None = None
    push_ios_topic: str = "app.jaras.merchant"
    database_pool_size: int = Field(default=16, ge=2, le=200)
    database_timeout_seconds: float = Field(default=30, gt=0, le=3600)
    scheduler_enabled: bool = True


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line naming each bad setting."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        print(f"Invalid settings. {'; '.join(problems)}", file=sys.stderr)
        # After any other exit code, uvicorn's supervisor restarts the worker indefinitely.
        raise SystemExit(STARTUP_FAILURE) from None
