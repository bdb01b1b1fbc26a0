from datetime import timedelta

from sqlalchemy import delete

from landfall.auth.models import SignInCode
from landfall.context import AppContext
from landfall.jobs.registry import run_periodically
from landfall.models import now_utc
from landfall.rate_limits import RateLimitCounter
from landfall.users.models import UserSession
from landfall.users.sessions import SESSION_IDLE_TIMEOUT


@run_periodically(timedelta(hours=1))
def prune_sign_in_records(context: AppContext) -> None:
    now = now_utc()
    for statement in (
        delete(SignInCode).where(SignInCode.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT),
    ):
        # Separate transactions, because sign-in locks rows of these tables in its own order.
        with context.database.begin() as session:
            session.execute(statement)
