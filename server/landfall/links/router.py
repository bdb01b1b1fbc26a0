from http import HTTPStatus
from urllib.parse import quote

import httpx
from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from landfall.catalog.names import translate_destination_name
from landfall.companions.claims import get_claim_preview
from landfall.dependencies import ContextDep, LocaleDep
from landfall.formatting import format_data_amount
from landfall.links.associations import router as associations_router
from landfall.orders.pricing import FIRST_ORDER_DISCOUNT_PERCENT
from landfall.pages.rendering import render_page
from landfall.pages.router import router as static_router
from landfall.referrals.codes import normalize_referral_code
from landfall.settings import Settings

router = APIRouter(include_in_schema=False)
router.include_router(associations_router)
router.include_router(static_router)


@router.get("/r/{text}")
def show_referral_page(text: str, context: ContextDep, locale: LocaleDep) -> HTMLResponse:
    """The code is not looked up, so the page reveals nothing about a referrer, even existence."""
    code = normalize_referral_code(text)
    return render_page(
        "landfall.links",
        "referral.html",
        locale=locale,
        status_code=HTTPStatus.OK if code else HTTPStatus.NOT_FOUND,
        code=code,
        discount_percent=FIRST_ORDER_DISCOUNT_PERCENT,
        links=build_links(context.settings, f"r/{code}" if code else "", is_referral=bool(code)),
    )


@router.get("/claim/{token}")
def show_claim_page(token: str, context: ContextDep, locale: LocaleDep) -> HTMLResponse:
    with context.database.connect() as connection:
        preview = get_claim_preview(connection, context.settings, token)
    plans = [
        {
            "name": translate_destination_name(plan.destination.id, plan.destination.name, locale),
            "data_amount": format_data_amount(plan.data_mb, locale),
            "validity_days": plan.validity_days,
        }
        for plan in (preview.plans if preview else [])
    ]
    return render_page(
        "landfall.links",
        "claim.html",
        locale=locale,
        status_code=HTTPStatus.OK if preview else HTTPStatus.NOT_FOUND,
        status=preview.status if preview else None,
        name=preview.companion_name if preview else "",
        plans=plans,
        links=build_links(context.settings, f"claim/{quote(token)}" if preview else ""),
    )


def build_links(settings: Settings, path: str, *, is_referral: bool = False) -> dict[str, str]:
    """Google Play hands `referrer` to the installed app. A claim token is never given to it."""
    play_store_url = httpx.URL(settings.play_store_url)
    if is_referral:
        referrer = f"{settings.public_base_url}/{path}"
        play_store_url = play_store_url.copy_set_param("referrer", referrer)
    return {
        "app": f"{settings.app_scheme}://{path}",
        "app_store": settings.app_store_url,
        "play_store": str(play_store_url),
        "site": settings.public_base_url,
        "support": f"mailto:{settings.support_email}",
        "terms": settings.terms_url,
        "privacy": settings.privacy_url,
    }
