"""One-time codes that prove the possession of a phone number."""

import re
import secrets
from datetime import timedelta

import structlog
from passlib.context import CryptContext
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landfall.auth.errors import (
    CodeExpiredError,
    CodeRecentlySentError,
    MalformedCodeError,
    SmsUnavailableError,
    TooManyAttemptsError,
    WrongCodeError,
)
from landfall.auth.limits import (
    MAX_ATTEMPTS,
    consume_attempt_limit,
    consume_send_limits,
    release_daily_send_limits,
)
from landfall.auth.models import SignInCode
from landfall.context import AppContext
from landfall.encryption import compute_keyed_hash
from landfall.i18n import Locale, translate
from landfall.models import now_utc
from landfall.phone_numbers import PhoneCannotReceiveSmsError
from landfall.providers.errors import ProviderError, UndeliverablePhoneError
from landfall.settings import Settings
from landfall.text_input import normalize_digits
from landfall.users.service import hash_phone

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)

# No work factor protects a million possible codes. The key of `hash_code_with_key` does.
code_hasher = CryptContext(["pbkdf2_sha256"], pbkdf2_sha256__default_rounds=1000)
logger = structlog.get_logger()


def normalize_code(text: str) -> str:
    code = normalize_digits(text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise MalformedCodeError
    return code


def hash_code_with_key(settings: Settings, code: str) -> str:
    return compute_keyed_hash(settings.session_secret, "sign-in code", code)


def store_code(session: Session, settings: Settings, phone_hash: str, code: str) -> None:
    now = now_utc()
    values = {
        "code_hash": code_hasher.hash(hash_code_with_key(settings, code)),
        "attempt_count": 0,
        "resend_at": now + RESEND_DELAY,
        "expires_at": now + CODE_LIFETIME,
    }
    is_stored = session.scalar(
        insert(SignInCode)
        .values(phone_hash=phone_hash, **values)
        .on_conflict_do_update(
            index_elements=[SignInCode.phone_hash], set_=values, where=SignInCode.resend_at <= now
        )
        .returning(SignInCode.phone_hash)
    )
    if not is_stored:
        resend_at = session.get_one(SignInCode, phone_hash).resend_at
        raise CodeRecentlySentError(min(resend_at - now, RESEND_DELAY).total_seconds())


async def send_code(context: AppContext, phone: str, client_address: str, locale: Locale) -> None:
    """Send the SMS within the request, since only the gateway can tell that it is undeliverable."""
    try:
        await context.sms_pool.run(lambda: issue_code(context, phone, client_address, locale))
    except UndeliverablePhoneError as error:
        raise PhoneCannotReceiveSmsError from error
    except ProviderError as error:
        logger.exception("sms_not_sent")
        raise SmsUnavailableError from error


def issue_code(context: AppContext, phone: str, client_address: str, locale: Locale) -> None:
    phone_hash = hash_phone(context.settings, phone)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    with context.database.begin() as session:
        store_code(session, context.settings, phone_hash, code)
        consume_send_limits(session, context.settings, phone, client_address)

    text = translate("{code} is your Landfall code. Don't share it with anyone.", locale, code=code)
    try:
        context.providers.sms.send_message(phone=phone, text=text)
    except ProviderError as error:
        # The code stays valid, because a request that timed out may still deliver it.
        with context.database.begin() as session:
            session.execute(
                update(SignInCode).filter_by(phone_hash=phone_hash).values(resend_at=now_utc())
            )
            if not isinstance(error, UndeliverablePhoneError):
                release_daily_send_limits(session, context.settings, phone)
        raise


def consume_code(context: AppContext, phone: str, code: str) -> None:
    """Delete the phone's code if `code` matches it. Otherwise count the attempt and raise."""
    keyed_code = hash_code_with_key(context.settings, code)
    with context.database.begin() as session:
        stored = session.get(SignInCode, hash_phone(context.settings, phone), with_for_update=True)
        if stored is None or stored.expires_at <= now_utc():
            raise CodeExpiredError
        if stored.attempt_count >= MAX_ATTEMPTS:
            raise TooManyAttemptsError
        consume_attempt_limit(session, context.settings, phone)
        if code_hasher.verify(keyed_code, stored.code_hash):
            session.delete(stored)
            return
        stored.attempt_count += 1
    # Raised after the commit, so that the attempt stays counted.
    raise WrongCodeError if stored.attempt_count < MAX_ATTEMPTS else TooManyAttemptsError
