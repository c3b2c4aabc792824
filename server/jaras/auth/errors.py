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


class WrongPasswordError(RequestError):
    """A signed-in user mistyped their password. Not a 401, which signs the app out."""

    status_code = 422
    code = "wrong_password"


class InvalidResetCodeError(RequestError):
    status_code = 422
    code = "invalid_reset_code"


class AccountOwnsStoresError(ConflictError):
    """`details.stores` lists the `id` and `name` of each store that the user owns."""

    code = "account_owns_stores"
