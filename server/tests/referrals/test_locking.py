from uuid import UUID

import pytest
from sqlalchemy import event

from landfall.referrals.service import lock_buyer
from tests.helpers.referrals import apply_code
from tests.helpers.users import create_signed_in_user

LOWER_ID = UUID(int=1)
HIGHER_ID = UUID(int=2)


@pytest.mark.parametrize(
    ("referee_id", "referrer_id"), [(LOWER_ID, HIGHER_ID), (HIGHER_ID, LOWER_ID)]
)
def test_referee_and_referrer_are_locked_in_id_order(context, client, referee_id, referrer_id):
    referrer = create_signed_in_user(context, id=referrer_id)
    apply_code(client, create_signed_in_user(context, id=referee_id), referrer.referral_code)
    locked_ids = []

    @event.listens_for(context.database.engine, "before_cursor_execute")
    def record_lock(connection, cursor, statement, parameters, *arguments):
        if statement.endswith("FOR NO KEY UPDATE"):
            locked_ids.extend(parameters.values())

    with context.database.begin() as session:
        lock_buyer(session, referee_id)

    assert locked_ids == [LOWER_ID, HIGHER_ID]
