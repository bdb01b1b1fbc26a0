"""JSON logs on standard output. They hold ids, and no phone numbers, codes or tokens."""

import logging
import re
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

from landfall.settings import Settings

MAX_DESCRIPTION_LENGTH = 300
# Phone numbers, ICCIDs, sign-in codes, activation strings and tokens. UUIDs are kept.
SENSITIVE_TEXT_PATTERN = re.compile(
    r"(?P<uuid>\b[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\b)"
    r"|LPA:\S+|\S+@\S+|(?=[\w-]*\d)[\w-]{24,}|\+?\d{6,}"
)
# These log URLs, which hold claim and receipt tokens, or one line for each empty outbox poll.
VERBOSE_LOGGERS = ("httpx", "uvicorn.access", "celery.app.trace", "celery.beat", "celery.worker")


def redact_text(text: str) -> str:
    return SENSITIVE_TEXT_PATTERN.sub(lambda match: match["uuid"] or "[redacted]", text)


def describe_exception(exception: BaseException) -> str:
    """Return the type and first line only: PostgreSQL and Pydantic quote values on later lines."""
    first_line = str(exception).partition("\n")[0]
    return f"{type(exception).__name__}: {redact_text(first_line)}"[:MAX_DESCRIPTION_LENGTH]


def format_exception(exc_info: ExcInfo) -> str:
    lines: list[str] = []
    exception: BaseException | None = exc_info[1]
    while exception:
        lines += [
            f"{describe_exception(exception)}\n",
            *traceback.format_tb(exception.__traceback__),
        ]
        exception = exception.__cause__
    return "".join(lines)


def redact_message(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    event["event"] = redact_text(event["event"])
    return event


def configure_logging(settings: Settings) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(settings.log_level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[*processors, redact_message]
        )
    )
    logging.basicConfig(handlers=[library_handler], level=settings.log_level, force=True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
