from fastapi import APIRouter, Response

from landfall.dependencies import ContextDep
from landfall.live.topics import Topic
from landfall.paging import PageDep
from landfall.read_threads import run_on_read_thread
from landfall.referrals import service
from landfall.referrals.queries import (
    SELECT_SESSION_SUMMARY,
    build_referral_summary,
    load_credit_history,
)
from landfall.referrals.schemas import (
    CreditHistory,
    ReferralCodeRequest,
    ReferralCodeResponse,
    ReferralSummary,
)
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep

router = APIRouter()


@router.get("/v1/referrals/summary", response_model=ReferralSummary, tags=[Topic.CREDIT])
@run_on_read_thread
def get_referral_summary(reader: ReaderDep) -> Response:
    row = reader.load_user_row(SELECT_SESSION_SUMMARY)
    return render_json(build_referral_summary(reader.context.settings, row))


@router.post("/v1/referrals", tags=[Topic.ME])
def apply_referral_code(
    body: ReferralCodeRequest, user: CurrentUserDep, context: ContextDep
) -> ReferralCodeResponse:
    """Apply a friend's code. A refusal is a `result`, as it is at sign-in."""
    with context.database.begin() as session:
        return ReferralCodeResponse(result=service.apply_referral_code(session, user.id, body.code))


@router.get("/v1/credit/history", response_model=CreditHistory, tags=[Topic.CREDIT])
@run_on_read_thread
def list_credit_history(reader: ReaderDep, page: PageDep) -> Response:
    """List ledger entries and friends who have not ordered yet, newest first."""
    with reader.connect() as (connection, user):
        return render_json(load_credit_history(connection, user, page))
