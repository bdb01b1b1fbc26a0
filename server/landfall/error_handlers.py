"""The one place where exceptions become HTTP responses."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import to_json
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from landfall.errors import (
    ApiError,
    BodyTooLargeError,
    ForbiddenError,
    InternalError,
    InvalidFieldError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    UnavailableError,
)
from landfall.i18n import negotiate_locale

ERRORS_BY_STATUS_CODE = {
    error.status_code: error
    for error in (ForbiddenError, NotFoundError, MethodNotAllowedError, BodyTooLargeError)
}
DATABASE_OUTAGE_ERRORS = (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError)

logger = structlog.get_logger()


def convert_validation_error(exception: RequestValidationError) -> ApiError:
    problem = exception.errors()[0]
    source, *path = problem["loc"]
    if source == "path":
        return NotFoundError()
    field_names = [part for part in path if isinstance(part, str)]
    if not field_names:
        return InvalidRequestError(details={"reason": problem["msg"]})
    return InvalidFieldError(field_names[0], problem["msg"])


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, HTTPException):
        error = ERRORS_BY_STATUS_CODE.get(exception.status_code, InvalidRequestError)()
        error.headers.update(exception.headers or {})
        return error
    if isinstance(exception, DATABASE_OUTAGE_ERRORS):
        logger.error("database_unavailable", exc_info=exception)
        return UnavailableError()
    # Starlette raises the exception again after the response, and Uvicorn logs it.
    return InternalError()


async def handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    locale = negotiate_locale(request.headers.get("accept-language", ""))
    body = {"code": error.code, "message": error.translate_message(locale), **error.details}
    return Response(to_json(body), error.status_code, error.headers, "application/json")


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        *DATABASE_OUTAGE_ERRORS,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
