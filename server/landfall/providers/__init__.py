"""External services, each behind a Protocol. docs/providers.md describes their contracts."""

from dataclasses import dataclass
from functools import partial

import httpx

from landfall.providers.http import create_http_client
from landfall.providers.mail import MailGateway, SmtpMailGateway
from landfall.providers.payment import HttpPaymentProvider, PaymentProvider
from landfall.providers.push import GorushPushGateway, PushGateway
from landfall.providers.sms import HttpSmsGateway, SmsGateway
from landfall.providers.supplier import EsimSupplier, HttpEsimSupplier
from landfall.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Providers:
    sms: SmsGateway
    payment: PaymentProvider
    supplier: EsimSupplier
    push: PushGateway
    mail: MailGateway


def create_providers(settings: Settings, transport: httpx.BaseTransport | None = None) -> Providers:
    create_client = partial(create_http_client, transport=transport)
    return Providers(
        sms=HttpSmsGateway(create_client(settings.sms_url, settings.sms_api_key)),
        payment=HttpPaymentProvider(create_client(settings.payment_url, settings.payment_api_key)),
        supplier=HttpEsimSupplier(create_client(settings.supplier_url, settings.supplier_api_key)),
        push=GorushPushGateway(
            create_client(settings.push_url, settings.push_api_key), settings.ios_bundle_id
        ),
        mail=SmtpMailGateway(
            host=settings.smtp_host,
            port=settings.smtp_port,
            start_tls=settings.smtp_start_tls,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        ),
    )
