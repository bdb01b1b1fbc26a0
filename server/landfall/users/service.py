from uuid import UUID

from sqlalchemy.orm import Session

from landfall.encryption import compute_keyed_hash
from landfall.errors import InvalidSessionError
from landfall.settings import Settings
from landfall.users.models import User


def hash_phone(settings: Settings, phone: str) -> str:
    return compute_keyed_hash(settings.lookup_secret, "phone", phone)


def lock_user(session: Session, user_id: UUID) -> User:
    """Load the user FOR NO KEY UPDATE, which still lets other transactions reference the row."""
    session.flush()
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def reject_deleted_user(user: User) -> None:
    """Stop a request whose account was deleted between its session check and its lock on `user`."""
    if user.deleted_at is not None:
        raise InvalidSessionError
