from jaras.core.errors import ConflictError, RequestError


class InvalidInviteError(RequestError):
    status_code = 422
    code = "invalid_invite"

    def __init__(self) -> None:
        super().__init__("The invite code is unknown, expired or revoked")


class InviteUsedError(ConflictError):
    code = "invite_used"


class AlreadyMemberError(ConflictError):
    code = "already_member"


class OwnerMembershipError(ConflictError):
    code = "owner_membership_immutable"

    def __init__(self) -> None:
        super().__init__("The owner's membership changes only through an ownership transfer")


class StoreHasOpenOrdersError(ConflictError):
    code = "store_has_open_orders"

    def __init__(self, open_order_count: int) -> None:
        super().__init__(
            f"A store with open orders cannot be archived; openOrderCount is {open_order_count}",
            {"openOrderCount": open_order_count},
        )
