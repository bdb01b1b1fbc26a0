"""Obtains an eSIM's first profile and its replacements from the supplier."""

from uuid import UUID

from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.delivery.jobs import ReportInvalidProfile
from landfall.esims.activation import (
    InvalidProfileError,
    encrypt_activation,
    normalize_iccid,
    validate_profile,
)
from landfall.esims.models import Esim, EsimProfile
from landfall.esims.service import lock_esim, publish_to_owner
from landfall.jobs.errors import JobNeedsAgentError, JobPendingError
from landfall.jobs.outbox import enqueue_job
from landfall.live.topics import Topic
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.providers.supplier import SupplierProfile
from landfall.settings import Settings


def issue_profile(context: AppContext, esim: Esim, order_id: UUID) -> None:
    """Give `esim` its first profile. Concurrent orders share the key, and so the profile."""
    attempt_index = esim.invalid_profile_count
    profile = context.providers.supplier.issue_esim(
        idempotency_key=f"{esim.id}:issue:{attempt_index}"
    )
    with context.database.begin() as session:
        esim = lock_esim(session, Esim.id == esim.id)
        if esim.iccid is not None:
            return
        if esim.invalid_profile_count != attempt_index:
            raise JobPendingError("another job has rejected this profile")
        problem = store_profile(session, context.settings, esim, profile, order_id)
    if problem:
        raise JobNeedsAgentError(problem)


def replace_profile(context: AppContext, esim_id: UUID) -> None:
    with context.database.begin() as session:
        esim = session.get_one(Esim, esim_id)
    old_iccid = esim.iccid
    if not esim.replacement_pending or old_iccid is None:
        return
    profile = fetch_replacement(context, esim, old_iccid)
    with context.database.begin() as session:
        esim = lock_esim(session, Esim.id == esim_id)
        if esim.iccid != old_iccid:
            return
        problem = store_profile(session, context.settings, esim, profile, order_id=None)
        if problem is None:
            complete_replacement(session, esim)
        elif iccid := normalize_iccid(profile.iccid):
            # The packages have moved to the unusable profile, so a retry must replace that one.
            register_iccid(session, esim, iccid)
    if problem:
        raise JobNeedsAgentError(problem)


def fetch_replacement(context: AppContext, esim: Esim, old_iccid: str) -> SupplierProfile:
    """Replace `old_iccid`, and then each result that was rejected for its unparseable ICCID.

    Such a profile holds the packages and is not stored. Repeating its key returns it again.
    """
    supplier = context.providers.supplier
    key = f"{esim.id}:replace:{old_iccid}"
    profile = supplier.replace_profile(old_iccid, idempotency_key=key)
    for attempt_index in range(esim.invalid_profile_count):
        if normalize_iccid(profile.iccid):
            break
        profile = supplier.replace_profile(profile.iccid, idempotency_key=f"{key}:{attempt_index}")
    return profile


def store_profile(
    session: Session,
    settings: Settings,
    esim: Esim,
    profile: SupplierProfile,
    order_id: UUID | None,
) -> str | None:
    """Store a valid `profile`. For an invalid one, tell support and return the reason."""
    try:
        valid_profile = validate_profile(profile)
    except InvalidProfileError as error:
        return reject_profile(session, esim, str(error), order_id)
    if not register_iccid(session, esim, valid_profile.iccid):
        return reject_profile(session, esim, "iccid is already in use", order_id)
    esim.encrypted_activation = encrypt_activation(settings, valid_profile.activation)
    return None


def reject_profile(session: Session, esim: Esim, reason: str, order_id: UUID | None) -> str:
    esim.invalid_profile_count += 1
    enqueue_job(session, ReportInvalidProfile(esim_id=esim.id, order_id=order_id, reason=reason))
    return f"The supplier returned invalid activation details: {reason}"


def register_iccid(session: Session, esim: Esim, iccid: str) -> bool:
    """Make `iccid` the eSIM's current profile, or return `False` if an eSIM has or had it."""
    if session.get(EsimProfile, iccid) is not None:
        return False
    session.add(EsimProfile(iccid=iccid, esim_id=esim.id))
    esim.iccid = iccid
    esim.installed_at = esim.installation_reported_at = None
    return True


def complete_replacement(session: Session, esim: Esim) -> None:
    esim.replacement_pending = False
    publish_to_owner(session, esim, [Topic.ESIMS, Topic.ORDERS])
    if esim.owner_user_id is not None:
        create_notification(
            session,
            user_id=esim.owner_user_id,
            kind=NotificationKind.PROFILE_REPLACED,
            esim_id=esim.id,
            companion_name=esim.companion_name,
        )
