"""The development stack's options, and the server settings that follow from them."""

from pathlib import Path

from pydantic import PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from dev.fakes.application import build_provider_urls
from landfall.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
APPLICATION_ID = "app.landfall.mobile"
# Every preview and test client connects from one address.
RAISED_RATE_LIMIT = 1_000_000


class StackOptions(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True)

    database_url: str = "postgresql://127.0.0.1/landfall_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    dev_host: str = "127.0.0.1"
    api_port: PositiveInt = 8000
    providers_port: PositiveInt = 8001

    @property
    def api_url(self) -> str:
        return f"http://{self.dev_host}:{self.api_port}"

    @property
    def providers_url(self) -> str:
        return f"http://{self.dev_host}:{self.providers_port}"

    @property
    def data_directory(self) -> Path:
        return SERVER_DIRECTORY / ".data" / str(make_url(self.database_url).database)


def build_settings(options: StackOptions, smtp_port: int) -> Settings:
    secret_names = (
        "session_secret",
        "encryption_secret",
        "lookup_secret",
        "metrics_token",
        "sms_api_key",
        "payment_api_key",
        "payment_webhook_secret",
        "supplier_api_key",
        "supplier_webhook_secret",
        "push_api_key",
    )
    rate_limit_names = (
        "sign_in_codes_per_phone_per_day",
        "sign_in_codes_per_address_per_hour",
        "sign_in_codes_per_calling_code_per_day",
        "checkouts_per_user_per_hour",
        "support_requests_per_address_per_hour",
        "admin_sign_ins_per_address_per_hour",
        "requests_per_address_per_minute",
    )
    values = {
        **{name: f"insecure-development-{name}" for name in secret_names},
        **dict.fromkeys(rate_limit_names, RAISED_RATE_LIMIT),
        **build_provider_urls(options.providers_url),
        "database_url": options.database_url,
        "database_pool_size": 4,
        "redis_url": options.redis_url,
        "public_base_url": options.api_url,
        "upload_directory": options.data_directory / "uploads",
        "log_level": "WARNING",
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_port,
        "smtp_start_tls": False,
        "mail_sender": "app@landfall.example",
        "ios_bundle_id": APPLICATION_ID,
        "apple_team_id": "ABCDE12345",
        "android_package_name": APPLICATION_ID,
        "android_certificate_fingerprints": [":".join(["00"] * 32)],
        "app_store_url": "https://apps.apple.com/app/id0000000000",
        "play_store_url": f"https://play.google.com/store/apps/details?id={APPLICATION_ID}",
        "seller_name": "Landfall GmbH",
        "seller_address": "Beispielstraße 1, 10115 Berlin, Germany",
        "seller_vat_id": "DE000000000",
        "support_email": "support@landfall.example",
        "support_messaging_url": "https://chat.landfall.example/support",
        "terms_url": "https://landfall.example/terms",
        "privacy_url": "https://landfall.example/privacy",
    }
    return Settings.model_validate(values)
