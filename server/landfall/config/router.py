from fastapi import APIRouter

from landfall.dependencies import ContextDep
from landfall.live.topics import Topic
from landfall.orders.pricing import FIRST_ORDER_DISCOUNT_PERCENT
from landfall.referrals.service import REFERRAL_CREDIT_CENTS
from landfall.schemas import Schema

router = APIRouter()


class AppConfig(Schema):
    support_messaging_url: str
    support_email: str
    terms_url: str
    privacy_url: str
    referral_credit_cents: int
    first_order_discount_percent: int


@router.get("/v1/config", tags=[Topic.CONFIG])
async def get_config(context: ContextDep) -> AppConfig:
    settings = context.settings
    return AppConfig(
        support_messaging_url=settings.support_messaging_url,
        support_email=settings.support_email,
        terms_url=settings.terms_url,
        privacy_url=settings.privacy_url,
        referral_credit_cents=REFERRAL_CREDIT_CENTS,
        first_order_discount_percent=FIRST_ORDER_DISCOUNT_PERCENT,
    )
