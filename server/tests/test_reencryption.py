from dataclasses import replace

import pytest
from pydantic import SecretStr
from sqlalchemy import LargeBinary, select

from landfall import reencryption
from landfall.esims.models import Esim
from landfall.metadata import metadata
from landfall.reencryption import ENCRYPTED_COLUMNS, Outcome, reencrypt_value, reencrypt_values
from tests.helpers.auth import sign_in
from tests.helpers.esims import (
    COMPANION_PHONE,
    get_claim_token,
    get_only_esim,
    list_esims,
    post_claim,
    post_replacement,
)
from tests.helpers.users import create_signed_in_user, delete_account

NEW_SECRET = SecretStr("new-encryption-secret-0123456789abcdef")


@pytest.fixture
def switch_secret(client, context):
    """Return a function that restarts the API with `NEW_SECRET`, and returns its context."""

    def switch(*, keep_fallback):
        fallback = context.settings.encryption_secret if keep_fallback else None
        values = {"encryption_secret": NEW_SECRET, "fallback_encryption_secret": fallback}
        settings = context.settings.model_copy(update=values)
        client.app.state.context = replace(context, settings=settings)
        return client.app.state.context

    return switch


@pytest.fixture
def rotate_secret(switch_secret, monkeypatch):
    monkeypatch.setattr(reencryption, "BATCH_SIZE", 1)

    def rotate():
        reencrypt_values(switch_secret(keep_fallback=True))
        switch_secret(keep_fallback=False)

    return rotate


def test_fallback_secret_reads_earlier_values(client, user, queued_plan, switch_secret):
    expected_esims = list_esims(client, user)

    switch_secret(keep_fallback=True)

    assert list_esims(client, user) == expected_esims


def test_rotation_keeps_activation_details(
    client, user, queued_plan, companion_plan, rotate_secret
):
    expected_esims = list_esims(client, user)

    rotate_secret()

    assert list_esims(client, user) == expected_esims


def test_rotation_keeps_claim_links(client, context, user, companion_plan, rotate_secret):
    companion = create_signed_in_user(context, COMPANION_PHONE)

    rotate_secret()

    assert post_claim(client, companion, get_claim_token(client, user)).status_code == 200


def test_rotation_keeps_the_history_of_a_deleted_account(
    client, fakes, user, queued_plan, rotate_secret
):
    delete_account(client, user).raise_for_status()

    rotate_secret()

    assert sign_in(client, fakes, user.phone)["user"]["firstOrderUsed"] is True


def test_second_run_changes_nothing(companion_plan, switch_secret):
    new_context = switch_secret(keep_fallback=True)
    reencrypt_values(new_context)

    assert reencrypt_values(new_context) == {Outcome.CURRENT: 2}


def test_value_of_an_unknown_secret_is_counted(queued_plan, switch_secret):
    assert reencrypt_values(switch_secret(keep_fallback=False)) == {Outcome.UNREADABLE: 1}


def test_concurrent_replacement_is_not_overwritten(
    client, context, fakes, run_jobs, user, queued_plan, switch_secret
):
    with context.database.connect() as connection:
        stale_row = connection.execute(select(Esim.id, Esim.encrypted_activation)).one()
    fakes.preset_next_profile(activation_string="LPA:1$smdp.example.com$NEW")
    post_replacement(client, user, get_only_esim(client, user))
    run_jobs()
    settings = switch_secret(keep_fallback=True).settings

    with context.database.connect() as connection:
        reencrypt_value(connection, settings, Esim.encrypted_activation, *stale_row)

    assert get_only_esim(client, user)["activationCode"] == "NEW"


def test_every_binary_column_is_reencrypted():
    columns = [column for table in metadata.tables.values() for column in table.columns]

    binary_names = {column.name for column in columns if isinstance(column.type, LargeBinary)}

    assert binary_names == {column.key for column in ENCRYPTED_COLUMNS}
