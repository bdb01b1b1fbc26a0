"""The two ways in which a route requires a session.

A write takes `user: CurrentUserDep` and opens `context.database.begin()`. A read takes
`reader: ReaderDep`, which checks the session on the connection that the route then queries, and is
decorated with `run_on_read_thread`.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import Connection

from landfall.context import AppContext
from landfall.dependencies import get_context
from landfall.errors import InvalidSessionError
from landfall.users.sessions import (
    CurrentUser,
    SessionStatement,
    UserRow,
    authenticate_session,
    decode_session_id,
    load_session_row,
)

__all__ = ["CurrentUser", "CurrentUserDep", "OptionalUserDep", "Reader", "ReaderDep"]


@dataclass(frozen=True, slots=True)
class Reader:
    context: AppContext
    session_id: UUID

    @contextmanager
    def connect(self) -> Iterator[tuple[Connection, CurrentUser]]:
        """Yield an autocommit connection and the user, or raise `InvalidSessionError`."""
        with self.context.database.connect() as connection:
            yield connection, authenticate_session(connection, self.session_id)

    def load_user_row(self, statement: SessionStatement) -> UserRow:
        """Check the session and read in one query: `statement` adds columns to `SELECT_SESSION`."""
        with self.context.database.connect() as connection:
            return load_session_row(connection, self.session_id, statement)


async def create_reader(request: Request) -> Reader:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    if scheme.lower() != "bearer":
        raise InvalidSessionError
    context = await get_context(request)
    return Reader(context, decode_session_id(context.settings, token))


class SessionBearer(HTTPBearer):
    """Declares the bearer scheme in OpenAPI without the cost of a second dependency."""

    async def __call__(self, request: Request) -> Reader:  # type: ignore[override]  # Not credentials
        return await create_reader(request)


ReaderDep = Annotated[Reader, Depends(SessionBearer(scheme_name="session"))]


def get_current_user(reader: ReaderDep) -> CurrentUser:
    with reader.connect() as (_, user):
        return user


async def get_optional_user(request: Request) -> CurrentUser | None:
    try:
        return await run_in_threadpool(get_current_user, await create_reader(request))
    except InvalidSessionError:
        return None


CurrentUserDep = Annotated[CurrentUser, Depends(get_current_user)]
OptionalUserDep = Annotated[CurrentUser | None, Depends(get_optional_user)]
