import re
from decimal import Decimal
from itertools import pairwise
from unittest.mock import Mock
from uuid import uuid4

import pytest

from jaras_dev.demo import DEMO_PASSWORD, DEMO_STORE_ID, STAFF_EMAIL
from jaras_dev.seed.uploads import PICTURE_DIRECTORY
from jaras_dev.simulator.client import ServerUnavailableError
from jaras_dev.simulator.traffic import MAX_NEW_ORDER_COUNT, TrafficGenerator

STORE_PATH = f"/stores/{DEMO_STORE_ID}"


@pytest.fixture
def run_customer(run_cli, api_url):
    return lambda *arguments: run_cli("customer", *arguments, f"--api-url={api_url}")


@pytest.fixture
def order_id(run_customer):
    """A new pickup order, which is cancelled afterwards if it is still new."""
    placed_id = re.search(r"id (\S+)", run_customer("place", "--product=fries").output)[1]
    yield placed_id
    run_customer("cancel", placed_id)


def test_place_prints_the_fee_of_the_zone(run_customer):
    assert "delivery fee 8.00" in run_customer("place", "--at", "24.7052", "46.7061").output


def test_refusal_is_one_line(run_customer):
    result = run_customer("place", "--at", "21.5", "39.2")

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("Refused (undeliverable): ")


def test_cancel_closes_a_new_order(run_customer, owner, order_id):
    run_customer("cancel", order_id)

    assert owner.get(f"/orders/{order_id}")["stage"] == "cancelled"


def test_show_finds_the_order_of_any_demo_customer(run_customer, owner):
    order = owner.get(f"{STORE_PATH}/orders?tab=ready")["items"][0]

    assert f"Order #{order['number']}" in run_customer("show", order["id"]).output


def test_sent_photo_is_listed_with_its_text(run_customer, order_id):
    run_customer("send", order_id, "مثل هذه", f"--photo={PICTURE_DIRECTORY / 'fries.png'}")

    assert "customer (unread): مثل هذه /media/chat/" in run_customer("messages", order_id).output


def test_read_marks_the_store_messages(run_customer, owner, order_id):
    owner.post(f"/orders/{order_id}/messages", clientId=uuid4(), text="On the way")

    run_customer("read", order_id)

    assert "store (read): On the way" in run_customer("messages", order_id).output


def test_review_reaches_the_store(run_customer, owner, order_id):
    for from_status, to_status in pairwise(["new", "preparing", "ready", "picked_up"]):
        path = f"/orders/{order_id}/transition"
        owner.post(path, fromStatus=from_status, toStatus=to_status, prepMinutes=10)

    run_customer("review", order_id, "2", "Cold")

    review = owner.get(f"{STORE_PATH}/reviews")["items"][0]
    assert (review["rating"], review["comment"]) == (2, "Cold")


def test_payout_lowers_the_balance(run_customer, owner):
    previous_balance = Decimal(owner.get(f"{STORE_PATH}/balance")["balance"])

    run_customer("payout", "250")

    assert Decimal(owner.get(f"{STORE_PATH}/balance")["balance"]) == previous_balance - 250


def test_traffic_stops_at_three_new_orders(run_customer, client, owner):
    waiting_order = owner.get(f"{STORE_PATH}/orders?tab=new")["items"][0]
    run_customer("cancel", waiting_order["id"])
    traffic = TrafficGenerator(client, DEMO_STORE_ID, STAFF_EMAIL, DEMO_PASSWORD)

    for _ in range(MAX_NEW_ORDER_COUNT + 1):
        traffic.place_next_order()

    assert owner.get(f"{STORE_PATH}/order-counts")["new"] == MAX_NEW_ORDER_COUNT


def test_traffic_resumes_after_a_server_outage(client, monkeypatch, capsys):
    traffic = TrafficGenerator(client, DEMO_STORE_ID, STAFF_EMAIL, DEMO_PASSWORD)
    outcomes = [ServerUnavailableError(), ServerUnavailableError(), "Order #1", InterruptedError()]
    monkeypatch.setattr(traffic, "place_next_order", Mock(side_effect=outcomes))

    with pytest.raises(InterruptedError):
        traffic.run_until_refused(mean_interval_seconds=0)

    assert capsys.readouterr().out.splitlines() == ["Waiting for the server", "Order #1"]
