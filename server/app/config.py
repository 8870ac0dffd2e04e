from pathlib import Path
from typing import Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the environment that migrations and data imports need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: PositiveInt = 5


class Settings(DatabaseSettings):
    signing_secret: SecretStr = Field(min_length=32)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "ridgetine"

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_worker_count: PositiveInt = 1
    cors_origins: list[str] = []
    plan_directory: Path = Path("data/plans")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Ridgetine <ridgetine@localhost>"

    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    sos_email_delay_s: int = Field(default=30, ge=0)

    # Requests per rate limit window. A whole camp shares one IP address.
    rate_limit_window_s: PositiveInt = 600
    auth_limit_per_ip: PositiveInt = 300
    login_limit_per_email: PositiveInt = 10
    mail_limit_per_email: PositiveInt = 5
    join_limit_per_ip: PositiveInt = 150
    join_limit_per_user: PositiveInt = 15
    write_limit_per_user: PositiveInt = 300
    channel_limit_per_user: PositiveInt = 1500
    lookup_limit_per_ip: PositiveInt = 6000
