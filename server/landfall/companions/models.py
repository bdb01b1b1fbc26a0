from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Record


class Companion(Record):
    """Someone a user buys plans for. Their eSIM is the one whose `companion_id` names this row.

    Deletion only sets `deleted_at`, because orders refer to the row.
    """

    __tablename__ = "companions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Both are empty after deletion of the buyer's account. `phone_hash` keeps the claim possible.
    name: Mapped[str]
    phone: Mapped[str]
    phone_hash: Mapped[str] = mapped_column(index=True)

    claim_token_hash: Mapped[str] = mapped_column(unique=True)
    encrypted_claim_token: Mapped[bytes]
    # None before the first plan, and once no buyer is left who could reissue the link.
    claim_expires_at: Mapped[datetime | None]
    claimed_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    deleted_at: Mapped[datetime | None]
