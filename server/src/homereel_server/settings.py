"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Literal, Self

from platformdirs import user_data_path
from pydantic import AliasChoices, AnyHttpUrl, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="HOMEREEL_", env_ignore_empty=True, hide_input_in_errors=True
    )

    data_dir: Path = user_data_path("homereel-server", appauthor=False)
    database_url: SecretStr | None = Field(
        default=None, validation_alias=AliasChoices("database_url")
    )
    public_url: AnyHttpUrl | None = None
    cors_origin_regex: str | None = None
    token_lifetime_sec: int = Field(default=900, gt=0)

    owner_email: str | None = None
    mail_from: str | None = None
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        if (self.smtp_host is None) != (self.owner_email is None):
            raise ValueError("HOMEREEL_SMTP_HOST and HOMEREEL_OWNER_EMAIL must be set together")
        return self

    @property
    def is_mail_configured(self) -> bool:
        return self.smtp_host is not None
