"""Reads of companions with the plans that their buyer assigned to them."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Row, bindparam, select, true

from landfall.catalog.models import Destination
from landfall.catalog.summaries import DESTINATION_COLUMNS, build_destination_summary
from landfall.companions.models import Companion
from landfall.companions.schemas import AssignedPlan, ClaimStatus, CompanionResponse
from landfall.companions.tokens import build_claim_url
from landfall.esims.models import Esim, PlanInstance
from landfall.models import now_utc
from landfall.settings import Settings

MAX_LISTED_PLANS = 10
UNCLAIMED_STATUSES = (ClaimStatus.WAITING, ClaimStatus.EXPIRED)

CompanionRow = Row[*tuple[Any, ...]]

IS_REFUNDED = PlanInstance.refunded_at.is_not(None).label("is_refunded")
ASSIGNED_PLANS = (
    select(
        PlanInstance.order_id,
        PlanInstance.plan_id,
        PlanInstance.destination_id,
        PlanInstance.data_mb,
        PlanInstance.validity_days,
        PlanInstance.created_at,
        PlanInstance.delivered_at.is_not(None).label("is_delivered"),
        IS_REFUNDED,
    )
    # What a companion buys for themselves after the claim is not the buyer's to see.
    .where(PlanInstance.esim_id == Esim.id, PlanInstance.buyer_user_id == Companion.user_id)
    .order_by(IS_REFUNDED, PlanInstance.created_at.desc())
    .limit(MAX_LISTED_PLANS)
    .correlate(Esim, Companion)
    .lateral("assigned")
)
SELECT_COMPANIONS = (
    select(
        Companion.id,
        Companion.name,
        Companion.phone,
        Companion.encrypted_claim_token,
        Companion.claim_expires_at,
        Esim.id.label("esim_id"),
        Esim.claimed_at,
        Esim.installed_at,
        ASSIGNED_PLANS,
        *DESTINATION_COLUMNS,
    )
    .outerjoin_from(Companion, Esim, Esim.companion_id == Companion.id)
    .outerjoin(ASSIGNED_PLANS, true())
    .outerjoin(Destination, Destination.id == ASSIGNED_PLANS.c.destination_id)
    .order_by(
        Companion.created_at, ASSIGNED_PLANS.c.is_refunded, ASSIGNED_PLANS.c.created_at.desc()
    )
)
SELECT_COMPANION = SELECT_COMPANIONS.where(Companion.id == bindparam("companion_id"))
SELECT_USER_COMPANIONS = SELECT_COMPANIONS.where(
    Companion.user_id == bindparam("user_id"), Companion.deleted_at.is_(None)
)


@dataclass(frozen=True)
class CompanionDetails:
    row: CompanionRow
    plans: list[AssignedPlan]

    @property
    def claim_status(self) -> ClaimStatus:
        if self.row.claimed_at is not None:
            return ClaimStatus.CLAIMED
        if not self.plans:
            return ClaimStatus.NO_PLAN
        if all(plan.is_refunded for plan in self.plans):
            return ClaimStatus.REFUNDED
        if self.row.claim_expires_at is not None and now_utc() >= self.row.claim_expires_at:
            return ClaimStatus.EXPIRED
        return ClaimStatus.WAITING

    @property
    def can_edit_phone(self) -> bool:
        return self.row.claimed_at is None and self.row.installed_at is None

    @property
    def has_delivered_plan(self) -> bool:
        return any(plan.is_delivered for plan in self.plans)


def group_companion_rows(rows: Iterable[CompanionRow]) -> list[CompanionDetails]:
    """Group rows of `SELECT_COMPANIONS`, which has one row per companion and plan."""
    rows_by_id: dict[UUID, list[CompanionRow]] = defaultdict(list)
    for row in rows:
        rows_by_id[row.id].append(row)
    return [
        CompanionDetails(group[0], [build_assigned_plan(row) for row in group if row.order_id])
        for group in rows_by_id.values()
    ]


def build_assigned_plan(row: CompanionRow) -> AssignedPlan:
    return AssignedPlan(
        order_id=row.order_id,
        plan_id=row.plan_id,
        destination=build_destination_summary(row),
        data_mb=row.data_mb,
        validity_days=row.validity_days,
        created_at=row.created_at,
        is_delivered=row.is_delivered,
        is_refunded=row.is_refunded,
    )


def build_companion(settings: Settings, details: CompanionDetails) -> CompanionResponse:
    row, status = details.row, details.claim_status
    is_waiting = status == ClaimStatus.WAITING
    is_visible = status != ClaimStatus.CLAIMED and details.has_delivered_plan
    return CompanionResponse(
        id=row.id,
        name=row.name,
        phone=row.phone,
        can_edit_phone=details.can_edit_phone,
        can_delete=status not in UNCLAIMED_STATUSES,
        claim_status=status,
        claim_url=build_claim_url(settings, row.encrypted_claim_token) if is_waiting else None,
        claim_expires_at=row.claim_expires_at if status in UNCLAIMED_STATUSES else None,
        claimed_at=row.claimed_at,
        esim_id=row.esim_id if is_visible else None,
        plans=details.plans,
    )


def load_companions(
    connection: Connection, settings: Settings, user_id: UUID
) -> list[CompanionResponse]:
    rows = connection.execute(SELECT_USER_COMPANIONS, {"user_id": user_id}).all()
    return [build_companion(settings, details) for details in group_companion_rows(rows)]


def load_companion_details(connection: Connection, companion_id: UUID) -> CompanionDetails:
    rows = connection.execute(SELECT_COMPANION, {"companion_id": companion_id})
    return group_companion_rows(rows)[0]
