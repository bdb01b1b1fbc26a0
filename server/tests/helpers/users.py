from dataclasses import dataclass
from itertools import count
from uuid import UUID

from landfall.referrals.codes import generate_referral_code
from landfall.users.models import User
from landfall.users.service import hash_phone
from landfall.users.sessions import issue_session_token

subscriber_numbers = count(70_000_000)


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    phone: str
    referral_code: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_signed_in_user(context, phone=None, **columns):
    """Insert a user with a session. The default phone is an unused German mobile number."""
    phone = phone or f"+49151{next(subscriber_numbers)}"
    columns.setdefault("referral_code", generate_referral_code())
    with context.database.begin() as session:
        user = User(phone=phone, phone_hash=hash_phone(context.settings, phone), **columns)
        session.add(user)
        session.flush()
        token = issue_session_token(session, context.settings, user.id)
    return SignedInUser(user.id, phone, user.referral_code, token)


def delete_account(client, user):
    return client.delete("/v1/me", headers=user.headers)
