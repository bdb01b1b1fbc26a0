"""The title and body of each kind of notification."""

from typing import Any, NamedTuple

from sqlalchemy import Row, select

from landfall.catalog.models import Destination
from landfall.catalog.names import translate_destination_name
from landfall.formatting import format_data_amount, format_money
from landfall.i18n import N_, translate, translate_plural
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.models import Notification

NotificationRow = Row[*tuple[Any, ...]]

SELECT_NOTIFICATIONS = select(
    *Notification.__table__.c, Destination.name.label("destination_name")
).outerjoin_from(Notification, Destination)


class NotificationText(NamedTuple):
    title: str
    body: str


TEMPLATES = {
    NotificationKind.ESIM_READY: NotificationText(
        N_("Your eSIM is ready"),
        N_("Install it over Wi-Fi before you travel. {destination} starts when you arrive."),
    ),
    NotificationKind.PLAN_ADDED: NotificationText(
        N_("{destination} plan added"),
        N_("It's on the eSIM you already have, so there is nothing to install."),
    ),
    NotificationKind.PROFILE_REPLACED: NotificationText(
        N_("Your new eSIM is ready"),
        N_("Install it over Wi-Fi. Your plans and remaining data are already on it."),
    ),
    NotificationKind.PLAN_STARTED: NotificationText(
        N_("{destination} plan started"), N_("You have {remaining} for {validity}.")
    ),
    NotificationKind.USAGE_THRESHOLD: NotificationText(
        N_("{threshold}% of {destination} used"), N_("{remaining} left.")
    ),
    NotificationKind.PLAN_DEPLETED: NotificationText(
        N_("{destination} data used up"), N_("This plan has no data left.")
    ),
    NotificationKind.PLAN_EXPIRING: NotificationText(
        N_("One day left on {destination}"), N_("This plan ends within 24 hours.")
    ),
    NotificationKind.COMPANION_CLAIMED: NotificationText(
        N_("{name} claimed their eSIM"), N_("They now manage it on their own phone.")
    ),
    NotificationKind.COMPANION_PLAN_REFUNDED: NotificationText(
        N_("{destination} plan removed"),
        N_("The person who bought it for you was refunded, so its data has stopped."),
    ),
    NotificationKind.REFERRAL_CREDITED: NotificationText(
        N_("You earned {amount}"), N_("A friend placed a first order.")
    ),
    NotificationKind.REFERRAL_REVERSED: NotificationText(
        N_("{amount} credit reversed"), N_("A friend's first order was refunded.")
    ),
    NotificationKind.ORDER_REFUNDED: NotificationText(
        N_("Your refund is on its way"), N_("{amount} goes back to your payment method.")
    ),
    NotificationKind.LATE_PAYMENT_RETURNED: NotificationText(
        N_("We returned your payment"),
        N_("It arrived after the order had closed, so {amount} goes back to your payment method."),
    ),
}


COMPANION_ESIM_READY_TEMPLATE = NotificationText(
    N_("The eSIM for {name} is ready"), N_("Share the link so that they can install it.")
)


def render_notification(row: NotificationRow, locale: str) -> NotificationText:
    """Render a row of `SELECT_NOTIFICATIONS`."""
    values = format_values(row, locale)
    if row.companion_name and row.kind == NotificationKind.ESIM_READY:
        return NotificationText(
            *(translate(text, locale, **values) for text in COMPANION_ESIM_READY_TEMPLATE)
        )
    title = translate(TEMPLATES[row.kind].title, locale, **values)
    if row.companion_name and row.kind != NotificationKind.COMPANION_CLAIMED:
        title = translate("For {name}: {title}", locale, name=row.companion_name, title=title)
    sentences = [translate(sentence, locale, **values) for sentence in select_sentences(row)]
    return NotificationText(title, " ".join(sentences))


def select_sentences(row: NotificationRow) -> list[str]:
    sentences = [] if row.amount_cents == 0 else [TEMPLATES[row.kind].body]
    if row.credit_cents:
        sentences.append(N_("{credit} is back in your credit."))
    if row.has_next_plan is True:
        sentences.append(N_("Your next plan takes over automatically."))
    if row.has_next_plan is False:
        sentences.append(N_("Add more data to stay online."))
    return sentences


def format_values(row: NotificationRow, locale: str) -> dict[str, object]:
    values: dict[str, object] = {"name": row.companion_name, "threshold": row.threshold}
    if row.destination_id is not None:
        values["destination"] = translate_destination_name(
            row.destination_id, row.destination_name, locale
        )
    if row.remaining_mb is not None:
        values["remaining"] = format_data_amount(row.remaining_mb, locale)
    if row.validity_days is not None:
        values["validity"] = translate_plural(
            "{count} day", "{count} days", row.validity_days, locale
        )
    if row.amount_cents is not None:
        values["amount"] = format_money(row.amount_cents, locale)
    if row.credit_cents is not None:
        values["credit"] = format_money(row.credit_cents, locale)
    return values
