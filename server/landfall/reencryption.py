"""Moves stored values from `fallback_encryption_secret` to `encryption_secret`."""

from collections import Counter
from collections.abc import Iterator
from contextlib import closing
from enum import StrEnum
from uuid import UUID

import typer
from cryptography.exceptions import InvalidTag
from sqlalchemy import Connection, select, update
from sqlalchemy.orm import InstrumentedAttribute

from landfall.companions.models import Companion
from landfall.context import AppContext, load_context
from landfall.encryption import decrypt_text, decrypt_with_secret, encrypt_text
from landfall.esims.models import Esim
from landfall.settings import Settings

EncryptedColumn = InstrumentedAttribute[bytes | None]

ENCRYPTED_COLUMNS: tuple[EncryptedColumn, ...] = (
    Esim.encrypted_activation,
    Companion.encrypted_claim_token,
)
BATCH_SIZE = 1000

commands = typer.Typer()


class Outcome(StrEnum):
    CURRENT = "already current"
    REENCRYPTED = "re-encrypted"
    UNREADABLE = "unreadable"


def iterate_values(connection: Connection, column: EncryptedColumn) -> Iterator[tuple[UUID, bytes]]:
    id_column = column.class_.id
    statement = select(id_column, column).where(column.is_not(None))
    statement = statement.order_by(id_column).limit(BATCH_SIZE)
    rows = connection.execute(statement).all()
    while rows:
        yield from rows
        rows = connection.execute(statement.where(id_column > rows[-1].id)).all()


def is_current(settings: Settings, value: bytes) -> bool:
    try:
        decrypt_with_secret(settings.encryption_secret, value)
    except InvalidTag:
        return False
    return True


def reencrypt_value(
    connection: Connection, settings: Settings, column: EncryptedColumn, row_id: UUID, value: bytes
) -> Outcome:
    if is_current(settings, value):
        return Outcome.CURRENT
    try:
        new_value = encrypt_text(settings, decrypt_text(settings, value))
    except InvalidTag:
        return Outcome.UNREADABLE
    # The comparison keeps a value that a request or a job has written since it was read.
    connection.execute(
        update(column.class_)
        .where(column.class_.id == row_id, column == value)
        .values({column: new_value})
    )
    return Outcome.REENCRYPTED


def reencrypt_values(context: AppContext) -> Counter[Outcome]:
    """Commit each row on its own, so that the server can keep running."""
    with context.database.connect() as connection:
        return Counter(
            reencrypt_value(connection, context.settings, column, row_id, value)
            for column in ENCRYPTED_COLUMNS
            for row_id, value in iterate_values(connection, column)
        )


@commands.command("reencrypt")
def run_reencryption() -> None:
    """Encrypt all stored values with ENCRYPTION_SECRET. Exits with 1 if one is unreadable."""
    with closing(load_context()) as context:
        counts = reencrypt_values(context)
    typer.echo(", ".join(f"{counts[outcome]} {outcome}" for outcome in Outcome))
    if counts[Outcome.UNREADABLE]:
        raise SystemExit("Set FALLBACK_ENCRYPTION_SECRET to the secret of the unreadable values.")
