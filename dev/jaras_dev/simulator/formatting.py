"""API resources as text for the terminal."""

from jaras_dev.simulator.client import JsonObject

_OPTIONAL_FIELD_LABELS = {
    "addressText": "Address",
    "notes": "Notes",
    "readyBy": "Ready by",
    "rejectReason": "Reason",
}


def format_order_summary(order: JsonObject) -> str:
    is_delivery = order["fulfilment"] == "delivery"
    fulfilment = f"delivery fee {order['deliveryFee']}" if is_delivery else "pickup"
    return (
        f"Order #{order['number']}: {order['stage']}, {fulfilment}, "
        f"total {order['total']}, id {order['id']}"
    )


def format_order_details(order: JsonObject) -> str:
    item_lines = [f"  {item['qty']} × {item['nameSnapshot']}" for item in order["items"]]
    field_lines = [
        f"  {label}: {order[field]}"
        for field, label in _OPTIONAL_FIELD_LABELS.items()
        if order[field]
    ]
    return "\n".join([format_order_summary(order), *item_lines, *field_lines])


def format_message(message: JsonObject) -> str:
    content = " ".join(filter(None, [message["text"], message["imageUrl"]]))
    state = "read" if message["readAt"] else "unread"
    return f"{message['sentAt']} {message['senderType']} ({state}): {content}"
