"""Signed, expiring links to receipts. A link opens one receipt and holds no session token."""

from datetime import timedelta
from uuid import UUID

import jwt

from landfall.encryption import derive_key
from landfall.models import now_utc
from landfall.settings import Settings

RECEIPT_LINK_LIFETIME = timedelta(days=1)
ALGORITHM = "HS256"


def format_receipt_number(receipt_number: int) -> str:
    return f"LF-{receipt_number:07d}"


def load_receipt_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, "receipt_link").hex(), ALGORITHM)


def create_receipt_url(settings: Settings, order_id: UUID) -> str:
    claims = {"sub": str(order_id), "exp": now_utc() + RECEIPT_LINK_LIFETIME}
    token = jwt.encode(claims, load_receipt_key(settings), ALGORITHM)
    return f"{settings.public_base_url}/receipts/{token}"


def read_receipt_token(settings: Settings, token: str) -> UUID | None:
    """Return the order id, or None if `token` is invalid or has expired."""
    try:
        claims = jwt.decode(token, load_receipt_key(settings), [ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sub"])
