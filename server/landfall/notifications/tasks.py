from datetime import timedelta

from landfall.context import AppContext
from landfall.jobs.registry import handle_job, run_periodically
from landfall.notifications.push import delete_stale_pushes, send_pending_pushes
from landfall.notifications.service import SendPushes


@handle_job(SendPushes)
def send_pushes(context: AppContext, job: SendPushes) -> None:
    send_pending_pushes(context, job.push_token_ids)


@run_periodically(timedelta(hours=1))
def prune_pending_pushes(context: AppContext) -> None:
    with context.database.begin() as session:
        delete_stale_pushes(session)
