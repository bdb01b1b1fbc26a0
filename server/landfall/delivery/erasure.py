"""What account deletion does to eSIMs, companions and notifications."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from landfall.companions.models import Companion
from landfall.context import AppContext
from landfall.delivery.jobs import RevokeEsim
from landfall.esims.models import Esim, EsimProfile, PlanInstance, UsageReading
from landfall.esims.service import lock_esim, lock_esims
from landfall.jobs.errors import JobPendingError
from landfall.jobs.outbox import enqueue_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.models import AlertSetting, Notification, PushToken


def erase_user_data(session: Session, user_id: UUID) -> None:
    """Revoke the locked user's own eSIMs and erase their data. Companions' eSIMs keep working."""
    erase_companions(session, user_id)
    for esim in lock_esims(session, Esim.owner_user_id == user_id):
        if not esim.is_held_for_companion:
            esim.companion_id = None
            enqueue_job(session, RevokeEsim(esim_id=esim.id))
        esim.owner_user_id = esim.companion_name = None
    for model in (PushToken, Notification, AlertSetting):
        session.execute(delete(model).where(model.user_id == user_id))


def erase_companions(session: Session, user_id: UUID) -> None:
    companions = session.scalars(
        select(Companion)
        .where(or_(Companion.user_id == user_id, Companion.claimed_by_user_id == user_id))
        .order_by(Companion.id)
        .with_for_update(key_share=True)
    )
    for companion in companions.all():
        if companion.user_id == user_id:
            companion.name = companion.phone = ""
            companion.deleted_at = companion.deleted_at or now_utc()
            companion.claim_expires_at = None
        else:
            # The buyer's next plan for this companion issues a new eSIM.
            companion.claimed_by_user_id = None
            publish_change(session, companion.user_id, [Topic.COMPANIONS])


def revoke_esim(context: AppContext, esim_id: UUID) -> None:
    """Disable a deleted account's profile at the supplier, then erase its details and history."""
    has_open_delivery = exists().where(
        PlanInstance.esim_id == esim_id,
        PlanInstance.delivered_at.is_(None),
        PlanInstance.refunded_at.is_(None),
    )
    with context.database.begin() as session:
        esim = lock_esim(session, Esim.id == esim_id)
        if esim.replacement_pending or session.scalar(select(has_open_delivery)):
            raise JobPendingError("the supplier is still provisioning this eSIM")
    if esim.iccid is not None:
        context.providers.supplier.revoke_profile(
            esim.iccid, idempotency_key=f"{esim_id}:revoke-profile"
        )
    with context.database.begin() as session:
        esim = lock_esim(session, Esim.id == esim_id)
        esim.encrypted_activation = esim.last_attach_country = esim.last_attach_at = None
        plan_ids = select(PlanInstance.id).where(PlanInstance.esim_id == esim_id)
        session.execute(delete(UsageReading).where(UsageReading.plan_instance_id.in_(plan_ids)))
        session.execute(delete(EsimProfile).where(EsimProfile.esim_id == esim_id))
