from fastapi import APIRouter, Response, status
from sqlalchemy import delete

from landfall.auth.accounts import get_or_create_user
from landfall.auth.codes import CODE_LIFETIME, RESEND_DELAY, consume_code, send_code
from landfall.auth.profile import SELECT_SESSION_PROFILE, build_profile, load_profile
from landfall.auth.schemas import (
    CreatedSession,
    SentSignInCode,
    SessionRequest,
    SignInCodeRequest,
    UserProfile,
    UserUpdate,
)
from landfall.dependencies import ClientAddressDep, ContextDep, LocaleDep
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.read_threads import run_on_read_thread
from landfall.referrals.service import apply_referral_code
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep
from landfall.users.models import UserSession
from landfall.users.service import lock_user
from landfall.users.sessions import issue_session_token

router = APIRouter(prefix="/v1")


@router.post("/auth/codes")
async def request_sign_in_code(
    body: SignInCodeRequest,
    context: ContextDep,
    locale: LocaleDep,
    client_address: ClientAddressDep,
) -> SentSignInCode:
    """Errors: `invalid_phone`, `phone_cannot_receive_sms`, `rate_limited`, `sms_unavailable`."""
    await send_code(context, body.phone, client_address, locale)
    return SentSignInCode(
        phone=body.phone,
        resend_after_seconds=RESEND_DELAY.seconds,
        expires_after_seconds=CODE_LIFETIME.seconds,
    )


@router.post("/auth/sessions")
def create_session(body: SessionRequest, context: ContextDep, locale: LocaleDep) -> CreatedSession:
    """Errors: `malformed_code`, `wrong_code`, `code_expired`, `too_many_attempts`."""
    consume_code(context, body.phone, body.code)
    with context.database.begin() as session:
        user_id = get_or_create_user(session, context.settings, body.phone, locale).id
        token = issue_session_token(session, context.settings, user_id)
    # A transaction of its own, because a referral locks both users in the order of their ids.
    with context.database.begin() as session:
        referral_result = (
            apply_referral_code(session, user_id, body.referral_code)
            if body.referral_code
            else None
        )
    with context.database.connect() as connection:
        profile = load_profile(connection, user_id)
    return CreatedSession(token=token, user=profile, referral_result=referral_result)


@router.delete("/auth/sessions/current", status_code=status.HTTP_204_NO_CONTENT)
def delete_current_session(user: CurrentUserDep, context: ContextDep) -> None:
    """Sign out, which also removes the push tokens registered under this session."""
    with context.database.begin() as session:
        session.execute(delete(UserSession).filter_by(id=user.session_id))
        publish_change(session, user.id, [Topic.ME])


@router.get("/me", response_model=UserProfile, tags=[Topic.ME, Topic.CREDIT])
@run_on_read_thread
def get_me(reader: ReaderDep) -> Response:
    return render_json(build_profile(reader.load_user_row(SELECT_SESSION_PROFILE)))


@router.patch("/me", tags=[Topic.ME])
def update_me(body: UserUpdate, user: CurrentUserDep, context: ContextDep) -> UserProfile:
    with context.database.begin() as session:
        lock_user(session, user.id).locale = body.locale
        publish_change(session, user.id, [Topic.ME])
    with context.database.connect() as connection:
        return load_profile(connection, user.id)
