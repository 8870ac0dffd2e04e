from typing import Any, ClassVar

from redis.exceptions import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.schemas import Schema

OUTAGE_ERRORS = (RedisError, OperationalError, InterfaceError, PoolTimeoutError)


class ErrorBody(Schema):
    error_code: str
    message: str


class ApiError(Exception):
    """A refusal. Each subclass fixes an HTTP status, a stable code and a default message."""

    status_code: ClassVar[int]
    error_code: ClassVar[str]
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.headers: dict[str, str] = {}
        super().__init__(self.message)

    def build_body(self) -> ErrorBody:
        return ErrorBody(error_code=self.error_code, message=self.message)


class InvalidRequestError(ApiError):
    status_code = 422
    error_code = "invalid_request"
    message = "The request does not match its schema."


class PayloadTooLargeError(ApiError):
    status_code = 413
    error_code = "payload_too_large"
    message = "The request body exceeds the size limit."


class RateLimitedError(ApiError):
    status_code = 429
    error_code = "rate_limited"
    message = "The rate limit is exceeded. Retry after the number of seconds in Retry-After."

    def __init__(self, retry_after_s: int) -> None:
        super().__init__()
        self.headers = {"Retry-After": str(retry_after_s)}


class InternalError(ApiError):
    status_code = 500
    error_code = "internal_error"
    message = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    error_code = "service_unavailable"
    message = "PostgreSQL or Redis is unavailable. Retry the request."


def describe_errors(*errors: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route from the refusals that it can raise."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": ", ".join(
                error.error_code for error in errors if error.status_code == status_code
            ),
        }
        for status_code in sorted({error.status_code for error in errors})
    }
