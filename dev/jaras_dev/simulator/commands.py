"""The `customer` commands, which stand in for the marketplace and its customer app."""

import signal
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

import typer

from jaras_dev.customers import ADDRESSES, CUSTOMERS, Address
from jaras_dev.demo import DEMO_PASSWORD, DEMO_STORE_ID, STAFF_EMAIL
from jaras_dev.signals import exit_on_termination_signals
from jaras_dev.simulator.client import ApiClient, JsonObject, open_api_client
from jaras_dev.simulator.formatting import (
    format_message,
    format_order_details,
    format_order_summary,
)
from jaras_dev.simulator.orders import (
    choose_random_items,
    find_product_id,
    sign_in_order_customer,
    submit_order,
)
from jaras_dev.simulator.traffic import TrafficGenerator

DEFAULT_API_URL = "http://localhost:8000"

StoreId = Annotated[UUID, typer.Option("--store", show_default="the demo store")]
OrderId = Annotated[UUID, typer.Argument(help="The id that place or traffic printed.")]

customer_cli = typer.Typer(no_args_is_help=True, help="Act as a customer, through the public API.")


@customer_cli.command("place")
def place_order(
    product_names: Annotated[
        list[str] | None,
        typer.Option("--product", help="A product's name; repeatable.", show_default="random"),
    ] = None,
    qty: Annotated[int, typer.Option(help="The quantity of each --product.")] = 1,
    delivery: Annotated[
        bool, typer.Option("--delivery", help="Deliver to a demo address.")
    ] = False,
    point: Annotated[
        tuple[float, float] | None,
        typer.Option("--at", metavar="LAT LNG", help="Deliver to this point."),
    ] = None,
    notes: str = "",
    store_id: StoreId = DEMO_STORE_ID,
    api_url: str = DEFAULT_API_URL,
) -> None:
    """Place an order, for pickup unless --delivery or --at is given."""
    address = ADDRESSES[0] if delivery else None
    if point is not None:
        address = Address(f"Map pin at {point[0]}, {point[1]}", *point)
    with open_api_client(api_url) as client:
        customer = client.sign_in_customer(CUSTOMERS[0])
        named_items = [
            {"productId": find_product_id(customer, store_id, name), "qty": qty}
            for name in product_names or []
        ]
        items = named_items or choose_random_items(customer, store_id)
        print(format_order_details(submit_order(customer, store_id, items, address, notes)))


@customer_cli.command("show")
def show_order(order_id: OrderId, api_url: str = DEFAULT_API_URL) -> None:
    """Print an order as its customer sees it."""
    with open_api_client(api_url) as client:
        customer = sign_in_order_customer(client, order_id)
        print(format_order_details(customer.get(f"/customer/orders/{order_id}")))


@customer_cli.command("cancel")
def cancel_order(order_id: OrderId, api_url: str = DEFAULT_API_URL) -> None:
    """Cancel an order that is still new."""
    with open_api_client(api_url) as client:
        customer = sign_in_order_customer(client, order_id)
        print(format_order_summary(customer.post(f"/customer/orders/{order_id}/cancel")))


@customer_cli.command("send")
def send_message(
    order_id: OrderId,
    text: Annotated[str | None, typer.Argument()] = None,
    photo: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="A JPEG or PNG file.")
    ] = None,
    api_url: str = DEFAULT_API_URL,
) -> None:
    """Send text, a photo or both to the order's chat."""
    with open_api_client(api_url) as client:
        customer = sign_in_order_customer(client, order_id)
        image_url = _upload_photo(customer, order_id, photo) if photo else None
        message = customer.post(
            f"/customer/orders/{order_id}/messages", clientId=uuid4(), text=text, imageUrl=image_url
        )
        print(format_message(message))


@customer_cli.command("messages")
def show_messages(order_id: OrderId, api_url: str = DEFAULT_API_URL) -> None:
    """Print the order's chat, oldest message first."""
    with open_api_client(api_url) as client:
        messages = _list_messages(sign_in_order_customer(client, order_id), order_id)
        print("\n".join(map(format_message, messages)) or "No messages")


@customer_cli.command("read")
def mark_messages_read(order_id: OrderId, api_url: str = DEFAULT_API_URL) -> None:
    """Mark the store's messages as read."""
    with open_api_client(api_url) as client:
        customer = sign_in_order_customer(client, order_id)
        if messages := _list_messages(customer, order_id):
            path = f"/customer/orders/{order_id}/messages/read"
            customer.post(path, lastMessageId=messages[-1]["id"])
        print("Marked as read" if messages else "No messages")


@customer_cli.command("review")
def review_order(
    order_id: OrderId,
    rating: Annotated[int, typer.Argument(help="1 to 5.")],
    comment: Annotated[str, typer.Argument()] = "",
    api_url: str = DEFAULT_API_URL,
) -> None:
    """Review a completed order."""
    with open_api_client(api_url) as client:
        customer = sign_in_order_customer(client, order_id)
        path = f"/customer/orders/{order_id}/review"
        review = customer.post(path, rating=rating, comment=comment)
        print(f"Review: {review['rating']} of 5, id {review['id']}")


@customer_cli.command("payout")
def record_payout(
    amount: Annotated[str, typer.Argument(help="The amount paid to the store, such as 250.00.")],
    store_id: StoreId = DEMO_STORE_ID,
    api_url: str = DEFAULT_API_URL,
) -> None:
    """Record a payout, as the marketplace."""
    with open_api_client(api_url) as client:
        entry = client.sign_in_marketplace().post(
            f"/marketplace/stores/{store_id}/ledger",
            type="payout",
            amount=f"-{amount.strip()}",
            requestId=uuid4(),
        )
        print(f"Payout: {entry['amount']}, id {entry['id']}")


@customer_cli.command("traffic")
def generate_traffic(
    interval: Annotated[float, typer.Option(min=0.1, help="Mean seconds between orders.")] = 60,
    email: Annotated[str, typer.Option(help="A member who can see the orders.")] = STAFF_EMAIL,
    password: str = DEMO_PASSWORD,
    store_id: StoreId = DEMO_STORE_ID,
    api_url: str = DEFAULT_API_URL,
) -> None:
    """Place an order now and then, while fewer than three are waiting."""
    exit_on_termination_signals()
    with open_api_client(api_url) as client:
        TrafficGenerator(client, store_id, email, password).run_until_refused(interval)
    # `npm run dev` stops the server and the app as soon as any of its commands exits.
    signal.pause()


def _upload_photo(customer: ApiClient, order_id: UUID, photo: Path) -> str:
    form = {"purpose": "chat", "orderId": str(order_id)}
    files = {"file": (photo.name, photo.read_bytes())}
    return str(customer.send_request("POST", "/media", data=form, files=files)["url"])


def _list_messages(customer: ApiClient, order_id: UUID) -> list[JsonObject]:
    messages = customer.list_items(f"/customer/orders/{order_id}/messages")
    return sorted(messages, key=lambda message: message["sequence"])
