from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response

from landfall.dependencies import ContextDep
from landfall.errors import InvalidFieldError
from landfall.esims import plan_queries, queries, service, top_ups, usage_queries
from landfall.esims.models import Esim
from landfall.esims.schemas import (
    DailyUsage,
    EsimList,
    EsimResponse,
    MarkInstalledRequest,
    PlanInstancePage,
    ReplaceProfileRequest,
    TopUpOptions,
)
from landfall.live.topics import Topic
from landfall.paging import PageDep
from landfall.read_threads import run_on_read_thread
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep

router = APIRouter(prefix="/v1", tags=[Topic.ESIMS])


@router.get("/esims", response_model=EsimList)
@run_on_read_thread
def list_esims(reader: ReaderDep) -> Response:
    """List the eSIMs that have a delivered plan, with everything that installing them needs."""
    with reader.connect() as (connection, user):
        esims = queries.load_esims(connection, reader.context.settings, user.id)
    return render_json(EsimList(items=esims))


@router.get("/esims/{esim_id}/past-plans", response_model=PlanInstancePage)
@run_on_read_thread
def list_past_plans(esim_id: UUID, reader: ReaderDep, page: PageDep) -> Response:
    """List all depleted, expired and refunded plans, most recently bought first."""
    with reader.connect() as (connection, user):
        return render_json(plan_queries.load_past_plan_page(connection, user.id, esim_id, page))


@router.post("/esims/{esim_id}/installation", tags=[Topic.ORDERS, Topic.COMPANIONS])
def mark_esim_installed(
    esim_id: UUID, body: MarkInstalledRequest, user: CurrentUserDep, context: ContextDep
) -> EsimResponse:
    """Mark the eSIM as installed. The request is safe to repeat and to send late.

    It changes nothing if the profile `iccid` was replaced, or was deleted after `markedAt`.
    """
    with context.database.begin() as session:
        esim = service.lock_esim(session, Esim.id == esim_id, Esim.owner_user_id == user.id)
        service.mark_installed(session, esim, body.iccid, body.marked_at)
        session.flush()
        return queries.load_esim(session.connection(), context.settings, user.id, esim_id)


@router.post("/esims/{esim_id}/replacements")
def replace_esim_profile(
    esim_id: UUID, body: ReplaceProfileRequest, user: CurrentUserDep, context: ContextDep
) -> EsimResponse:
    """Request new activation details. The eSIM keeps its plans, and the old profile stops working.

    `replacementPending` stays true until the eSIM has a new `iccid` and the status `ready`.
    Repeating the request with the same `iccid` replaces nothing more.
    Error: 409 `replacement_limit_reached`.
    """
    with context.database.begin() as session:
        esim = service.lock_esim(session, Esim.id == esim_id, Esim.owner_user_id == user.id)
        service.request_replacement(session, esim, body.iccid)
        session.flush()
        return queries.load_esim(session.connection(), context.settings, user.id, esim_id)


@router.get("/plan-instances/{plan_instance_id}/daily-usage", response_model=DailyUsage)
@run_on_read_thread
def get_daily_usage(
    plan_instance_id: UUID,
    reader: ReaderDep,
    time_zone: Annotated[str, Query(alias="timeZone", max_length=64)] = "UTC",
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=90)] = 7,
) -> Response:
    """Return the usage on each of the last `dayCount` days in the IANA zone `timeZone`.

    The last day is today, or the day that the plan ended. A plan that has not started has no items.
    """
    zone = parse_time_zone(time_zone)
    with reader.connect() as (connection, user):
        usage = usage_queries.load_daily_usage(
            connection, user.id, plan_instance_id, day_count=day_count, time_zone=zone
        )
    return render_json(usage)


@router.get(
    "/plan-instances/{plan_instance_id}/top-up-options",
    response_model=TopUpOptions,
    tags=[Topic.CATALOG],
)
@run_on_read_thread
def get_top_up_options(plan_instance_id: UUID, reader: ReaderDep) -> Response:
    with reader.connect() as (connection, user):
        return render_json(top_ups.load_top_up_options(connection, user.id, plan_instance_id))


def parse_time_zone(name: str) -> ZoneInfo:
    try:
        return ZoneInfo(name)
    except (KeyError, ValueError, OSError):
        raise InvalidFieldError("timeZone", "must be an IANA time zone name") from None
