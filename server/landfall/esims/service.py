"""Changes that an eSIM's owner makes, and lookups that other packages share."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from landfall.errors import ConflictError, NotFoundError
from landfall.esims.activation import normalize_iccid
from landfall.esims.models import Esim, EsimProfile
from landfall.esims.status import MAX_REPLACEMENTS, count_replacements_left
from landfall.i18n import N_
from landfall.jobs.outbox import JobPayload, JobPriority, enqueue_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc


class ReplacementLimitReachedError(ConflictError):
    code = "replacement_limit_reached"
    message = N_(
        "This eSIM was replaced three times in the last 30 days. "
        "Please contact support and we'll get you online."
    )


class ReplaceProfile(JobPayload, frozen=True):
    job_name = "delivery.replace_profile"
    priority = JobPriority.HIGH

    esim_id: UUID


def lock_esims(session: Session, *conditions: ColumnElement[bool]) -> list[Esim]:
    """Load the matching eSIMs FOR NO KEY UPDATE, in the id order that every writer uses."""
    statement = select(Esim).where(*conditions).order_by(Esim.id).with_for_update(key_share=True)
    return list(session.scalars(statement.execution_options(populate_existing=True)))


def lock_esim(session: Session, *conditions: ColumnElement[bool]) -> Esim:
    esims = lock_esims(session, *conditions)
    if not esims:
        raise NotFoundError
    return esims[0]


def publish_to_owner(session: Session, esim: Esim, topics: Iterable[Topic]) -> None:
    if esim.owner_user_id is not None:
        publish_change(session, esim.owner_user_id, topics)


def find_esim_by_iccid(session: Session, text: str) -> Esim | None:
    """Return the eSIM that has or had this ICCID, however it is written."""
    return session.scalar(
        select(Esim).join(EsimProfile).where(EsimProfile.iccid == normalize_iccid(text))
    )


def mark_installed(session: Session, esim: Esim, iccid: str, marked_at: datetime | None) -> None:
    """Record the installation of profile `iccid`, unless it was replaced or deleted since."""
    now = now_utc()
    time = max(min(marked_at or now, now), esim.created_at)
    is_outdated = esim.installation_reported_at is not None and time < esim.installation_reported_at
    if esim.installed_at or is_outdated or not is_current_profile(esim, iccid):
        return
    esim.installed_at = esim.installation_reported_at = time
    publish_to_owner(session, esim, [Topic.ESIMS, Topic.ORDERS, Topic.COMPANIONS])


def request_replacement(session: Session, esim: Esim, iccid: str) -> None:
    """Replace profile `iccid`, unless an earlier request has already done so."""
    if not is_current_profile(esim, iccid):
        return
    if count_replacements_left(esim.replacement_times, now_utc()) == 0:
        raise ReplacementLimitReachedError
    enqueue_replacement(session, esim)


def enqueue_replacement(session: Session, esim: Esim) -> None:
    """Replace the locked eSIM's profile regardless of the limit, which support may do."""
    esim.replacement_pending = True
    esim.replacement_times = [*esim.replacement_times, now_utc()][-MAX_REPLACEMENTS:]
    enqueue_job(session, ReplaceProfile(esim_id=esim.id))
    publish_to_owner(session, esim, [Topic.ESIMS])


def is_current_profile(esim: Esim, iccid: str) -> bool:
    return not esim.replacement_pending and esim.iccid == normalize_iccid(iccid)
