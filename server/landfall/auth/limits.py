"""Rate limits on sending and entering sign-in codes.

A failed send is released from the daily limits, so that an outage blocks nobody for a day. Its SMS
may still have been sent and billed, and its code is valid, so the other limits count it.
"""

from datetime import timedelta

from sqlalchemy.orm import Session

from landfall.phone_numbers import get_calling_code
from landfall.rate_limits import consume_rate_limit, release_rate_limit
from landfall.settings import Settings
from landfall.users.service import hash_phone

MAX_ATTEMPTS = 5
DAY = timedelta(days=1)
HOUR = timedelta(hours=1)
BURST_WINDOW = timedelta(minutes=15)
# With the failed sends, a calling code gets at most this multiple of its daily limit.
CALLING_CODE_TOTAL_FACTOR = 2


def build_daily_keys(settings: Settings, phone: str) -> tuple[str, str]:
    phone_hash, calling_code = hash_phone(settings, phone), get_calling_code(phone)
    return f"sign-in:phone:{phone_hash}", f"sign-in:calling-code:{calling_code}"


def consume_send_limits(session: Session, settings: Settings, phone: str, address: str) -> None:
    phone_key, calling_code_key = build_daily_keys(settings, phone)
    phone_limit = settings.sign_in_codes_per_phone_per_day
    calling_code_limit = settings.sign_in_codes_per_calling_code_per_day
    for key, limit, window in (
        (phone_key, phone_limit, DAY),
        (f"{phone_key}:burst", phone_limit, BURST_WINDOW),
        (calling_code_key, calling_code_limit, DAY),
        (f"{calling_code_key}:total", calling_code_limit * CALLING_CODE_TOTAL_FACTOR, DAY),
        (f"sign-in:address:{address}", settings.sign_in_codes_per_address_per_hour, HOUR),
    ):
        consume_rate_limit(session, key, limit, window)


def release_daily_send_limits(session: Session, settings: Settings, phone: str) -> None:
    for key in build_daily_keys(settings, phone):
        release_rate_limit(session, key)


def consume_attempt_limit(session: Session, settings: Settings, phone: str) -> None:
    """Allow only as many attempts a day as the daily codes have, however many sends failed."""
    limit = settings.sign_in_codes_per_phone_per_day * MAX_ATTEMPTS
    consume_rate_limit(session, f"sign-in:attempts:{hash_phone(settings, phone)}", limit, DAY)
