"""Fixed-window counters in PostgreSQL, so that limits hold across processes and without Redis."""

from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from landfall.errors import RateLimitedError
from landfall.models import Base, now_utc


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def consume_rate_limit(session: Session, key: str, limit: int, window: timedelta) -> None:
    """Count one use of `key`, or raise `RateLimitedError`. The window opens with its first use.

    The use counts only if the transaction commits, and the counter is locked until then.
    """
    now = now_utc()
    is_expired = RateLimitCounter.expires_at <= now
    count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key=key, count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "count": case((is_expired, 1), else_=RateLimitCounter.count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.count, RateLimitCounter.expires_at)
    ).one()
    if count > limit:
        raise RateLimitedError((expires_at - now).total_seconds())


def release_rate_limit(session: Session, key: str) -> None:
    """Undo one committed use of `key`."""
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == key, RateLimitCounter.count > 0)
        .values(count=RateLimitCounter.count - 1)
    )


def reset_rate_limit(session: Session, key: str) -> None:
    session.execute(delete(RateLimitCounter).filter_by(key=key))
