import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import (
    OUTAGE_ERRORS,
    ApiError,
    ErrorBody,
    InternalError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def convert_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError | ValidationError):
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return InvalidRequestError("; ".join(problems))
    if isinstance(error, OUTAGE_ERRORS):
        logger.warning("Request refused during an outage: %s", type(error).__name__)
        return ServiceUnavailableError()
    return InternalError()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_body().model_dump(), error.status_code, error.headers)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    if not isinstance(error, HTTPException):
        return build_error_response(convert_error(error))
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return build_error_response(InvalidRequestError(error.detail))
    body = ErrorBody(error_code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        is_too_large = False

        async def send_message(message: Message) -> None:
            nonlocal is_too_large
            if message.get("status") == PayloadTooLargeError.status_code:
                is_too_large = True
                await build_error_response(PayloadTooLargeError())(scope, receive, send)
            elif not is_too_large:
                await send(message)

        return await self.app(scope, receive, send_message)


def add_error_handlers(app: FastAPI) -> None:
    app.add_middleware(PayloadTooLargeMiddleware)
    for error_type in (ApiError, RequestValidationError, HTTPException, *OUTAGE_ERRORS, Exception):
        app.add_exception_handler(error_type, handle_error)
