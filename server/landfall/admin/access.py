"""The session cookie and the CSRF check that guard the back office."""

import hmac
from dataclasses import dataclass
from typing import Annotated

from fastapi import Cookie, Depends, Form, Response

from landfall.admin.agents import SESSION_LIFETIME, find_signed_in_agent
from landfall.admin.models import Agent
from landfall.dependencies import ContextDep
from landfall.encryption import compute_keyed_hash
from landfall.errors import ForbiddenError, InvalidSessionError
from landfall.settings import Settings

COOKIE_NAME = "landfall_agent"

CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME)]


class StaleFormError(ForbiddenError):
    message = "This form has expired. Go back, reload the page and try again."


@dataclass(frozen=True)
class AgentContext:
    """The signed-in agent of a request, and the CSRF token for the forms of its page."""

    agent: Agent
    csrf_token: str


def compute_csrf_token(settings: Settings, cookie_token: str) -> str:
    return compute_keyed_hash(settings.session_secret, "csrf", cookie_token)


def set_session_cookie(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path="/admin",
        secure=settings.public_base_url.startswith("https://"),
        httponly=True,
        samesite="lax",
    )


def require_agent(context: ContextDep, token: CookieToken = "") -> AgentContext:
    with context.database.begin() as session:
        agent = find_signed_in_agent(session, context.settings, token)
    if agent is None:
        raise InvalidSessionError
    return AgentContext(agent, compute_csrf_token(context.settings, token))


async def require_csrf_token(
    context: ContextDep, token: CookieToken = "", csrf_token: Annotated[str, Form()] = ""
) -> None:
    expected_token = compute_csrf_token(context.settings, token)
    if not token or not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise StaleFormError


AgentContextDep = Annotated[AgentContext, Depends(require_agent)]
