"""The eSIM supplier: its catalog, profiles and the data packages on them."""

from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from typing import Annotated, Protocol
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, Field

from landfall.providers.errors import ProvisioningPendingError
from landfall.providers.http import parse_body, parse_retry_after, send_request
from landfall.providers.schemas import ProviderModel

PACKAGE_NOT_FOUND_CODE = "package_not_found"
MAX_DATA_MB = 100_000_000

CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
Slug = Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=64)]


class DestinationType(StrEnum):
    COUNTRY = "country"
    REGIONAL = "regional"
    GLOBAL = "global"


class Technology(StrEnum):
    """Radio technologies, slowest first."""

    THIRD_GENERATION = "3G"
    FOURTH_GENERATION = "4G"
    FIFTH_GENERATION = "5G"


class Network(ProviderModel):
    country: CountryCode
    operator: str = Field(min_length=1, max_length=100)
    tech: Technology


class PackageDestination(ProviderModel):
    id: Slug
    type: DestinationType
    name: str = Field(min_length=1, max_length=100)


class CatalogPackage(ProviderModel):
    """A package that is for sale. It covers the countries of its `networks`."""

    id: Slug
    destination: PackageDestination
    data_mb: int = Field(alias="dataMB", gt=0, le=MAX_DATA_MB)
    validity_days: int = Field(gt=0, le=3650)
    price_cents: int = Field(gt=0, le=1_000_000)
    top_up_allowed: bool
    networks: list[Network] = Field(min_length=1)


class CatalogPage(ProviderModel):
    items: list[CatalogPackage]
    next_cursor: str | None
    total_count: int


class SupplierProfile(ProviderModel):
    """Activation details exactly as the supplier wrote them. The caller validates them."""

    iccid: str = Field(repr=False)
    activation_string: str = Field(repr=False)
    confirmation_code: str | None = Field(default=None, repr=False)
    apn: str | None = None


class PackageUsage(ProviderModel):
    plan_instance_id: str
    used_mb: int = Field(alias="usedMB", ge=0, le=MAX_DATA_MB)
    measured_at: AwareDatetime
    revoked: bool


class ProfileUsage(ProviderModel):
    items: list[PackageUsage]


class EsimSupplier(Protocol):
    """A write that repeats an `idempotency_key` applies nothing and returns the first result."""

    def list_packages(self, cursor: str | None) -> CatalogPage:
        """Return the catalog page at `cursor`, or the first page for `None`."""

    def issue_esim(self, *, idempotency_key: str) -> SupplierProfile:
        """Return a new profile without packages, or raise `ProvisioningPendingError`."""

    def replace_profile(self, iccid: str, *, idempotency_key: str) -> SupplierProfile:
        """Move the packages to a new profile and disable `iccid`. It can be pending too."""

    def revoke_profile(self, iccid: str, *, idempotency_key: str) -> None:
        """Disable the profile and stop all its packages."""

    def add_package(
        self, iccid: str, *, package_id: str, plan_instance_id: str, idempotency_key: str
    ) -> None:
        """Add the catalog's `package_id`. Usage and events then name it `plan_instance_id`."""

    def revoke_package(self, plan_instance_id: str, *, idempotency_key: str) -> None:
        """Stop the package. One that was never added is rejected with `package_not_found`."""

    def get_usage(self, iccid: str) -> list[PackageUsage]:
        """Return the cumulative usage of each package on the profile, revoked ones included."""


@dataclass(frozen=True)
class HttpEsimSupplier:
    client: httpx.Client

    def list_packages(self, cursor: str | None) -> CatalogPage:
        params = {} if cursor is None else {"cursor": cursor}
        response = send_request(
            self.client, "GET", "/catalog", operation="list_packages", params=params
        )
        return parse_body(response, CatalogPage)

    def issue_esim(self, *, idempotency_key: str) -> SupplierProfile:
        return parse_profile(self._send_write("/profiles", "issue_esim", idempotency_key))

    def replace_profile(self, iccid: str, *, idempotency_key: str) -> SupplierProfile:
        path = f"{build_profile_path(iccid)}/replace"
        return parse_profile(self._send_write(path, "replace_profile", idempotency_key))

    def revoke_profile(self, iccid: str, *, idempotency_key: str) -> None:
        self._send_write(f"{build_profile_path(iccid)}/revoke", "revoke_profile", idempotency_key)

    def add_package(
        self, iccid: str, *, package_id: str, plan_instance_id: str, idempotency_key: str
    ) -> None:
        body = {"packageId": package_id, "planInstanceId": plan_instance_id}
        self._send_write(
            f"{build_profile_path(iccid)}/packages", "add_package", idempotency_key, body
        )

    def revoke_package(self, plan_instance_id: str, *, idempotency_key: str) -> None:
        path = f"/packages/{quote(plan_instance_id, safe='')}/revoke"
        self._send_write(path, "revoke_package", idempotency_key)

    def get_usage(self, iccid: str) -> list[PackageUsage]:
        path = f"{build_profile_path(iccid)}/usage"
        response = send_request(self.client, "GET", path, operation="get_usage")
        return parse_body(response, ProfileUsage).items

    def _send_write(
        self, path: str, operation: str, idempotency_key: str, body: dict[str, str] | None = None
    ) -> httpx.Response:
        return send_request(
            self.client,
            "POST",
            path,
            operation=operation,
            body=body,
            idempotency_key=idempotency_key,
        )


def build_profile_path(iccid: str) -> str:
    return f"/profiles/{quote(iccid, safe='')}"


def parse_profile(response: httpx.Response) -> SupplierProfile:
    if response.status_code == HTTPStatus.ACCEPTED:
        raise ProvisioningPendingError(
            "the supplier's profile is pending", retry_after_seconds=parse_retry_after(response)
        )
    return parse_body(response, SupplierProfile)
