"""The back office's pages are in English, and its errors are pages instead of JSON."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from babel.dates import format_timedelta
from fastapi import Form, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute
from pydantic import AfterValidator, StringConstraints

from landfall.admin.access import AgentContext
from landfall.admin.models import AuditAction
from landfall.error_handlers import DATABASE_OUTAGE_ERRORS, convert_exception
from landfall.errors import ApiError, InvalidSessionError
from landfall.formatting import format_data_amount, format_money
from landfall.i18n import Locale
from landfall.models import now_utc
from landfall.orders.receipt_links import format_receipt_number
from landfall.pages.rendering import render_page
from landfall.phone_numbers import format_phone
from landfall.schemas import reject_nul_character

ACTION_LABELS = {
    AuditAction.SIGN_IN: "Signed in",
    AuditAction.SIGN_OUT: "Signed out",
    AuditAction.LOOK_UP: "Looked up",
    AuditAction.APPROVE_REFUND: "Refund approved",
    AuditAction.START_REFUND: "Refund started for the customer",
    AuditAction.RECORD_PAYOUT: "Manual payout recorded",
    AuditAction.RETRY_DELIVERY: "Delivery retried",
    AuditAction.RETRY_JOB: "Job retried",
    AuditAction.SUSPEND_PURCHASES: "Purchases suspended",
    AuditAction.ALLOW_PURCHASES: "Purchases allowed again",
    AuditAction.REPLACE_PROFILE: "Profile replacement started",
    AuditAction.CHANGE_COMPANION_PHONE: "Companion's number changed",
}

FormText = Annotated[
    str,
    Form(),
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    AfterValidator(reject_nul_character),
]


class PageRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_with_error_page(request: Request) -> Response:
            try:
                return await handle_request(request)
            except InvalidSessionError:
                return redirect_to("/admin/sign-in")
            except (ApiError, RequestValidationError, *DATABASE_OUTAGE_ERRORS) as exception:
                error = convert_exception(exception)
                message = error.translate_message(Locale.EN)
                return render_admin_page("error.html", None, error.status_code, message=message)

        return handle_request_with_error_page


def render_admin_page(
    template_name: str,
    agent_context: AgentContext | None,
    status_code: int = 200,
    /,
    **values: Any,  # noqa: ANN401 (template values)
) -> Response:
    return render_page(
        "landfall.admin",
        template_name,
        status_code=status_code,
        agent_context=agent_context,
        now=now_utc(),
        action_labels=ACTION_LABELS,
        format_money=format_money,
        format_data_amount=format_data_amount,
        format_phone=format_phone,
        format_receipt_number=format_receipt_number,
        format_timedelta=format_timedelta,
        **values,
    )


def redirect_to(path: str, completed_action: AuditAction | None = None) -> Response:
    query = f"?done={completed_action}" if completed_action else ""
    return RedirectResponse(path + query, status.HTTP_303_SEE_OTHER)
