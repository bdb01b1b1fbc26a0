"""Signed, expiring links to receipts. A link opens one receipt and holds no session token."""

from datetime import timedelta
from uuid import UUID

from landfall.encryption import sign_claims, verify_claims
from landfall.settings import Settings

RECEIPT_LINK_LIFETIME = timedelta(days=1)
SIGNING_PURPOSE = "receipt_link"


def format_receipt_number(receipt_number: int) -> str:
    return f"LF-{receipt_number:07d}"


def create_receipt_url(settings: Settings, order_id: UUID) -> str:
    token = sign_claims(settings, SIGNING_PURPOSE, {"sub": str(order_id)}, RECEIPT_LINK_LIFETIME)
    return f"{settings.public_base_url}/receipts/{token}"


def read_receipt_token(settings: Settings, token: str) -> UUID | None:
    """Return the order id, or None if `token` is invalid or has expired."""
    claims = verify_claims(settings, SIGNING_PURPOSE, token)
    return UUID(claims["sub"]) if claims else None
