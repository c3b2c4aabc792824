from jaras.core.errors import ConflictError


class OrderNotCompletedError(ConflictError):
    code = "order_not_completed"


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"


class ReplyAlreadyEditedError(ConflictError):
    code = "reply_already_edited"


class ReplyChangedError(ConflictError):
    code = "reply_changed"
