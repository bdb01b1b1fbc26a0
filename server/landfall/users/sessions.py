"""Session tokens: a JWT names a `user_sessions` row, which every request checks."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import Connection, Row, Select, bindparam, select, update
from sqlalchemy.orm import Session

from landfall.encryption import JWT_ALGORITHM, load_jwt_key
from landfall.errors import InvalidSessionError
from landfall.i18n import Locale
from landfall.models import now_utc
from landfall.settings import Settings
from landfall.users.models import User, UserSession

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Updating `last_used_at` on every request would turn each read into a write.
LAST_USE_RESOLUTION = timedelta(hours=1)
VERIFIED_TOKEN_CACHE_SIZE = 10_000

SessionStatement = Select[*tuple[Any, ...]]
UserRow = Row[*tuple[Any, ...]]

USER_COLUMNS = (User.id, User.phone, User.locale, User.signed_up_at)
SELECT_SESSION = (
    select(*USER_COLUMNS, UserSession.last_used_at)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True, slots=True)
class CurrentUser:
    id: UUID
    session_id: UUID
    phone: str
    locale: Locale
    signed_up_at: datetime


def issue_session_token(session: Session, settings: Settings, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id)
    session.add(user_session)
    session.flush()
    key = load_jwt_key(settings.session_secret.get_secret_value())
    return jwt.encode({"sid": str(user_session.id)}, key, JWT_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    return _verify_token(settings.session_secret.get_secret_value(), token)


# A token has no expiry claim, so its result never changes. Revocation is checked in the database.
@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(secret: str, token: str) -> UUID:
    try:
        claims = jwt.decode(token, load_jwt_key(secret), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise InvalidSessionError from None
    return UUID(claims["sid"])


def load_session_row(
    connection: Connection, session_id: UUID, statement: SessionStatement
) -> UserRow:
    """Check and extend the session, and return its row of `statement`.

    `statement` is `SELECT_SESSION` with any further columns. `connection` must autocommit.
    """
    row = connection.execute(statement, {"session_id": session_id}).first()
    now = now_utc()
    if row is None or row.phone is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise InvalidSessionError
    if now - row.last_used_at >= LAST_USE_RESOLUTION:
        connection.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
    return row


def authenticate_session(connection: Connection, session_id: UUID) -> CurrentUser:
    row = load_session_row(connection, session_id, SELECT_SESSION)
    return CurrentUser(row.id, session_id, row.phone, row.locale, row.signed_up_at)
