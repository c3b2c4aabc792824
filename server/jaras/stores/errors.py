from jaras.core.errors import ConflictError, RequestError


class CurrencyLockedError(ConflictError):
    code = "currency_locked"


class StatusUntilInPastError(RequestError):
    status_code = 422
    code = "status_until_in_past"
