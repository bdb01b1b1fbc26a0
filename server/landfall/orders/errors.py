from landfall.errors import ConflictError, ForbiddenError, NotFoundError, UnavailableError
from landfall.i18n import N_


class OrderNotFoundError(NotFoundError):
    code = "order_not_found"
    message = N_("We couldn't find this order.")


class PlanNotFoundError(NotFoundError):
    code = "plan_not_found"
    message = N_("We couldn't find this plan.")


class PlanUnavailableError(ConflictError):
    code = "plan_unavailable"
    message = N_("This plan is no longer on sale. Please choose another.")


class PriceChangedError(ConflictError):
    code = "price_changed"
    message = N_("The total has changed. Please check it and confirm again.")


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message = N_("This checkout was started for a different order. Please go back and try again.")


class CheckoutInProgressError(ConflictError):
    code = "checkout_in_progress"
    message = N_("Another checkout is in progress on your account. Please try again.")


class PurchasesSuspendedError(ForbiddenError):
    code = "purchases_suspended"
    message = N_("Purchases are paused on your account. Please contact support.")


class PaymentUnavailableError(UnavailableError):
    code = "payment_unavailable"
    message = N_("We can't reach our payment provider. Please try again in a moment.")
