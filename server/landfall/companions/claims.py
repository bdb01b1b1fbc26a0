"""The companion's side: seeing what waits for them, and claiming it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, bindparam, func
from sqlalchemy.orm import Session

from landfall.companions.errors import (
    AlreadyClaimedError,
    ClaimExpiredError,
    ClaimNotFoundError,
    ClaimRefundedError,
    WrongNumberError,
)
from landfall.companions.models import Companion
from landfall.companions.queries import SELECT_COMPANIONS, CompanionDetails, group_companion_rows
from landfall.companions.schemas import ClaimResult, ClaimStatus, OfferedPlan, PendingClaim
from landfall.companions.service import LockedCompanion, lock_companion
from landfall.companions.tokens import hash_claim_token
from landfall.esims.models import Esim
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.settings import Settings
from landfall.users.models import User
from landfall.users.service import hash_phone, lock_user, reject_deleted_user

CLAIM_TOPICS = (Topic.COMPANIONS, Topic.ESIMS, Topic.ORDERS)

SELECT_BY_TOKEN = SELECT_COMPANIONS.where(Companion.claim_token_hash == bindparam("token_hash"))
SELECT_UNCLAIMED_BY_PHONE = (
    SELECT_COMPANIONS.add_columns(func.right(User.phone, 4).label("buyer_phone_last_digits"))
    .outerjoin(User, User.id == Esim.owner_user_id)
    .where(Companion.phone_hash == bindparam("phone_hash"), Companion.claimed_by_user_id.is_(None))
)


@dataclass(frozen=True)
class ClaimPreview:
    """What anyone who holds a claim link may see. `companion_name` is empty once erased."""

    status: ClaimStatus
    companion_name: str
    plans: list[OfferedPlan]


def get_claim_preview(
    connection: Connection, settings: Settings, token: str
) -> ClaimPreview | None:
    rows = connection.execute(SELECT_BY_TOKEN, {"token_hash": hash_claim_token(settings, token)})
    for details in group_companion_rows(rows):
        if details.claim_status != ClaimStatus.NO_PLAN:
            return ClaimPreview(details.claim_status, details.row.name, list_offered_plans(details))
    return None


def load_pending_claims(
    connection: Connection, settings: Settings, phone: str
) -> list[PendingClaim]:
    rows = connection.execute(
        SELECT_UNCLAIMED_BY_PHONE, {"phone_hash": hash_phone(settings, phone)}
    )
    return [
        PendingClaim(
            id=details.row.id,
            buyer_phone_last_digits=details.row.buyer_phone_last_digits,
            expires_at=details.row.claim_expires_at,
            plans=list_offered_plans(details),
        )
        for details in group_companion_rows(rows)
        if details.claim_status == ClaimStatus.WAITING and details.has_delivered_plan
    ]


def list_offered_plans(details: CompanionDetails) -> list[OfferedPlan]:
    return [OfferedPlan.model_validate(plan) for plan in details.plans if not plan.is_refunded]


def claim_by_token(session: Session, settings: Settings, user_id: UUID, token: str) -> ClaimResult:
    user = lock_user(session, user_id)
    token_hash = hash_claim_token(settings, token)
    return claim_locked_esim(
        session, user, lock_companion(session, Companion.claim_token_hash == token_hash)
    )


def claim_by_id(session: Session, user_id: UUID, companion_id: UUID) -> ClaimResult:
    user = lock_user(session, user_id)
    locked = lock_companion(
        session, Companion.id == companion_id, Companion.phone_hash == user.phone_hash
    )
    return claim_locked_esim(session, user, locked)


def claim_locked_esim(session: Session, user: User, locked: LockedCompanion | None) -> ClaimResult:
    reject_deleted_user(user)
    if locked is None or locked.esim is None:
        raise ClaimNotFoundError
    if locked.companion.claimed_by_user_id != user.id:
        check_claimable(locked, user)
        transfer_esim(session, locked.companion, locked.esim, user.id)
    return ClaimResult(esim_id=locked.esim.id, is_esim_ready=locked.details.has_delivered_plan)


def check_claimable(locked: LockedCompanion, user: User) -> None:
    status = locked.details.claim_status
    if status == ClaimStatus.CLAIMED:
        raise AlreadyClaimedError
    if status == ClaimStatus.REFUNDED:
        raise ClaimRefundedError
    if locked.companion.phone_hash != user.phone_hash:
        raise WrongNumberError
    if status == ClaimStatus.EXPIRED:
        raise ClaimExpiredError


def transfer_esim(session: Session, companion: Companion, esim: Esim, user_id: UUID) -> None:
    if esim.owner_user_id is not None:
        create_notification(
            session,
            user_id=esim.owner_user_id,
            kind=NotificationKind.COMPANION_CLAIMED,
            companion_name=companion.name,
        )
        publish_change(session, esim.owner_user_id, CLAIM_TOPICS)
    companion.claimed_by_user_id = esim.owner_user_id = user_id
    esim.claimed_at = now_utc()
    esim.companion_name = None
    publish_change(session, user_id, CLAIM_TOPICS)
