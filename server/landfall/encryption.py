"""Encryption, keyed hashes and signed tokens, each with a key derived for its purpose."""

import hmac
import os
from datetime import timedelta
from functools import cache

import jwt
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from landfall.models import now_utc
from landfall.settings import Settings

JWT_ALGORITHM = "HS256"
KEY_SIZE_BYTES = 32
NONCE_SIZE_BYTES = 12


@cache
def derive_key(secret: SecretStr, purpose: str) -> bytes:
    derivation = HKDF(SHA256(), KEY_SIZE_BYTES, salt=None, info=purpose.encode())
    return derivation.derive(secret.get_secret_value().encode())


def encrypt_text(settings: Settings, text: str) -> bytes:
    """Return a random nonce followed by the AES-256-GCM ciphertext of `text`."""
    nonce = os.urandom(NONCE_SIZE_BYTES)
    cipher = AESGCM(derive_key(settings.encryption_secret, "encryption"))
    return nonce + cipher.encrypt(nonce, text.encode(), None)


def decrypt_with_secret(secret: SecretStr, encrypted: bytes) -> str:
    """Raise `InvalidTag` if `encrypted` belongs to another secret."""
    nonce, ciphertext = encrypted[:NONCE_SIZE_BYTES], encrypted[NONCE_SIZE_BYTES:]
    return AESGCM(derive_key(secret, "encryption")).decrypt(nonce, ciphertext, None).decode()


def decrypt_text(settings: Settings, encrypted: bytes) -> str:
    try:
        return decrypt_with_secret(settings.encryption_secret, encrypted)
    except InvalidTag:
        if settings.fallback_encryption_secret is None:
            raise
        return decrypt_with_secret(settings.fallback_encryption_secret, encrypted)


def compute_keyed_hash(secret: SecretStr, purpose: str, value: str) -> str:
    """Return the hexadecimal HMAC-SHA256 of `value`, for lookups without storing the value."""
    return hmac.digest(derive_key(secret, f"hash:{purpose}"), value.encode(), "sha256").hex()


@cache
def load_jwt_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, JWT_ALGORITHM)


def load_signing_key(settings: Settings, purpose: str) -> jwt.Key:
    return load_jwt_key(derive_key(settings.session_secret, purpose).hex())


def sign_claims(
    settings: Settings, purpose: str, claims: dict[str, str], lifetime: timedelta
) -> str:
    key = load_signing_key(settings, purpose)
    return jwt.encode({**claims, "exp": now_utc() + lifetime}, key, JWT_ALGORITHM)


def verify_claims(settings: Settings, purpose: str, token: str) -> dict[str, str] | None:
    """Return the claims, or None if `token` has expired or was not signed for `purpose`."""
    try:
        return jwt.decode(token, load_signing_key(settings, purpose), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
