"""Domain errors and their conversion to HTTP responses."""

from http import HTTPStatus
from typing import Literal

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from homereel_server.schemas import Schema

ErrorCode = Literal[
    "invalidRequest",
    "invalidCode",
    "invalidBackup",
    "invalidCredentials",
    "invalidToken",
    "notFound",
    "cursorAhead",
    "mailNotConfigured",
    "mailFailed",
    "rateLimited",
]

STATUS_BY_ERROR_CODE: dict[ErrorCode, HTTPStatus] = {
    "invalidRequest": HTTPStatus.UNPROCESSABLE_ENTITY,
    "invalidCode": HTTPStatus.FORBIDDEN,
    "invalidBackup": HTTPStatus.UNPROCESSABLE_ENTITY,
    "invalidCredentials": HTTPStatus.UNAUTHORIZED,
    "invalidToken": HTTPStatus.UNAUTHORIZED,
    "notFound": HTTPStatus.NOT_FOUND,
    "cursorAhead": HTTPStatus.CONFLICT,
    "mailNotConfigured": HTTPStatus.CONFLICT,
    "mailFailed": HTTPStatus.BAD_GATEWAY,
    "rateLimited": HTTPStatus.TOO_MANY_REQUESTS,
}

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class DomainError(Exception):
    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None):
        super().__init__(detail)
        self.body = ErrorResponse(code=code, detail=detail)
        self.headers = headers


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: HTTPConnection, error: DomainError) -> JSONResponse:
        status = STATUS_BY_ERROR_CODE[error.body.code]
        return JSONResponse(error.body.model_dump(), status, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        connection: HTTPConnection, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes the input, which may contain a secret.
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return await handle_domain_error(connection, DomainError("invalidRequest", detail))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: HTTPConnection, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        body = ErrorResponse(
            code="notFound" if is_not_found else "invalidRequest", detail=error.detail
        )
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
