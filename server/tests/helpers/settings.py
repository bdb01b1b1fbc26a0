import os

from landfall.settings import Settings

SETTING_VALUES = {
    "redis_url": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
    "public_base_url": "https://landfall.example",
    "session_secret": "test-session-secret-0123456789abcdef",
    "encryption_secret": "test-encryption-secret-0123456789abcdef",
    "lookup_secret": "test-lookup-secret-0123456789abcdef",
    "metrics_token": "test-metrics-token-0123456789abcdef",
    "sms_url": "http://providers.test/sms",
    "sms_api_key": "test-sms-key",
    "payment_url": "http://providers.test/payment",
    "payment_api_key": "test-payment-key",
    "payment_webhook_secret": "test-payment-webhook-secret-0123456789",
    "supplier_url": "http://providers.test/supplier",
    "supplier_api_key": "test-supplier-key",
    "supplier_webhook_secret": "test-supplier-webhook-secret-0123456789",
    "push_url": "http://providers.test/push",
    "push_api_key": "test-push-key",
    "smtp_host": "127.0.0.1",
    "smtp_start_tls": False,
    "mail_sender": "app@landfall.example",
    "ios_bundle_id": "example.landfall.app",
    "apple_team_id": "ABCDE12345",
    "android_package_name": "example.landfall.app",
    "android_certificate_fingerprints": ["AA:BB:CC"],
    "app_store_url": "https://apps.apple.com/app/id0000000000",
    "play_store_url": "https://play.google.com/store/apps/details?id=example.landfall.app",
    "seller_name": "Landfall GmbH",
    "seller_address": "Beispielstraße 1, 10115 Berlin, Germany",
    "seller_vat_id": "DE000000000",
    "support_email": "support@landfall.example",
    "support_messaging_url": "https://chat.landfall.example/support",
    "terms_url": "https://landfall.example/terms",
    "privacy_url": "https://landfall.example/privacy",
}


def create_settings(**overrides):
    return Settings(**{**SETTING_VALUES, **overrides})
