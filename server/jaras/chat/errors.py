from jaras.core.errors import ConflictError


class ChatClosedError(ConflictError):
    code = "chat_closed"
