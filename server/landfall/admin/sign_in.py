from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response

from landfall.admin.access import (
    COOKIE_NAME,
    AgentContextDep,
    CookieToken,
    compute_csrf_token,
    require_agent,
    require_csrf_token,
    set_session_cookie,
)
from landfall.admin.agents import end_session, generate_token, sign_in_agent
from landfall.admin.models import AuditAction, AuditEntry
from landfall.admin.rendering import FormText, PageRoute, redirect_to, render_admin_page
from landfall.dependencies import ClientAddressDep, ContextDep
from landfall.errors import ApiError
from landfall.i18n import Locale
from landfall.settings import Settings

router = APIRouter(route_class=PageRoute)


def render_form(
    settings: Settings, token: str, email: str = "", error: ApiError | None = None
) -> Response:
    response = render_admin_page(
        "sign_in.html",
        None,
        error.status_code if error else 200,
        csrf_token=compute_csrf_token(settings, token),
        email=email,
        error=error.translate_message(Locale.EN) if error else None,
    )
    set_session_cookie(response, settings, token)
    return response


@router.get("/sign-in")
async def show_agent_sign_in(context: ContextDep, token: CookieToken = "") -> Response:
    """Set a cookie that names no session, to which the form's CSRF token is bound."""
    return render_form(context.settings, token or generate_token())


@router.post("/sign-in", dependencies=[Depends(require_csrf_token)])
def create_agent_session(
    email: FormText,
    password: Annotated[str, Form(max_length=1000)],
    token: CookieToken,
    context: ContextDep,
    client_address: ClientAddressDep,
) -> Response:
    try:
        session_token = sign_in_agent(context, email, password, client_address)
    except ApiError as error:
        return render_form(context.settings, token, email, error)
    response = redirect_to("/admin")
    set_session_cookie(response, context.settings, session_token)
    return response


@router.post("/sign-out", dependencies=[Depends(require_agent), Depends(require_csrf_token)])
def delete_agent_session(
    agent_context: AgentContextDep, token: CookieToken, context: ContextDep
) -> Response:
    with context.database.begin() as session:
        end_session(session, context.settings, token)
        session.add(AuditEntry(agent_id=agent_context.agent.id, action=AuditAction.SIGN_OUT))
    response = redirect_to("/admin/sign-in")
    response.delete_cookie(COOKIE_NAME, path="/admin")
    return response
