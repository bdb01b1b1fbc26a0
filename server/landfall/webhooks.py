from fastapi import Request
from pydantic import SecretStr

from landfall.errors import ApiError
from landfall.providers.signatures import InvalidSignatureError, verify_webhook


class WebhookSignatureError(ApiError):
    code = "invalid_signature"
    message = "The webhook signature is not valid: {reason}."


def require_webhook_signature(request: Request, body: bytes, secret: SecretStr) -> None:
    try:
        verify_webhook(body, request.headers, secret.get_secret_value())
    except InvalidSignatureError as error:
        raise WebhookSignatureError(reason=str(error)) from None
