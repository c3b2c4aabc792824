"""Conversion of exceptions to error responses."""

from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from jaras.core.errors import InvalidInputError, MethodNotAllowedError, NotFoundError, RequestError

MAX_REPORTED_FIELDS = 20
_REQUEST_PARTS = {"body", "query", "path"}


def create_error_response(error: RequestError) -> Response:
    content = error.body.model_dump_json()
    return Response(content, error.status_code, error.headers, "application/json")


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Convert Pydantic's `errors`, leaving out the rejected values, which may be secrets."""
    field_errors = {}
    for error in errors[:MAX_REPORTED_FIELDS]:
        path = ".".join(str(part) for part in error["loc"] if part not in _REQUEST_PARTS)
        field_errors[path or "body"] = error["msg"]
    return InvalidInputError(field_errors)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RequestError)
    async def handle_request_error(_request: Request, error: RequestError) -> Response:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return create_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(400)
    async def handle_malformed_body(_request: Request, error: HTTPException) -> Response:
        return create_error_response(InvalidInputError({"body": error.detail}))

    @app.exception_handler(404)
    async def handle_unknown_path(_request: Request, _error: HTTPException) -> Response:
        return create_error_response(NotFoundError())

    @app.exception_handler(405)
    async def handle_unknown_method(request: Request, _error: HTTPException) -> Response:
        return create_error_response(MethodNotAllowedError(f"{request.method} is not allowed"))

    @app.exception_handler(413)
    async def handle_oversized_stream(_request: Request, error: HTTPException) -> Response:
        """Answer in plain text, which BodyLimitMiddleware replaces with an error body."""
        return Response(error.detail, error.status_code, media_type="text/plain")
