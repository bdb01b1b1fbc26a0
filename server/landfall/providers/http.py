"""Request handling that all HTTP provider clients share."""

from collections.abc import Mapping
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from landfall.providers.errors import ProviderRejectedError, ProviderUnavailableError

# Below the app's 15-second timeout, so that the app receives the API's own error.
TIMEOUT_SECONDS = 10

# The provider understood and refused the request. Any other failure, a revoked API key included,
# says nothing about the request itself and is retried.
REJECTION_STATUSES = frozenset(
    {
        HTTPStatus.BAD_REQUEST,
        HTTPStatus.PAYMENT_REQUIRED,
        HTTPStatus.NOT_FOUND,
        HTTPStatus.CONFLICT,
        HTTPStatus.GONE,
        HTTPStatus.UNPROCESSABLE_ENTITY,
    }
)

ModelT = TypeVar("ModelT", bound=BaseModel)


class ErrorBody(BaseModel):
    code: str


def create_http_client(
    base_url: str, api_key: SecretStr, transport: httpx.BaseTransport | None = None
) -> httpx.Client:
    return httpx.Client(
        base_url=base_url,
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
        timeout=TIMEOUT_SECONDS,
        transport=transport,
    )


def send_request(
    client: httpx.Client,
    method: str,
    path: str,
    *,
    operation: str,
    body: Mapping[str, object] | None = None,
    params: Mapping[str, str] | None = None,
    idempotency_key: str | None = None,
) -> httpx.Response:
    """Return the 2xx response, or raise a `ProviderError` whose message names `operation`."""
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    try:
        response = client.request(method, path, json=body, params=params, headers=headers)
    except httpx.RequestError as error:
        raise ProviderUnavailableError(f"{operation} failed: {type(error).__name__}") from error
    if response.is_success:
        return response
    message = f"{operation} returned HTTP {response.status_code}"
    if response.status_code in REJECTION_STATUSES:
        code = parse_error_code(response)
        raise ProviderRejectedError(f"{message} with code {code!r}", code=code)
    raise ProviderUnavailableError(message, retry_after_seconds=parse_retry_after(response))


def parse_body(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise ProviderUnavailableError(f"response is not a valid {model.__name__}") from error


def parse_error_code(response: httpx.Response) -> str:
    try:
        return ErrorBody.model_validate_json(response.content).code
    except ValidationError:
        return f"http_{response.status_code}"


def parse_retry_after(response: httpx.Response) -> float | None:
    """Return the seconds that `Retry-After` asks for, given as a count or as an HTTP date."""
    value = response.headers.get("Retry-After", "").strip()
    if value.isdecimal():
        return float(value)
    try:
        retry_at = parsedate_to_datetime(value).replace(tzinfo=UTC)
    except ValueError:
        return None
    return max((retry_at - datetime.now(UTC)).total_seconds(), 0)
