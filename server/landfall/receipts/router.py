from http import HTTPStatus

from fastapi import APIRouter, Response

from landfall.dependencies import ContextDep, LocaleDep
from landfall.i18n import Locale, translate
from landfall.orders.receipt_links import read_receipt_token
from landfall.pages.rendering import PRIVATE_HEADERS, render_page
from landfall.receipts.content import load_receipt
from landfall.receipts.pdf import render_receipt
from landfall.settings import Settings

router = APIRouter(include_in_schema=False)


@router.get("/receipts/{token}")
def get_receipt(token: str, context: ContextDep, locale: LocaleDep) -> Response:
    order_id = read_receipt_token(context.settings, token)
    if order_id is None:
        return render_expired_page(context.settings, locale)
    with context.database.begin() as session:
        receipt = load_receipt(session, context.settings, order_id)
    if receipt is None:
        return render_expired_page(context.settings, locale)
    disposition = f'inline; filename="Landfall-{receipt.number}.pdf"'
    return Response(
        render_receipt(receipt),
        media_type="application/pdf",
        headers=PRIVATE_HEADERS | {"Content-Disposition": disposition},
    )


def render_expired_page(settings: Settings, locale: Locale) -> Response:
    return render_page(
        "landfall.pages",
        "message.html",
        locale=locale,
        status_code=HTTPStatus.NOT_FOUND,
        title=translate("This link has expired", locale),
        message=translate(
            "Your receipt is still there. Open it again in the app, under Account, then Orders.",
            locale,
        ),
        app_url=f"{settings.app_scheme}://",
    )
