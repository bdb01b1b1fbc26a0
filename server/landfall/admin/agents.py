"""Agents' accounts and sessions, which share nothing with travellers' tokens."""

import secrets
from datetime import timedelta

from email_validator import validate_email
from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from landfall.admin.models import Agent, AgentSession, AuditAction, AuditEntry
from landfall.context import AppContext
from landfall.encryption import compute_keyed_hash
from landfall.errors import ApiError
from landfall.models import now_utc
from landfall.rate_limits import consume_rate_limit, reset_rate_limit
from landfall.settings import Settings
from landfall.text_input import normalize_characters

MIN_PASSWORD_LENGTH = 12
SESSION_LIFETIME = timedelta(hours=12)
FAILED_SIGN_INS_PER_AGENT = 5
FAILED_SIGN_IN_WINDOW = timedelta(minutes=15)

password_context = CryptContext(["pbkdf2_sha256"], pbkdf2_sha256__default_rounds=600_000)


class WrongCredentialsError(ApiError):
    code = "wrong_credentials"
    message = "The e-mail address or the password is wrong."


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(settings: Settings, token: str) -> str:
    return compute_keyed_hash(settings.session_secret, "agent session", token)


def normalize_login(email: str) -> str:
    return normalize_characters(email).strip().lower()


def find_agent(session: Session, email: str) -> Agent | None:
    return session.scalar(select(Agent).filter_by(email=normalize_login(email)))


def disable_agent(session: Session, agent: Agent) -> None:
    agent.password_hash = None
    session.execute(delete(AgentSession).filter_by(agent_id=agent.id))


def save_agent(session: Session, email: str, password: str) -> Agent:
    """Create the agent, or replace their password and end their sessions.

    Raises `ValueError` for an invalid `email` or a short `password`.
    """
    validate_email(normalize_login(email), check_deliverability=False)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    if agent := find_agent(session, email):
        disable_agent(session, agent)
    else:
        agent = Agent(email=normalize_login(email))
        session.add(agent)
    agent.password_hash = password_context.hash(password)
    return agent


def sign_in_agent(context: AppContext, email: str, password: str, client_address: str) -> str:
    """Return the token of a new session."""
    settings = context.settings
    login_hash = compute_keyed_hash(settings.session_secret, "login", normalize_login(email))
    agent_key = f"admin:agent:{login_hash}"
    address_limit = settings.admin_sign_ins_per_address_per_hour
    with context.database.begin() as session:
        consume_rate_limit(
            session, f"admin:address:{client_address}", address_limit, timedelta(hours=1)
        )
        consume_rate_limit(session, agent_key, FAILED_SIGN_INS_PER_AGENT, FAILED_SIGN_IN_WINDOW)
        agent = find_agent(session, email)

    # Given no hash, passlib verifies a dummy, so the response time reveals no accounts.
    is_verified = password_context.verify(password, agent.password_hash if agent else None)
    if agent is None or not is_verified:
        raise WrongCredentialsError

    token, now = generate_token(), now_utc()
    with context.database.begin() as session:
        reset_rate_limit(session, agent_key)
        session.execute(delete(AgentSession).where(AgentSession.expires_at < now))
        session.add(
            AgentSession(
                token_hash=hash_token(settings, token),
                agent_id=agent.id,
                expires_at=now + SESSION_LIFETIME,
            )
        )
        session.add(AuditEntry(agent_id=agent.id, action=AuditAction.SIGN_IN))
    return token


def find_signed_in_agent(session: Session, settings: Settings, token: str) -> Agent | None:
    return session.scalar(
        select(Agent)
        .join(AgentSession)
        .where(
            AgentSession.token_hash == hash_token(settings, token),
            AgentSession.expires_at > now_utc(),
            Agent.password_hash.is_not(None),
        )
    )


def end_session(session: Session, settings: Settings, token: str) -> None:
    session.execute(delete(AgentSession).filter_by(token_hash=hash_token(settings, token)))
