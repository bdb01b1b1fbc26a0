"""The developer console: what the fakes received, and buttons for the control API."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import get_args

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dev.demo_accounts import AGENT_EMAIL, AGENT_PASSWORD, DEMO_ACCOUNTS
from dev.fakes import network
from dev.fakes.faults import OPERATIONS, FaultMode
from dev.fakes.records import PackageRecord, ProfileRecord
from dev.fakes.state import FakeState, State
from dev.pages import render_development_page
from dev.sample_catalog import COUNTRY_NAMES
from landfall.context import AppContext
from landfall.dependencies import ContextDep
from landfall.esims.models import Esim
from landfall.providers.supplier import CatalogPackage
from landfall.users.models import User

MAX_ROW_COUNT = 8

router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class ProfileRow:
    profile: ProfileRecord
    owner_phone: str | None
    packages: list[tuple[PackageRecord, CatalogPackage]]
    # Countries that a package with data left covers.
    country_codes: list[str]
    is_online: bool


@router.get("/control/ready")
def check_readiness(request: Request) -> Response:
    is_ready = request.app.state.seeded.is_set()
    return Response(status_code=HTTPStatus.OK if is_ready else HTTPStatus.SERVICE_UNAVAILABLE)


@router.get("/")
def show_console(state: State, context: ContextDep, phone: str = "") -> HTMLResponse:
    phone_digits = "".join(filter(str.isdigit, phone))
    records = state.records
    messages = [message for message in records.sms if phone_digits in message.phone]
    return render_development_page(
        "console.html",
        phone=phone,
        messages=messages[::-1][:MAX_ROW_COUNT],
        pushes=records.pushes[::-1][:MAX_ROW_COUNT],
        mail=records.mail[::-1][:MAX_ROW_COUNT],
        profile_rows=list_profile_rows(state, context, phone_digits),
        country_names=COUNTRY_NAMES,
        faults=[fault for fault in state.faults if fault.call_count != 0],
        fault_providers=list(OPERATIONS),
        fault_modes=get_args(FaultMode),
        demo_accounts=DEMO_ACCOUNTS,
        admin_url=f"{state.settings.public_base_url}/admin",
        agent_email=AGENT_EMAIL,
        agent_password=AGENT_PASSWORD,
    )


def list_profile_rows(state: FakeState, context: AppContext, phone_digits: str) -> list[ProfileRow]:
    with context.database.connect() as connection:
        owners = connection.execute(
            select(Esim.iccid, User.phone)
            .join(User, User.id == Esim.owner_user_id)
            .where(User.phone.contains(phone_digits), Esim.iccid.is_not(None))
            .order_by(Esim.created_at.desc())
            .limit(MAX_ROW_COUNT)
        ).all()
    with state.lock:
        return [
            build_profile_row(state, state.records.profiles[iccid], owner_phone)
            for iccid, owner_phone in owners
            if iccid in state.records.profiles
        ]


def build_profile_row(state: FakeState, profile: ProfileRecord, phone: str | None) -> ProfileRow:
    country_codes = [
        country_code
        for package in network.list_usable_packages(state, profile)
        for country_code in network.list_countries(state, package)
    ]
    return ProfileRow(
        profile=profile,
        owner_phone=phone,
        packages=[
            (package, state.catalog[package.package_id])
            for package in state.records.list_packages(profile)
            if package.package_id in state.catalog
        ],
        country_codes=sorted(set(country_codes), key=COUNTRY_NAMES.__getitem__),
        is_online=profile.country in country_codes,
    )
