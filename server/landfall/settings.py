"""Configuration from environment variables, which have the fields' names in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} characters, "
            f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct"
        )
    return secret


def normalize_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


StrongSecret = Annotated[SecretStr, AfterValidator(reject_weak_secret)]
Url = Annotated[str, AfterValidator(normalize_url)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)]
    database_pool_size: PositiveInt = 10
    redis_url: Annotated[str, Field(pattern=r"^rediss?://", repr=False)]
    public_base_url: Url
    upload_directory: Path
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    session_secret: StrongSecret
    encryption_secret: StrongSecret
    fallback_encryption_secret: StrongSecret | None = None
    lookup_secret: StrongSecret
    metrics_token: StrongSecret

    sms_url: Url
    sms_api_key: SecretStr
    payment_url: Url
    payment_api_key: SecretStr
    payment_webhook_secret: StrongSecret
    payment_minimum_cents: NonNegativeInt = 50
    supplier_url: Url
    supplier_api_key: SecretStr
    supplier_webhook_secret: StrongSecret
    push_url: Url
    push_api_key: SecretStr

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_start_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr

    app_scheme: str = "landfall"
    ios_bundle_id: str
    apple_team_id: str
    android_package_name: str
    android_certificate_fingerprints: list[str]
    app_store_url: Url
    play_store_url: Url

    seller_name: str
    seller_address: str
    seller_vat_id: str
    support_email: EmailStr
    support_messaging_url: Url
    terms_url: Url
    privacy_url: Url

    sign_in_codes_per_phone_per_day: PositiveInt = 10
    sign_in_codes_per_address_per_hour: PositiveInt = 200
    sign_in_codes_per_calling_code_per_day: PositiveInt = 5000
    checkouts_per_user_per_hour: PositiveInt = 60
    support_requests_per_address_per_hour: PositiveInt = 20
    admin_sign_ins_per_address_per_hour: PositiveInt = 60
    requests_per_address_per_minute: PositiveInt = 3000
    live_connections_per_user: PositiveInt = 10
    live_connections_per_process: PositiveInt = 5000


def load_settings() -> Settings:
    """Read the environment, or exit with the name of every missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *problems])) from None
