"""The credit ledger. Each function that takes a `User` needs that user's row to be locked."""

from uuid import UUID

from sqlalchemy.orm import Session

from landfall.credit.models import CreditEntry, CreditEntryKind
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.users.models import User


def calculate_spendable_cents(balance_cents: int) -> int:
    return max(balance_cents, 0)


def calculate_owed_cents(balance_cents: int) -> int:
    return max(-balance_cents, 0)


def add_credit_entry(
    session: Session,
    user: User,
    kind: CreditEntryKind,
    amount_cents: int,
    *,
    referral_id: UUID | None = None,
    order_id: UUID | None = None,
    destination_id: str | None = None,
    data_mb: int | None = None,
) -> None:
    """Change the balance by the signed `amount_cents`. Nothing else writes `User.credit_cents`."""
    if amount_cents == 0:
        return
    user.credit_cents += amount_cents
    session.add(
        CreditEntry(
            user_id=user.id,
            kind=kind,
            amount_cents=amount_cents,
            balance_cents=user.credit_cents,
            referral_id=referral_id,
            order_id=order_id,
            destination_id=destination_id,
            data_mb=data_mb,
        )
    )
    publish_change(session, user.id, [Topic.CREDIT, Topic.ME])


def forfeit_credit(session: Session, user: User) -> None:
    """Remove a deleted account's spendable credit. A negative balance stays."""
    spendable_cents = calculate_spendable_cents(user.credit_cents)
    add_credit_entry(session, user, CreditEntryKind.FORFEITED, -spendable_cents)
