"""The fake eSIM supplier's API."""

import secrets
from http import HTTPStatus

from fastapi import APIRouter

from dev.fakes.faults import Fault
from dev.fakes.records import PackageRecord, ProfilePreset, ProfileRecord, get_current_time
from dev.fakes.state import FakeProviderError, FakeState, IdempotencyKey, State
from landfall.providers.schemas import ProviderModel
from landfall.providers.supplier import (
    PACKAGE_NOT_FOUND_CODE,
    CatalogPage,
    PackageUsage,
    ProfileUsage,
    SupplierProfile,
)

CATALOG_PAGE_SIZE = 250
SMDP_ADDRESS = "smdp.example.com"

router = APIRouter(prefix="/supplier")


class PackageRequest(ProviderModel):
    package_id: str
    plan_instance_id: str


@router.get("/catalog")
def list_packages(state: State, cursor: int = 0) -> CatalogPage:
    with state.simulate_call("list_packages") as fault:
        mode = fault.mode if fault else None
        packages = [] if mode == "emptyCatalog" else list(state.catalog.values())
        end = cursor + CATALOG_PAGE_SIZE
        prices = state.records.price_overrides_cents
        items = [
            package.model_copy(update={"price_cents": prices.get(package.id, package.price_cents)})
            for package in packages[cursor:end]
        ]
        return CatalogPage(
            items=items[: len(items) // 2] if mode == "partialCatalog" else items,
            next_cursor=str(end) if end < len(packages) else None,
            total_count=len(packages),
        )


@router.post("/profiles")
def issue_esim(key: IdempotencyKey, state: State) -> SupplierProfile:
    with state.simulate_call("issue_esim", key) as fault:
        if key not in state.records.iccids_by_key:
            create_profile(state, key, original_iccid=None)
        return describe_profile(state, key, fault)


@router.post("/profiles/{iccid}/replace")
def replace_profile(iccid: str, key: IdempotencyKey, state: State) -> SupplierProfile:
    with state.simulate_call("replace_profile", iccid, key) as fault:
        if key not in state.records.iccids_by_key:
            profile = get_enabled_profile(state, iccid)
            profile.enabled = False
            create_profile(state, key, original_iccid=profile.original_iccid)
        return describe_profile(state, key, fault)


@router.post("/profiles/{iccid}/revoke")
def revoke_profile(iccid: str, key: IdempotencyKey, state: State) -> None:
    with state.simulate_call("revoke_profile", iccid, key):
        profile = get_profile(state, iccid)
        if profile.enabled:
            profile.enabled = False
            for package in state.records.list_packages(profile):
                package.revoked = True


@router.post("/profiles/{iccid}/packages")
def add_package(iccid: str, body: PackageRequest, key: IdempotencyKey, state: State) -> None:
    with state.simulate_call("add_package", iccid, body.plan_instance_id, key):
        if key not in state.records.packages_by_key:
            state.records.packages_by_key[key] = PackageRecord(
                plan_instance_id=body.plan_instance_id,
                package_id=body.package_id,
                original_iccid=get_enabled_profile(state, iccid).original_iccid,
            )


@router.post("/packages/{plan_instance_id}/revoke")
def revoke_package(plan_instance_id: str, key: IdempotencyKey, state: State) -> None:
    with state.simulate_call("revoke_package", plan_instance_id, key):
        for package in get_packages(state, plan_instance_id):
            package.revoked = True


@router.get("/profiles/{iccid}/usage")
def get_usage(iccid: str, state: State) -> ProfileUsage:
    with state.simulate_call("get_usage", iccid):
        return ProfileUsage(
            items=[
                PackageUsage(
                    plan_instance_id=package.plan_instance_id,
                    used_mb=package.used_mb,
                    measured_at=get_current_time(),
                    revoked=package.revoked,
                )
                for package in state.records.list_packages(get_profile(state, iccid))
            ]
        )


def create_profile(state: FakeState, key: str, *, original_iccid: str | None) -> None:
    preset = state.profile_presets.pop(0) if state.profile_presets else ProfilePreset()
    iccid = preset.iccid or f"8944{secrets.randbelow(10**15):015}"
    matching_id = "-".join(secrets.token_hex(2).upper() for _ in range(4))
    state.records.iccids_by_key[key] = normalize_iccid(iccid)
    state.records.profiles[normalize_iccid(iccid)] = ProfileRecord(
        iccid=iccid,
        original_iccid=original_iccid or iccid,
        activation_string=preset.activation_string or f"LPA:1${SMDP_ADDRESS}${matching_id}",
        confirmation_code=preset.confirmation_code,
        apn=preset.apn,
    )


def describe_profile(state: FakeState, key: str, fault: Fault | None) -> SupplierProfile:
    if fault and fault.mode == "pending":
        raise FakeProviderError(HTTPStatus.ACCEPTED, "pending", fault.retry_after_seconds)
    profile = state.records.profiles[state.records.iccids_by_key[key]]
    is_invalid = fault and fault.mode == "invalidActivation"
    return SupplierProfile(
        iccid=profile.iccid,
        activation_string=(
            f"LPA:1${SMDP_ADDRESS}$ABC\n123" if is_invalid else profile.activation_string
        ),
        confirmation_code=profile.confirmation_code,
        apn=profile.apn,
    )


def normalize_iccid(iccid: str) -> str:
    return "".join(filter(str.isdigit, iccid))


def get_profile(state: FakeState, iccid: str) -> ProfileRecord:
    profile = state.records.profiles.get(normalize_iccid(iccid))
    if profile is None:
        raise FakeProviderError(HTTPStatus.NOT_FOUND, "profile_not_found")
    return profile


def get_enabled_profile(state: FakeState, iccid: str) -> ProfileRecord:
    profile = get_profile(state, iccid)
    if not profile.enabled:
        raise FakeProviderError(HTTPStatus.CONFLICT, "profile_disabled")
    return profile


def get_packages(state: FakeState, plan_instance_id: str) -> list[PackageRecord]:
    packages = state.records.find_packages(plan_instance_id)
    if not packages:
        raise FakeProviderError(HTTPStatus.NOT_FOUND, PACKAGE_NOT_FOUND_CODE)
    return packages
