"""Changes that a buyer makes to their companions."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from landfall.companions.errors import (
    CompanionHasUnclaimedPlanError,
    CompanionLimitReachedError,
    CompanionPhoneLockedError,
    DuplicateCompanionError,
    NothingToClaimError,
    OwnPhoneError,
)
from landfall.companions.models import Companion
from landfall.companions.queries import (
    UNCLAIMED_STATUSES,
    CompanionDetails,
    build_companion,
    load_companion_details,
)
from landfall.companions.schemas import CompanionRequest, CompanionResponse
from landfall.companions.tokens import extend_claim, rotate_claim_token
from landfall.errors import NotFoundError
from landfall.esims.models import Esim
from landfall.esims.service import lock_esims
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.settings import Settings
from landfall.users.models import User
from landfall.users.service import hash_phone, lock_user, reject_deleted_user

MAX_COMPANIONS = 20


@dataclass(frozen=True)
class LockedCompanion:
    companion: Companion
    esim: Esim | None
    details: CompanionDetails


def lock_companion(session: Session, *conditions: ColumnElement[bool]) -> LockedCompanion | None:
    """Lock a companion and then their eSIM, so that neither a claim nor a refund interleaves."""
    statement = select(Companion).where(*conditions).with_for_update(key_share=True)
    companion = session.scalar(statement.execution_options(populate_existing=True))
    if companion is None:
        return None
    esim = next(iter(lock_esims(session, Esim.companion_id == companion.id)), None)
    details = load_companion_details(session.connection(), companion.id)
    return LockedCompanion(companion, esim, details)


def lock_own_companion(session: Session, user_id: UUID, companion_id: UUID) -> LockedCompanion:
    locked = lock_companion(
        session,
        Companion.id == companion_id,
        Companion.user_id == user_id,
        Companion.deleted_at.is_(None),
    )
    if locked is None:
        raise NotFoundError
    return locked


def create_companion(
    session: Session, settings: Settings, user_id: UUID, request: CompanionRequest
) -> CompanionResponse:
    buyer = lock_user(session, user_id)
    reject_deleted_user(buyer)
    companions = list_current_companions(session, user_id)
    check_phone_available(buyer, companions, request.phone)
    if len(companions) >= MAX_COMPANIONS:
        raise CompanionLimitReachedError(count=MAX_COMPANIONS)
    companion = Companion(user_id=user_id, name=request.name)
    set_phone(settings, companion, request.phone)
    session.add(companion)
    return publish_companion(session, settings, companion)


def update_companion(
    session: Session,
    settings: Settings,
    user_id: UUID,
    companion_id: UUID,
    request: CompanionRequest,
) -> CompanionResponse:
    lock_user(session, user_id)
    locked = lock_own_companion(session, user_id, companion_id)
    if request.phone != locked.companion.phone:
        if not locked.details.can_edit_phone:
            raise CompanionPhoneLockedError
        change_companion_phone(session, settings, companion_id, request.phone)
    locked.companion.name = request.name
    if locked.esim and locked.esim.is_held_for_companion:
        locked.esim.companion_name = request.name
    return publish_companion(session, settings, locked.companion)


def change_companion_phone(
    session: Session, settings: Settings, companion_id: UUID, phone: str
) -> None:
    """Change the E.164 number, as support may at any time. A claimed eSIM stays with its owner."""
    buyer = lock_user(session, session.get_one(Companion, companion_id).user_id)
    locked = lock_own_companion(session, buyer.id, companion_id)
    check_phone_available(buyer, list_current_companions(session, buyer.id), phone)
    set_phone(settings, locked.companion, phone)
    extend_claim(locked.companion)
    if locked.esim and not locked.esim.is_held_for_companion:
        # Otherwise the buyer's next plan would go to the old number's account.
        locked.esim.companion_id = locked.companion.claimed_by_user_id = None
    publish_change(session, buyer.id, [Topic.COMPANIONS])


def delete_companion(session: Session, user_id: UUID, companion_id: UUID) -> None:
    locked = lock_own_companion(session, user_id, companion_id)
    if locked.details.claim_status in UNCLAIMED_STATUSES:
        raise CompanionHasUnclaimedPlanError(name=locked.companion.name)
    locked.companion.deleted_at = now_utc()
    if locked.esim and locked.esim.is_held_for_companion:
        locked.esim.owner_user_id = locked.esim.companion_name = None
    publish_change(session, user_id, [Topic.COMPANIONS, Topic.ESIMS])


def reissue_claim(
    session: Session, settings: Settings, user_id: UUID, companion_id: UUID
) -> CompanionResponse:
    locked = lock_own_companion(session, user_id, companion_id)
    if locked.details.claim_status not in UNCLAIMED_STATUSES:
        raise NothingToClaimError(name=locked.companion.name)
    rotate_claim_token(settings, locked.companion)
    extend_claim(locked.companion)
    return publish_companion(session, settings, locked.companion)


def list_current_companions(session: Session, user_id: UUID) -> list[Companion]:
    return list(
        session.scalars(
            select(Companion).where(Companion.user_id == user_id, Companion.deleted_at.is_(None))
        )
    )


def check_phone_available(buyer: User, companions: list[Companion], phone: str) -> None:
    if phone == buyer.phone:
        raise OwnPhoneError
    for companion in companions:
        if companion.phone == phone:
            raise DuplicateCompanionError(name=companion.name)


def set_phone(settings: Settings, companion: Companion, phone: str) -> None:
    companion.phone = phone
    companion.phone_hash = hash_phone(settings, phone)
    rotate_claim_token(settings, companion)


def publish_companion(
    session: Session, settings: Settings, companion: Companion
) -> CompanionResponse:
    """Announce the change to the buyer's phones and return the companion as they now see it."""
    session.flush()
    publish_change(session, companion.user_id, [Topic.COMPANIONS, Topic.ESIMS])
    return build_companion(settings, load_companion_details(session.connection(), companion.id))
