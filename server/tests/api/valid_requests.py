"""One valid request to each operation, for the resources of a `Scenario`."""

from uuid import uuid4

from tests.support.callers import PASSWORD, STORE_DETAILS
from tests.support.hours import build_day, build_week
from tests.support.media import JPEG_CONTENT
from tests.support.openapi import OPERATIONS
from tests.support.orders import DELIVERY_FIELDS, create_line
from tests.support.zones import ZONE_DETAILS

UNUSED_ID = str(uuid4())
_REQUEST_ID = {"requestId": UNUSED_ID}
_NEW_ACCOUNT = {"email": "omar@example.com", "password": PASSWORD, "displayName": "Omar"}
_POINT = {"lat": 24.7, "lng": 46.7}
_QUERIES = {"get_delivery_quote": _POINT, "get_customer_delivery_quote": _POINT}


def build_valid_request(scenario, operation_id):
    operation = OPERATIONS[operation_id]
    path_values = _build_path_values(scenario, operation_id)
    bodies = (
        _build_account_bodies(scenario)
        | _build_store_bodies(scenario)
        | _build_catalog_bodies(scenario)
        | _build_order_bodies(scenario)
    )
    return {
        "path": {name: path_values[name] for name in operation.get_parameter_schemas("path")},
        "query": _QUERIES.get(operation_id, {}),
        "body": bodies[operation_id] if operation.get_body_content() else {},
    }


def _build_path_values(scenario, operation_id):
    overrides = {
        "change_prep_time": {"order_id": scenario.preparing_order["id"]},
        "create_customer_review": {"order_id": scenario.completed_order["id"]},
        "get_customer_review": {"order_id": scenario.review["orderId"]},
        "get_chat_photo": {"file_name": scenario.chat_photo_url.rpartition("/")[2]},
    }
    return {
        "store_id": scenario.owner.store_id,
        "order_id": scenario.new_order["id"],
        "item_id": scenario.new_order["items"][0]["id"],
        "product_id": scenario.product["id"],
        "category_id": scenario.category["id"],
        "notification_id": scenario.order_alert["id"],
        "special_hours_id": scenario.special_hours["id"],
        "invite_id": scenario.invite["id"],
        "membership_id": scenario.membership["id"],
        "zone_id": scenario.zone["id"],
        "review_id": scenario.review["id"],
        "invoice_id": scenario.invoice["id"],
        "file_name": scenario.product_image_url.rpartition("/")[2],
    } | overrides.get(operation_id, {})


def _build_account_bodies(scenario):
    email = {"email": scenario.staff.email}
    return {
        "register_user": _NEW_ACCOUNT,
        "sign_in": email | {"password": PASSWORD},
        "change_password": {"currentPassword": PASSWORD, "newPassword": "new-password"},
        "request_reset_code": email,
        "reset_password": email | {"code": scenario.reset_code, "newPassword": "new-password"},
        "delete_account": {"password": PASSWORD},
        "update_account": {"displayName": "Noor"},
        "register_device_token": {"token": "device-token", "platform": "ios"},
        "create_customer_session": {"customerId": UNUSED_ID, "name": "Ali", "phone": "0501234821"},
        "create_invite": {"permissions": ["orders"]},
        "email_invite": {"email": _NEW_ACCOUNT["email"]},
        "redeem_invite": _NEW_ACCOUNT | {"code": scenario.invite["code"]},
        "update_membership": {"permissions": ["reviews"]},
    }


def _build_store_bodies(scenario):
    dates = {"startDate": "2027-02-08", "endDate": "2027-03-08"}
    special_hours = {"name": "Ramadan"} | dates | build_day("18:00-02:00")
    return {
        "create_store": STORE_DETAILS,
        "update_store": {"logoUrl": scenario.logo_url},
        "set_store_status": {"status": "busy"},
        "update_weekly_hours": {"days": build_week("09:00-22:00")},
        "create_special_hours": special_hours,
        "update_special_hours": special_hours,
        "create_zone": ZONE_DETAILS,
        "update_zone": ZONE_DETAILS,
        "create_ledger_entry": _REQUEST_ID | {"type": "payout", "amount": "-50.00"},
    }


def _build_catalog_bodies(scenario):
    product = {
        "name": "Falafel",
        "price": "12.50",
        "categoryId": scenario.category["id"],
        "discountType": "percent",
        "discountValue": "20",
        "discountStart": "2027-01-01",
        "discountEnd": "2027-01-31",
        "imageUrls": [scenario.product_image_url],
    }
    return {
        "create_product": product,
        "update_product": product,
        "update_product_availability": {"available": False, "restOfToday": True},
        "adjust_stock": _REQUEST_ID | {"delta": 1},
        "create_category": {"name": "Drinks"},
        "update_category": {"name": "Drinks"},
        "reorder_categories": {"categoryIds": [scenario.category["id"]]},
    }


def _build_order_bodies(scenario):
    message = {"clientId": UNUSED_ID, "text": "On the way", "imageUrl": scenario.chat_photo_url}
    acceptance = {"fromStatus": "new", "toStatus": "preparing", "prepMinutes": 20}
    ready_by = scenario.preparing_order["readyBy"]
    order_id = scenario.new_order["id"]
    return {
        "place_order": _REQUEST_ID | DELIVERY_FIELDS | {"items": [create_line(scenario.product)]},
        "transition_order": _REQUEST_ID | acceptance | {"reason": "Out of item"},
        "change_prep_time": _REQUEST_ID | {"deltaMinutes": 10, "expectedReadyBy": ready_by},
        "update_order_item": _REQUEST_ID | {"qty": 1},
        "send_message": message,
        "send_customer_message": message,
        "mark_messages_read": {"lastMessageId": scenario.customer_message["id"]},
        "mark_customer_messages_read": {"lastMessageId": scenario.store_message["id"]},
        "upload_image": {"file": JPEG_CONTENT, "purpose": "chat", "orderId": order_id},
        "create_customer_review": {"rating": 4, "comment": "Still warm"},
        "set_review_reply": {"reply": "Thank you"},
    }
