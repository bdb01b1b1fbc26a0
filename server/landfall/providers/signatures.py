"""HMAC-SHA256 signatures of provider webhooks."""

import hmac
import re
import time
from collections.abc import Mapping

TIMESTAMP_HEADER = "X-Webhook-Timestamp"
SIGNATURE_HEADER = "X-Webhook-Signature"
TOLERANCE_SECONDS = 300


class InvalidSignatureError(Exception):
    """The webhook's signature is missing, incorrect or outside the time tolerance."""


def sign_webhook(body: bytes, secret: str) -> dict[str, str]:
    """Return the headers that authenticate `body` at the current time."""
    timestamp = str(int(time.time()))
    return {
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: calculate_signature(body, timestamp, secret),
    }


def verify_webhook(body: bytes, headers: Mapping[str, str], secret: str) -> None:
    """Raise `InvalidSignatureError` unless `headers` authenticate the raw `body`."""
    timestamp = headers.get(TIMESTAMP_HEADER, "")
    if not re.fullmatch(r"[0-9]{1,12}", timestamp):
        raise InvalidSignatureError(f"{TIMESTAMP_HEADER} is missing or is not a Unix time")
    expected_signature = calculate_signature(body, timestamp, secret)
    signature = headers.get(SIGNATURE_HEADER, "")
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise InvalidSignatureError(f"{SIGNATURE_HEADER} does not match the body")
    if abs(time.time() - int(timestamp)) > TOLERANCE_SECONDS:
        raise InvalidSignatureError(
            f"{TIMESTAMP_HEADER} differs from the current time by over {TOLERANCE_SECONDS} seconds"
        )


def calculate_signature(body: bytes, timestamp: str, secret: str) -> str:
    return hmac.digest(secret.encode(), timestamp.encode() + b"." + body, "sha256").hex()
