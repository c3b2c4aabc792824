from jaras.core.errors import ConflictError, RequestError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class EmailTakenError(ConflictError):
    code = "email_taken"


class RateLimitedError(RequestError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many attempts; retry after {retry_after_seconds} seconds",
            {"retryAfterSeconds": retry_after_seconds},
        )
        self.headers["Retry-After"] = str(retry_after_seconds)
