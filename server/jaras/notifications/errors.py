from jaras.core.errors import ConflictError


class PushNotConfiguredError(ConflictError):
    code = "push_not_configured"


class DeviceTokenMissingError(ConflictError):
    code = "device_token_missing"
