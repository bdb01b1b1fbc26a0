"""Rate limits on sending and entering sign-in codes.

A failed send is released from the daily limits, so that an outage blocks nobody for a day. Its SMS
may still have been sent and its code is valid, so the other limits count it.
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


def get_daily_send_limits(settings: Settings, phone: str) -> dict[str, int]:
    phone_hash, calling_code = hash_phone(settings, phone), get_calling_code(phone)
    return {
        f"sign-in:phone:{phone_hash}": settings.sign_in_codes_per_phone_per_day,
        f"sign-in:prefix:{calling_code}": settings.sign_in_codes_per_calling_code_per_day,
    }


def consume_send_limits(session: Session, settings: Settings, phone: str, address: str) -> None:
    for key, limit in get_daily_send_limits(settings, phone).items():
        consume_rate_limit(session, key, limit, DAY)
        consume_rate_limit(session, f"{key}:burst", limit, BURST_WINDOW)
    address_limit = settings.sign_in_codes_per_address_per_hour
    consume_rate_limit(session, f"sign-in:address:{address}", address_limit, HOUR)


def release_daily_send_limits(session: Session, settings: Settings, phone: str) -> None:
    for key in get_daily_send_limits(settings, phone):
        release_rate_limit(session, key)


def consume_attempt_limit(session: Session, settings: Settings, phone: str) -> None:
    """Allow only as many attempts a day as the daily codes have, however many sends failed."""
    limit = settings.sign_in_codes_per_phone_per_day * MAX_ATTEMPTS
    consume_rate_limit(session, f"sign-in:attempts:{hash_phone(settings, phone)}", limit, DAY)
