"""Claim tokens: looked up by hash, and stored encrypted so that the link can be shared again."""

import secrets
from datetime import timedelta

from landfall.companions.models import Companion
from landfall.encryption import compute_keyed_hash, decrypt_text, encrypt_text
from landfall.models import now_utc
from landfall.settings import Settings
from landfall.text_input import normalize_characters

CLAIM_LIFETIME = timedelta(days=30)
TOKEN_SIZE_BYTES = 16


def hash_claim_token(settings: Settings, token: str) -> str:
    """Ignore the punctuation and direction marks that a messenger includes in a link."""
    bare_token = "".join(filter(str.isalnum, normalize_characters(token))).lower()
    return compute_keyed_hash(settings.lookup_secret, "claim-token", bare_token)


def rotate_claim_token(settings: Settings, companion: Companion) -> None:
    # Hexadecimal, because messengers drop a trailing "-" or "_" from a link.
    token = secrets.token_hex(TOKEN_SIZE_BYTES)
    companion.claim_token_hash = hash_claim_token(settings, token)
    companion.encrypted_claim_token = encrypt_text(settings, token)


def extend_claim(companion: Companion) -> None:
    companion.claim_expires_at = now_utc() + CLAIM_LIFETIME


def build_claim_url(settings: Settings, encrypted_claim_token: bytes) -> str:
    return f"{settings.public_base_url}/claim/{decrypt_text(settings, encrypted_claim_token)}"
