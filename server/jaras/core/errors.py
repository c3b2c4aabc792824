"""Refusals that reach the client as `{code, message, details?}`.

Each package declares its own subclasses in `errors.py`. Their `code` values form the `ErrorCode`
enum in openapi.json, which the app translates.
"""

from typing import Annotated, Any, ClassVar

from pydantic import Field

from jaras.core.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    details: Annotated[dict[str, Any] | None, Field(exclude_if=lambda value: value is None)] = None


class RequestError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=self.code, message=message, details=details)
        self.headers: dict[str, str] = {}


class UnauthenticatedError(RequestError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(RequestError):
    status_code = 403
    code = "forbidden"


class NotFoundError(RequestError):
    """The resource does not exist or is not the caller's; the response does not say which."""

    status_code = 404
    code = "not_found"

    def __init__(self) -> None:
        super().__init__("The resource does not exist")


class MethodNotAllowedError(RequestError):
    status_code = 405
    code = "method_not_allowed"


class ConflictError(RequestError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(RequestError):
    status_code = 413
    code = "payload_too_large"

    def __init__(self, max_bytes: int) -> None:
        super().__init__(f"The size limit is {max_bytes} bytes", {"maxBytes": max_bytes})


class InvalidInputError(RequestError):
    """`field_errors` maps the dotted camelCase path of each invalid field to its problem."""

    status_code = 422
    code = "invalid_input"

    def __init__(self, field_errors: dict[str, str]) -> None:
        message = "; ".join(f"{field}: {problem}" for field, problem in field_errors.items())
        super().__init__(message, {"fields": field_errors})


class LimitExceededError(RequestError):
    status_code = 422
    code = "limit_exceeded"

    def __init__(self, resource_name: str, limit: int) -> None:
        super().__init__(f"The limit is {limit} {resource_name}", {"limit": limit})


class ServiceUnavailableError(RequestError):
    status_code = 503
    code = "service_unavailable"
