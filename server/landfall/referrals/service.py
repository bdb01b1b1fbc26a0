"""Applying a referral code, and the reward that follows the referee's first paid order.

These operations change two users. To avoid deadlocks, a transaction first takes the referee's
advisory lock, which keeps their referrer from changing, and then locks both users in id order.
"""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from landfall.credit.models import CreditEntry, CreditEntryKind
from landfall.credit.service import add_credit_entry
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.referrals.codes import normalize_referral_code
from landfall.referrals.models import Referral, ReferralState
from landfall.referrals.schemas import ReferralResult
from landfall.users.models import User
from landfall.users.service import lock_user

REFERRAL_CREDIT_CENTS = 300


def lock_referral(session: Session, referee_id: UUID) -> None:
    lock_key = func.hashtextextended(f"referral:{referee_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def lock_users(session: Session, user_ids: set[UUID]) -> dict[UUID, User]:
    return {user_id: lock_user(session, user_id) for user_id in sorted(user_ids)}


def lock_buyer(session: Session, user_id: UUID, order_id: UUID | None = None) -> User:
    """Lock the user, and their referrer if a payment or `order_id`'s refund changes the reward.

    Call this before any other lock of the transaction.
    """
    lock_referral(session, user_id)
    is_reward_affected = Referral.state == ReferralState.PENDING
    if order_id:
        is_reward_affected = or_(is_reward_affected, Referral.order_id == order_id)
    referrer_ids = session.scalars(
        select(Referral.referrer_id).where(Referral.referee_id == user_id, is_reward_affected)
    )
    return lock_users(session, {user_id, *referrer_ids})[user_id]


def find_referral(session: Session, referee_id: UUID) -> Referral | None:
    return session.scalar(select(Referral).where(Referral.referee_id == referee_id))


def apply_referral_code(session: Session, user_id: UUID, text: str) -> ReferralResult:
    """Record the owner of the code in `text` as the user's referrer, or return why not.

    Call this before any other lock of the transaction.
    """
    code = normalize_referral_code(text)
    referrer_id = session.scalar(
        select(User.id).where(User.referral_code == code, User.deleted_at.is_(None))
    )
    if referrer_id is None:
        return ReferralResult.UNKNOWN
    if referrer_id == user_id:
        return ReferralResult.OWN

    lock_referral(session, user_id)
    referee = lock_users(session, {user_id, referrer_id})[user_id]
    if referral := find_referral(session, user_id):
        is_retry = referral.referrer_id == referrer_id and referral.state is ReferralState.PENDING
        return ReferralResult.APPLIED if is_retry else ReferralResult.ALREADY_REFERRED
    if referee.first_order_used:
        return ReferralResult.ALREADY_ORDERED
    referrer_referral = find_referral(session, referrer_id)
    if referrer_referral and referrer_referral.referrer_id == user_id:
        return ReferralResult.MUTUAL

    session.add(
        Referral(referrer_id=referrer_id, referee_id=user_id, credit_cents=REFERRAL_CREDIT_CENTS)
    )
    publish_change(session, user_id, [Topic.ME])
    publish_change(session, referrer_id, [Topic.CREDIT])
    return ReferralResult.APPLIED


def credit_referral(session: Session, referee_id: UUID, order_id: UUID) -> None:
    """Reward the referrer for the referee's first paid order. Needs `lock_buyer`."""
    referral = find_referral(session, referee_id)
    if referral is None or referral.state is not ReferralState.PENDING:
        return
    referral.state = ReferralState.CREDITED
    referral.order_id = order_id
    referrer = session.get_one(User, referral.referrer_id)
    add_credit_entry(
        session, referrer, CreditEntryKind.EARNED, referral.credit_cents, referral_id=referral.id
    )
    create_notification(
        session,
        user_id=referrer.id,
        kind=NotificationKind.REFERRAL_CREDITED,
        amount_cents=referral.credit_cents,
    )


def reverse_referral(session: Session, order_id: UUID) -> None:
    """Take back the reward that `order_id` earned, if any. Needs `lock_buyer`."""
    referral = session.scalar(select(Referral).where(Referral.order_id == order_id))
    if referral is None or referral.state is not ReferralState.CREDITED:
        return
    referral.state = ReferralState.REVERSED
    referrer = session.get_one(User, referral.referrer_id)
    referral.waived_cents = calculate_waived_cents(session, referral)
    reversed_cents = referral.credit_cents - referral.waived_cents
    if reversed_cents == 0:
        return
    add_credit_entry(
        session, referrer, CreditEntryKind.REVERSED, -reversed_cents, referral_id=referral.id
    )
    create_notification(
        session,
        user_id=referrer.id,
        kind=NotificationKind.REFERRAL_REVERSED,
        amount_cents=reversed_cents,
    )


def calculate_waived_cents(session: Session, referral: Referral) -> int:
    """Return how much of the reward the referrer has forfeited by deleting their account."""
    earned_at = select(CreditEntry.created_at).where(
        CreditEntry.referral_id == referral.id, CreditEntry.kind == CreditEntryKind.EARNED
    )
    forfeited_cents = session.scalars(
        select(-CreditEntry.amount_cents).where(
            CreditEntry.user_id == referral.referrer_id,
            CreditEntry.kind == CreditEntryKind.FORFEITED,
            CreditEntry.created_at >= earned_at.correlate(None).scalar_subquery(),
        )
    ).all()
    already_waived_cents = session.scalars(
        select(Referral.waived_cents).where(
            Referral.referrer_id == referral.referrer_id, Referral.waived_cents > 0
        )
    ).all()
    return min(referral.credit_cents, max(sum(forfeited_cents) - sum(already_waived_cents), 0))
