from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.i18n import Locale
from landfall.models import Record, now_utc


class User(Record):
    """One phone number's account.

    Deletion keeps the row and its financial records under `phone_hash`. A later sign-up with that
    number reuses the row with a new `signed_up_at`, and sees no records from before that time.
    """

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(phone IS NULL) = (deleted_at IS NOT NULL)", name="phone_until_deleted"),
    )

    phone: Mapped[str | None] = mapped_column(unique=True)
    phone_hash: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    referral_code: Mapped[str] = mapped_column(unique=True)
    # The sum of the credit ledger, which is negative after the reversal of spent credit.
    credit_cents: Mapped[int] = mapped_column(default=0)
    first_order_used: Mapped[bool] = mapped_column(default=False)
    signed_up_at: Mapped[datetime] = mapped_column(default=now_utc)
    purchases_suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class UserSession(Record):
    """A signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=now_utc, index=True)
