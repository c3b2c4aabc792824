"""Who may call each operation.

A rule maps callers to the expected error code, or to `ALLOWED`. A caller is a key of the
`clients` fixture, where `staff` has every permission, or a tuple of that member's only permissions.
"""

from jaras.core.permissions import Permission

ALLOWED = "allowed"
_CALLER_NAMES = [
    "anonymous",
    "marketplace",
    "customer",
    "other_customer",
    "owner",
    "staff",
    "other_owner",
]

_PUBLIC = dict.fromkeys(_CALLER_NAMES, ALLOWED)
_NOBODY = dict.fromkeys(_CALLER_NAMES, "unauthenticated")
_MARKETPLACE = _NOBODY | {"marketplace": ALLOWED}
_ANY_CUSTOMER = _NOBODY | {"customer": ALLOWED, "other_customer": ALLOWED}
_OWN_ORDER = {"customer": ALLOWED, "other_customer": "not_found"}
_OWNER = _NOBODY | {"owner": ALLOWED, "other_owner": "not_found", "staff": "forbidden"}
_ANY_MEMBER = _OWNER | {"staff": ALLOWED, (): ALLOWED}
_ANY_USER = _ANY_MEMBER | {"other_owner": ALLOWED}


def exclude_permissions(*excluded):
    return tuple(permission.value for permission in Permission if permission not in excluded)


def _require_permission(*alternatives):
    allowed = {(permission,): ALLOWED for permission in alternatives}
    return (
        _ANY_MEMBER | allowed | {(): "forbidden", exclude_permissions(*alternatives): "forbidden"}
    )


def _assign_rule(rule, operation_ids):
    return dict.fromkeys(operation_ids.split(), rule)


ACCESS_RULES = {
    **_assign_rule(
        _PUBLIC,
        "get_health get_public_image register_user sign_in request_reset_code reset_password",
    ),
    **_assign_rule(_MARKETPLACE, "create_customer_session create_ledger_entry"),
    **_assign_rule(
        _ANY_CUSTOMER,
        "get_customer_store list_customer_products get_customer_delivery_quote place_order",
    ),
    **_assign_rule(
        _NOBODY | _OWN_ORDER,
        """get_customer_order cancel_customer_order list_customer_messages send_customer_message
        mark_customer_messages_read create_customer_review get_customer_review""",
    ),
    **_assign_rule(
        _ANY_USER,
        """get_account update_account change_password sign_out create_store register_device_token
        get_push_status send_test_alert list_unanswered_orders""",
    ),
    **_assign_rule(
        _ANY_MEMBER,
        """get_store get_setup_progress get_availability get_weekly_hours list_special_hours
        list_notifications get_unread_notification_count mark_all_notifications_read
        list_ledger_entries""",
    ),
    **_assign_rule(
        _require_permission("orders"),
        """list_orders get_order_counts get_order transition_order change_prep_time
        update_order_item list_messages send_message mark_messages_read""",
    ),
    **_assign_rule(_require_permission("orders") | _OWN_ORDER, "upload_image get_chat_photo"),
    **_assign_rule(
        _require_permission("orders", "settings"),
        "set_store_status get_prep_suggestions get_prep_stats",
    ),
    **_assign_rule(
        _require_permission("products"),
        """list_products get_product_counts create_product get_product update_product
        delete_product update_product_availability adjust_stock list_categories create_category
        reorder_categories update_category delete_category""",
    ),
    **_assign_rule(
        _require_permission("settings"),
        """update_store update_weekly_hours create_special_hours update_special_hours
        delete_special_hours list_zones create_zone update_zone delete_zone get_delivery_quote""",
    ),
    **_assign_rule(
        _require_permission("reviews"),
        "list_reviews get_review_summary get_review set_review_reply",
    ),
    **_assign_rule(
        _require_permission("finance"),
        "get_balance get_statement download_statement_csv list_invoices download_invoice_pdf",
    ),
    **_assign_rule(
        _OWNER,
        """create_invite list_invites email_invite revoke_invite list_memberships
        update_membership delete_membership transfer_ownership""",
    ),
    "get_today_summary": _require_permission("orders", "finance"),
    # The notification is the staff member's own.
    "mark_notification_read": _require_permission("orders") | {"owner": "not_found"},
    "archive_store": _OWNER | {"owner": "store_has_open_orders"},
    "delete_account": _ANY_USER | dict.fromkeys(["owner", "other_owner"], "account_owns_stores"),
    "redeem_invite": _NOBODY
    | dict.fromkeys(["anonymous", "other_owner"], ALLOWED)
    | dict.fromkeys(["owner", "staff"], "already_member"),
}


def get_allowed_caller(operation_id):
    """Return the name of the first caller that the rule allows; by default the owner."""
    rule = ACCESS_RULES[operation_id]
    return next((name for name in _CALLER_NAMES if rule[name] == ALLOWED), "owner")
