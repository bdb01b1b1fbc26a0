"""Failures of a provider call, classified by whether a retry can succeed."""


class ProviderError(Exception):
    """Base class of provider failures. Messages hold no phone numbers, tokens or ICCIDs."""


class ProviderUnavailableError(ProviderError):
    """The outcome is unknown and a retry may succeed.

    A write may have been applied, so the retry must use the same idempotency key.
    """

    def __init__(self, message: str, *, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ProvisioningPendingError(ProviderUnavailableError):
    """The supplier accepted the request, and the profile is not ready yet."""


class ProviderRejectedError(ProviderError):
    """The provider refused the request and applied nothing. `code` is the provider's reason."""

    def __init__(self, message: str, *, code: str) -> None:
        super().__init__(message)
        self.code = code


class UndeliverablePhoneError(ProviderRejectedError):
    """The SMS gateway reports that the number cannot receive messages."""
