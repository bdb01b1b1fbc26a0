from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base


class SignInCode(Base):
    """The latest code of a phone number. A resend overwrites it and a sign-in deletes it."""

    __tablename__ = "sign_in_codes"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    resend_at: Mapped[datetime]
    expires_at: Mapped[datetime]
