"""Encryption, keyed hashes and signed tokens, with a key per purpose from `encryption_secret`."""

import hmac
import os
from datetime import timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from landfall.models import now_utc
from landfall.settings import Settings

JWT_ALGORITHM = "HS256"
KEY_SIZE_BYTES = 32
NONCE_SIZE_BYTES = 12


@cache
def _expand_secret(secret: str, purpose: str) -> bytes:
    return HKDF(SHA256(), KEY_SIZE_BYTES, salt=None, info=purpose.encode()).derive(secret.encode())


def derive_key(settings: Settings, purpose: str) -> bytes:
    return _expand_secret(settings.encryption_secret.get_secret_value(), purpose)


def encrypt_text(settings: Settings, text: str) -> bytes:
    """Return a random nonce followed by the AES-256-GCM ciphertext of `text`."""
    nonce = os.urandom(NONCE_SIZE_BYTES)
    return nonce + AESGCM(derive_key(settings, "encryption")).encrypt(nonce, text.encode(), None)


def decrypt_text(settings: Settings, encrypted: bytes) -> str:
    nonce, ciphertext = encrypted[:NONCE_SIZE_BYTES], encrypted[NONCE_SIZE_BYTES:]
    return AESGCM(derive_key(settings, "encryption")).decrypt(nonce, ciphertext, None).decode()


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return the hexadecimal HMAC-SHA256 of `value`, for lookups without storing the value."""
    return hmac.digest(derive_key(settings, f"hash:{purpose}"), value.encode(), "sha256").hex()


@cache
def load_jwt_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, JWT_ALGORITHM)


def sign_claims(
    settings: Settings, purpose: str, claims: dict[str, str], lifetime: timedelta
) -> str:
    key = load_jwt_key(derive_key(settings, purpose).hex())
    return jwt.encode({**claims, "exp": now_utc() + lifetime}, key, JWT_ALGORITHM)


def verify_claims(settings: Settings, purpose: str, token: str) -> dict[str, str] | None:
    """Return the claims, or None if `token` has expired or was not signed for `purpose`."""
    try:
        return jwt.decode(token, load_jwt_key(derive_key(settings, purpose).hex()), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
