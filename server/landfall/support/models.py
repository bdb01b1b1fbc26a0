from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.i18n import Locale
from landfall.models import Record


class SupportRequest(Record):
    """A message to support, kept only until it has been mailed."""

    __tablename__ = "support_requests"

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reply_address: Mapped[str]
    message: Mapped[str]
    locale: Mapped[Locale]
    # As the sender typed them: the form works without a session, so they are not verified.
    order_reference: Mapped[str | None]
    iccid: Mapped[str | None]
    device: Mapped[str | None]
    screenshot_file_name: Mapped[str | None]
