from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from landfall.database import get_commit_effects
from landfall.live.topics import Topic


def publish_change(session: Session, user_id: UUID, topics: Iterable[Topic]) -> None:
    """Tell the user's connected apps to refetch `topics` once `session` has committed."""
    get_commit_effects(session).topics_by_user[user_id].update(topics)
