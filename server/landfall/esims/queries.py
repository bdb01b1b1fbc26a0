"""My eSIMs: one query, whose size does not grow with the number of past plans."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, any_, func, select
from sqlalchemy.orm import aliased

from landfall.errors import NotFoundError
from landfall.esims.activation import decrypt_activation
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.plan_queries import SELECT_PLANS, PlanRow, build_plan_instance
from landfall.esims.schemas import EsimCompanion, EsimResponse, PlanInstanceResponse
from landfall.esims.status import PlanState, count_replacements_left, derive_esim_status
from landfall.models import now_utc
from landfall.settings import Settings

RECENT_ENDED_PLAN_COUNT = 3

Candidate = aliased(PlanInstance, name="candidate")
SELECT_CANDIDATE_IDS = (
    select(Candidate.id)
    .where(Candidate.esim_id == Esim.id, Candidate.delivered_at.is_not(None))
    .correlate(Esim)
)
CURRENT_PLAN_IDS = SELECT_CANDIDATE_IDS.where(Candidate.ended_at.is_(None))
# The extra row tells whether more past plans exist.
RECENT_ENDED_PLAN_IDS = (
    SELECT_CANDIDATE_IDS.where(Candidate.ended_at.is_not(None))
    .order_by(Candidate.ended_at.desc())
    .limit(RECENT_ENDED_PLAN_COUNT + 1)
)
LISTED_PLAN_IDS = func.array_cat(
    func.array(CURRENT_PLAN_IDS.scalar_subquery()),
    func.array(RECENT_ENDED_PLAN_IDS.scalar_subquery()),
)
SELECT_ESIMS_WITH_PLANS = (
    SELECT_PLANS.add_columns(
        Esim.companion_id,
        Esim.companion_name,
        Esim.iccid,
        Esim.encrypted_activation,
        Esim.replacement_pending,
        Esim.replacement_times,
        Esim.installed_at,
        Esim.last_attach_country,
        Esim.last_attach_at,
    )
    .where(PlanInstance.id == any_(LISTED_PLAN_IDS))
    .order_by(
        Esim.companion_name.nulls_first(),
        Esim.installed_at.desc().nulls_last(),
        Esim.id,
        PlanInstance.ended_at.desc().nulls_first(),
        PlanInstance.started_at.desc().nulls_last(),
        PlanInstance.created_at,
    )
)


def load_esims(connection: Connection, settings: Settings, user_id: UUID) -> list[EsimResponse]:
    rows_by_esim_id: dict[UUID, list[PlanRow]] = defaultdict(list)
    for row in connection.execute(SELECT_ESIMS_WITH_PLANS, {"user_id": user_id}).all():
        rows_by_esim_id[row.esim_id].append(row)
    now = now_utc()
    return [build_esim(settings, user_id, rows, now) for rows in rows_by_esim_id.values()]


def load_esim(
    connection: Connection, settings: Settings, user_id: UUID, esim_id: UUID
) -> EsimResponse:
    for esim in load_esims(connection, settings, user_id):
        if esim.id == esim_id:
            return esim
    raise NotFoundError


def build_esim(
    settings: Settings, user_id: UUID, rows: list[PlanRow], now: datetime
) -> EsimResponse:
    current_plans: list[PlanInstanceResponse] = []
    ended_plans: list[PlanInstanceResponse] = []
    for plan in (build_plan_instance(row, now) for row in rows):
        is_current = plan.state in (PlanState.ACTIVE, PlanState.QUEUED)
        (current_plans if is_current else ended_plans).append(plan)
    plans = current_plans + ended_plans[:RECENT_ENDED_PLAN_COUNT]
    esim = rows[0]
    activation = decrypt_activation(settings, esim.encrypted_activation)
    return EsimResponse(
        id=esim.esim_id,
        owner_user_id=user_id,
        companion=(
            EsimCompanion(id=esim.companion_id, name=esim.companion_name)
            if esim.companion_name
            else None
        ),
        status=derive_esim_status(
            is_installed=esim.installed_at is not None, plan_states=[plan.state for plan in plans]
        ),
        installed_at=esim.installed_at,
        last_attach_country=esim.last_attach_country,
        last_attach_at=esim.last_attach_at,
        iccid=esim.iccid,
        **vars(activation),
        replacement_pending=esim.replacement_pending,
        replacements_left=count_replacements_left(esim.replacement_times, now),
        plan_instances=plans,
        has_more_past_plans=len(ended_plans) > RECENT_ENDED_PLAN_COUNT,
    )
