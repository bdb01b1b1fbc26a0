"""Encryption and keyed hashes. Each purpose has its own key, derived from `encryption_secret`."""

import hmac
import os
from functools import cache

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from landfall.settings import Settings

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
