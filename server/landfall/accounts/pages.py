"""Account deletion without the app: number, code, review, confirmation.

The steps carry their state in the form. Without a cookie, there is no request to forge.
"""

from datetime import timedelta
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.service import OpenOrdersError, delete_account, load_deletion_preview
from landfall.auth.codes import consume_code, normalize_code, send_code
from landfall.catalog.names import translate_destination_name
from landfall.context import AppContext
from landfall.dependencies import ClientAddressDep, ContextDep, LocaleDep
from landfall.encryption import sign_claims, verify_claims
from landfall.errors import ApiError, NotFoundError
from landfall.formatting import format_data_amount, format_money
from landfall.i18n import N_, Locale
from landfall.orders.models import Order
from landfall.pages.rendering import render_page
from landfall.phone_numbers import format_phone, normalize_mobile_phone
from landfall.refunds.service import request_refund
from landfall.users.models import User

TOKEN_PURPOSE = "account deletion"  # noqa: S105 (not a secret)
REVIEW_LIFETIME = timedelta(minutes=15)

FormText = Annotated[str, Form(max_length=500)]

router = APIRouter(prefix="/delete-account", include_in_schema=False)
render_step = partial(render_page, "landfall.accounts")


class NoAccountError(NotFoundError):
    message = N_("This number has no Landfall account, so there is nothing to delete.")


class ReviewExpiredError(ApiError):
    code = "review_expired"
    message = N_("For your safety, please confirm your number again.")


def issue_review_token(context: AppContext, phone: str) -> str:
    with context.database.connect() as connection:
        user = connection.execute(select(User.id, User.signed_up_at).filter_by(phone=phone)).first()
    if user is None:
        raise NoAccountError
    claims = {"sub": str(user.id), "signed_up_at": user.signed_up_at.isoformat()}
    return sign_claims(context.settings, TOKEN_PURPOSE, claims, REVIEW_LIFETIME)


def verify_review_token(context: AppContext, token: str) -> UUID:
    """Return the user's id, unless the account has been deleted since the token was issued."""
    claims = verify_claims(context.settings, TOKEN_PURPOSE, token)
    if claims is None:
        raise ReviewExpiredError
    with context.database.begin() as session:
        user = session.get_one(User, UUID(claims["sub"]))
    if user.deleted_at or user.signed_up_at.isoformat() != claims["signed_up_at"]:
        raise ReviewExpiredError
    return user.id


def is_current_account_order(session: Session, user_id: UUID, order_id: UUID) -> bool:
    statement = (
        select(Order.id)
        .join(User)
        .where(Order.id == order_id, User.id == user_id, Order.created_at >= User.signed_up_at)
    )
    return session.scalar(statement) is not None


def render_error(template_name: str, error: ApiError, locale: Locale, **values: str) -> Response:
    message = error.translate_message(locale)
    return render_step(
        template_name, locale=locale, status_code=error.status_code, error=message, **values
    )


def render_review(context: AppContext, token: str, locale: Locale) -> Response:
    user_id = verify_review_token(context, token)
    with context.database.connect() as connection:
        preview = load_deletion_preview(connection, user_id)
    return render_step(
        "review.html",
        locale=locale,
        preview=preview,
        token=token,
        open_orders_message=OpenOrdersError().translate_message(locale),
        format_money=format_money,
        format_data_amount=format_data_amount,
        translate_destination_name=translate_destination_name,
    )


@router.get("")
def show_deletion_page(locale: LocaleDep) -> Response:
    return render_step("phone.html", locale=locale, phone="", error=None)


@router.post("/code")
async def send_deletion_code(
    context: ContextDep, locale: LocaleDep, client_address: ClientAddressDep, phone: FormText = ""
) -> Response:
    try:
        normalized_phone = normalize_mobile_phone(phone)
        await send_code(context, normalized_phone, client_address, locale)
    except ApiError as error:
        return render_error("phone.html", error, locale, phone=phone)
    return render_step("code.html", locale=locale, phone=format_phone(normalized_phone), error=None)


@router.post("/review")
def review_deletion(
    context: ContextDep, locale: LocaleDep, phone: FormText = "", code: FormText = ""
) -> Response:
    try:
        normalized_phone = normalize_mobile_phone(phone)
        consume_code(context, normalized_phone, normalize_code(code))
        return render_review(context, issue_review_token(context, normalized_phone), locale)
    except NoAccountError as error:
        return render_error("phone.html", error, locale, phone=phone)
    except ApiError as error:
        return render_error("code.html", error, locale, phone=phone)


@router.post("/refund")
def request_refund_before_deletion(
    context: ContextDep, locale: LocaleDep, token: FormText, order_id: Annotated[UUID, Form()]
) -> Response:
    try:
        user_id = verify_review_token(context, token)
        with context.database.begin() as session:
            if not is_current_account_order(session, user_id, order_id):
                raise NotFoundError
            request_refund(session, order_id)
        return render_review(context, token, locale)
    except ApiError as error:
        return render_error("phone.html", error, locale, phone="")


@router.post("/confirm")
def confirm_deletion(context: ContextDep, locale: LocaleDep, token: FormText) -> Response:
    try:
        user_id = verify_review_token(context, token)
        with context.database.begin() as session:
            delete_account(session, user_id)
    except ApiError as error:
        return render_error("phone.html", error, locale, phone="")
    return render_step("deleted.html", locale=locale)
