import hmac
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, Gauge, generate_latest
from redis import Redis, RedisError
from sqlalchemy import func, select

from landfall.dependencies import ContextDep
from landfall.errors import NotFoundError
from landfall.jobs.models import Job, JobStatus
from landfall.models import now_utc

JOB_COUNT = Gauge("landfall_jobs", "Unfinished jobs in the outbox", ["status"])
JOB_LAG = Gauge("landfall_job_lag_seconds", "Time for which the oldest due job has waited")

router = APIRouter(include_in_schema=False)


def is_redis_reachable(redis: Redis) -> bool:
    try:
        return bool(redis.ping())
    except RedisError:
        return False


@router.get("/health/live")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/health/ready")
def check_readiness(context: ContextDep) -> dict[str, str]:
    """Answer 503 without PostgreSQL. Without Redis the API still serves every request."""
    with context.database.connect() as connection:
        connection.execute(select(1))
    return {"status": "ok" if is_redis_reachable(context.redis) else "degraded"}


@router.get("/metrics")
def export_metrics(context: ContextDep, authorization: Annotated[str, Header()] = "") -> Response:
    expected_header = f"Bearer {context.settings.metrics_token.get_secret_value()}"
    if not hmac.compare_digest(authorization.encode(), expected_header.encode()):
        raise NotFoundError
    now = now_utc()
    with context.database.connect() as connection:
        for status in (JobStatus.PENDING, JobStatus.FAILED):
            count = connection.execute(select(func.count()).where(Job.status == status))
            JOB_COUNT.labels(status).set(count.scalar_one())
        oldest_run_at = connection.scalar(
            select(func.min(Job.run_at)).where(Job.status == JobStatus.PENDING, Job.run_at <= now)
        )
    JOB_LAG.set((now - (oldest_run_at or now)).total_seconds())
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
