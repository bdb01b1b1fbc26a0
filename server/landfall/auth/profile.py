from uuid import UUID

from sqlalchemy import Connection, bindparam, exists, select

from landfall.auth.schemas import UserProfile
from landfall.credit.service import calculate_spendable_cents
from landfall.errors import InvalidSessionError
from landfall.phone_numbers import get_phone_country
from landfall.referrals.models import Referral
from landfall.users.models import User
from landfall.users.sessions import SELECT_SESSION, USER_COLUMNS, UserRow

PROFILE_COLUMNS = (
    User.credit_cents,
    User.referral_code,
    User.first_order_used,
    exists().where(Referral.referee_id == User.id).label("is_referred"),
)
SELECT_PROFILE = select(*USER_COLUMNS, *PROFILE_COLUMNS).where(
    User.id == bindparam("user_id"), User.deleted_at.is_(None)
)
SELECT_SESSION_PROFILE = SELECT_SESSION.add_columns(*PROFILE_COLUMNS)


def load_profile(connection: Connection, user_id: UUID) -> UserProfile:
    row = connection.execute(SELECT_PROFILE, {"user_id": user_id}).first()
    if row is None:
        raise InvalidSessionError
    return build_profile(row)


def build_profile(row: UserRow) -> UserProfile:
    return UserProfile(
        id=row.id,
        phone=row.phone,
        locale=row.locale,
        credit_cents=calculate_spendable_cents(row.credit_cents),
        referral_code=row.referral_code,
        first_order_used=row.first_order_used,
        created_at=row.signed_up_at,
        home_country=get_phone_country(row.phone),
        qualifies_for_first_order_discount=not row.first_order_used,
        can_apply_referral_code=not row.first_order_used and not row.is_referred,
    )
