"""Reads for the Refer tab."""

from functools import lru_cache
from typing import Any

from sqlalchemy import (
    Connection,
    Row,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)

from landfall.catalog.models import Destination
from landfall.catalog.summaries import DESTINATION_COLUMNS, build_destination_summary
from landfall.credit.models import CreditEntry, CreditEntryKind
from landfall.credit.service import calculate_owed_cents, calculate_spendable_cents
from landfall.paging import PageRequest, apply_page, split_page
from landfall.referrals.models import Referral, ReferralState
from landfall.referrals.schemas import (
    CreditHistory,
    CreditHistoryItem,
    CreditHistoryKind,
    ReferralSummary,
)
from landfall.referrals.service import REFERRAL_CREDIT_CENTS
from landfall.settings import Settings
from landfall.users.dependencies import CurrentUser
from landfall.users.models import User
from landfall.users.sessions import SELECT_SESSION, UserRow

PHONE_SUFFIX_LENGTH = 4

IS_CURRENT_ACCOUNT_REFERRAL = Referral.created_at >= bindparam("signed_up_at")

FRIEND_COUNTS = (
    select(
        func.count().label("joined_count"),
        func.count().filter(Referral.state == ReferralState.CREDITED).label("ordered_count"),
    )
    .where(Referral.referrer_id == User.id, Referral.created_at >= User.signed_up_at)
    .correlate(User)
    .lateral("friends")
)
SELECT_SESSION_SUMMARY = SELECT_SESSION.join(FRIEND_COUNTS, true()).add_columns(
    User.referral_code, User.credit_cents, FRIEND_COUNTS
)

LEDGER_ROWS = select(
    CreditEntry.id,
    CreditEntry.created_at,
    cast(CreditEntry.kind, Text).label("kind"),
    CreditEntry.amount_cents,
    CreditEntry.referral_id,
    CreditEntry.order_id,
    CreditEntry.destination_id,
    CreditEntry.data_mb,
).where(
    CreditEntry.user_id == bindparam("user_id"),
    CreditEntry.created_at >= bindparam("signed_up_at"),
    CreditEntry.kind != CreditEntryKind.FORFEITED,
)

WAITING_FRIEND_ROWS = select(
    Referral.id,
    Referral.created_at,
    literal(CreditHistoryKind.WAITING.value),
    Referral.credit_cents,
    Referral.id.label("referral_id"),
    null(),
    null(),
    null(),
).where(
    Referral.referrer_id == bindparam("user_id"),
    IS_CURRENT_ACCOUNT_REFERRAL,
    Referral.state == ReferralState.PENDING,
)


def build_referral_summary(settings: Settings, row: UserRow) -> ReferralSummary:
    return ReferralSummary(
        code=row.referral_code,
        link=f"{settings.public_base_url}/r/{row.referral_code}",
        reward_cents=REFERRAL_CREDIT_CENTS,
        spendable_cents=calculate_spendable_cents(row.credit_cents),
        owed_cents=calculate_owed_cents(row.credit_cents),
        joined_count=row.joined_count,
        ordered_count=row.ordered_count,
    )


@lru_cache
def build_history_statement(page: PageRequest) -> Select[*tuple[Any, ...]]:
    """Page each source before merging them, so that the cost does not grow with the history."""
    history = union_all(
        apply_page(LEDGER_ROWS, page, CreditEntry.created_at, CreditEntry.id),
        apply_page(WAITING_FRIEND_ROWS, page, Referral.created_at, Referral.id),
    ).subquery()
    statement = (
        select(
            history,
            func.right(User.phone, PHONE_SUFFIX_LENGTH).label("friend_phone_suffix"),
            *DESTINATION_COLUMNS,
        )
        .outerjoin(Referral, (Referral.id == history.c.referral_id) & IS_CURRENT_ACCOUNT_REFERRAL)
        .outerjoin(User, User.id == Referral.referee_id)
        .outerjoin(Destination, Destination.id == history.c.destination_id)
    )
    return apply_page(statement, page, history.c.created_at, history.c.id)


def build_history_item(row: Row[*tuple[Any, ...]]) -> CreditHistoryItem:
    return CreditHistoryItem(
        id=row.id,
        created_at=row.created_at,
        kind=row.kind,
        amount_cents=row.amount_cents,
        friend_phone_suffix=row.friend_phone_suffix,
        order_id=row.order_id if row.destination_id else None,
        destination=build_destination_summary(row) if row.destination_id else None,
        data_mb=row.data_mb,
    )


def load_credit_history(
    connection: Connection, user: CurrentUser, page: PageRequest
) -> CreditHistory:
    parameters = {"user_id": user.id, "signed_up_at": user.signed_up_at}
    rows = connection.execute(build_history_statement(page), parameters).all()
    page_rows, next_cursor = split_page(rows, page)
    return CreditHistory(
        items=[build_history_item(row) for row in page_rows], next_cursor=next_cursor
    )
