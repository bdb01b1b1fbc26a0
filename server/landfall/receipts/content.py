"""The text of a receipt, in the buyer's language."""

from dataclasses import dataclass
from datetime import datetime
from itertools import chain
from uuid import UUID

from babel.dates import format_date
from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.catalog.models import Destination
from landfall.catalog.names import translate_destination_name
from landfall.companions.models import Companion
from landfall.formatting import format_data_amount, format_money
from landfall.i18n import N_, Locale, translate, translate_plural
from landfall.orders.models import Order, OrderKind, OrderStatus
from landfall.orders.receipt_links import format_receipt_number
from landfall.receipts.fonts import select_printable_name
from landfall.settings import Settings
from landfall.users.models import User

SHOWN_DIGIT_COUNT = 4
STATUS_LABELS = {
    OrderStatus.PAID: N_("Paid"),
    OrderStatus.REFUND_REQUESTED: N_("Refund requested"),
    OrderStatus.REFUNDED: N_("Refunded"),
}

# A label and its value.
Row = tuple[str, str]


@dataclass(frozen=True, kw_only=True)
class Section:
    heading: str
    rows: list[Row]
    total_row: Row | None = None


@dataclass(frozen=True, kw_only=True)
class Receipt:
    locale: Locale
    title: str
    number: str
    status: str
    sections: list[Section]
    footer_lines: list[str]

    def list_texts(self) -> list[str]:
        texts = [self.title, self.number, self.status, *self.footer_lines]
        for section in self.sections:
            texts += [section.heading, *chain(*section.rows), *(section.total_row or ())]
        return texts


def load_receipt(session: Session, settings: Settings, order_id: UUID) -> Receipt | None:
    """Return None unless the order was paid."""
    row = session.execute(
        select(Order, Destination.name, User.locale, Companion.phone)
        .join(Destination, Destination.id == Order.destination_id)
        .join(User, User.id == Order.user_id)
        .outerjoin(Companion, Companion.id == Order.assignee_id)
        .where(Order.id == order_id)
    ).one_or_none()
    if row is None:
        return None
    order, destination_name, locale, companion_phone = row
    if order.receipt_number is None:
        return None
    sections = [
        describe_plan(order, destination_name, companion_phone, locale),
        describe_amounts(order, locale),
        describe_payment(order, locale),
    ]
    if order.refund_requested_at:
        sections.append(describe_refund(order, locale))
    return Receipt(
        locale=locale,
        title=translate("Receipt", locale),
        number=format_receipt_number(order.receipt_number),
        status=translate(STATUS_LABELS[order.status], locale),
        sections=sections,
        footer_lines=[
            settings.seller_name,
            settings.seller_address,
            translate("VAT ID {vat_id}", locale, vat_id=settings.seller_vat_id),
            settings.support_email,
        ],
    )


def describe_traveller(name: str | None, phone: str | None, locale: Locale) -> str | None:
    """Identify a companion by name, or by number if the fonts lack its script, as for Chinese."""
    if not name or not phone:
        return None
    return select_printable_name(name) or translate(
        "Number ending in {digits}", locale, digits=phone[-SHOWN_DIGIT_COUNT:]
    )


def describe_plan(
    order: Order, destination_name: str, companion_phone: str | None, locale: Locale
) -> Section:
    validity = translate_plural(
        "{count} day from first connection",
        "{count} days from first connection",
        order.validity_days,
        locale,
    )
    values = {
        N_("Destination"): translate_destination_name(
            order.destination_id, destination_name, locale
        ),
        N_("Data"): format_data_amount(order.data_mb, locale),
        N_("Validity"): validity,
        N_("Traveller"): describe_traveller(order.assignee_name, companion_phone, locale),
    }
    heading = N_("Data top-up") if order.kind is OrderKind.TOP_UP else N_("Prepaid data plan")
    return Section(heading=translate(heading, locale), rows=translate_rows(values, locale))


def describe_amounts(order: Order, locale: Locale) -> Section:
    values = {
        N_("Subtotal"): format_money(order.subtotal_cents, locale),
        N_("First-order discount"): format_nonzero_money(-order.discount_cents, locale),
        N_("Credit"): format_nonzero_money(-order.credit_used_cents, locale),
    }
    return Section(
        heading=translate("Price", locale),
        rows=translate_rows(values, locale),
        total_row=(translate("Total", locale), format_money(order.total_cents, locale)),
    )


def describe_payment(order: Order, locale: Locale) -> Section:
    values = {
        N_("Paid on"): format_day(order.paid_at, locale),
        N_("Payment reference"): order.payment_ref,
        N_("Order"): str(order.id),
    }
    return Section(heading=translate("Payment", locale), rows=translate_rows(values, locale))


def describe_refund(order: Order, locale: Locale) -> Section:
    values = {N_("Requested on"): format_day(order.refund_requested_at, locale)}
    if order.refunded_at:
        values |= {
            N_("Refunded on"): format_day(order.refunded_at, locale),
            N_("Amount refunded"): format_nonzero_money(order.total_cents, locale),
            N_("Credit returned"): format_nonzero_money(order.credit_used_cents, locale),
        }
    return Section(heading=translate("Refund", locale), rows=translate_rows(values, locale))


def translate_rows(values: dict[str, str | None], locale: Locale) -> list[Row]:
    """Translate the labels, and leave out those without a value."""
    return [(translate(label, locale), value) for label, value in values.items() if value]


def format_nonzero_money(cents: int, locale: Locale) -> str | None:
    return format_money(cents, locale) if cents else None


def format_day(moment: datetime | None, locale: Locale) -> str | None:
    return format_date(moment, "long", locale) if moment else None
