from uuid import UUID

from sqlalchemy.orm import Session

from landfall.encryption import compute_keyed_hash
from landfall.settings import Settings
from landfall.users.models import User


def hash_phone(settings: Settings, phone: str) -> str:
    return compute_keyed_hash(settings, "phone", phone)


def lock_user(session: Session, user_id: UUID) -> User:
    """Load the user FOR NO KEY UPDATE, which still lets other transactions reference the row."""
    session.flush()
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
