from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landfall.credit.service import forfeit_credit
from landfall.i18n import Locale
from landfall.models import now_utc
from landfall.notifications.models import Notification
from landfall.referrals.codes import generate_referral_code
from landfall.settings import Settings
from landfall.users.models import User
from landfall.users.service import hash_phone

MAX_INSERT_ATTEMPTS = 10


def lock_or_insert_user(session: Session, settings: Settings, phone: str, locale: Locale) -> User:
    phone_hash = hash_phone(settings, phone)
    select_user = select(User).filter_by(phone_hash=phone_hash).with_for_update(key_share=True)
    for _ in range(MAX_INSERT_ATTEMPTS):
        if user := session.scalar(select_user):
            return user
        # The insert does nothing if a concurrent sign-up wins or the referral code is taken.
        session.execute(
            insert(User)
            .values(
                phone=phone,
                phone_hash=phone_hash,
                locale=locale,
                referral_code=generate_referral_code(),
            )
            .on_conflict_do_nothing()
        )
    raise RuntimeError("phone is stored under another phone_hash: LOOKUP_SECRET has changed")


def get_or_create_user(session: Session, settings: Settings, phone: str, locale: Locale) -> User:
    """Return the locked user of `phone`. A deleted account is reopened with its financial state."""
    user = lock_or_insert_user(session, settings, phone, locale)
    if user.deleted_at:
        # Rewards and reversals go on after deletion, so their result is cleared only now.
        forfeit_credit(session, user)
        session.execute(delete(Notification).filter_by(user_id=user.id))
        session.flush()
        user.phone = phone
        user.locale = locale
        user.deleted_at = None
        user.signed_up_at = now_utc()
    return user
