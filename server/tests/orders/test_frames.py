from tests.support.callers import create_customer, create_owner, create_staff
from tests.support.catalog import create_product
from tests.support.client import ApiClient, read_json
from tests.support.orders import (
    advance_order,
    create_line,
    get_order,
    patch_item,
    place_order,
    post_prep_time,
)


def open_socket(worker, caller):
    return ApiClient(worker.http, caller.token).open_socket()


def test_order_larger_than_a_notify_payload_reaches_another_worker(second_server, customer, owner):
    lines = [create_line(create_product(owner), note="ث" * 200)] * 100
    with open_socket(second_server, owner) as socket:
        order = place_order(customer, owner, lines)

        assert socket.receive_frame("order.new") == get_order(owner, order)


def test_time_change_reaches_another_worker(second_server, owner, preparing_order):
    with open_socket(second_server, owner) as socket:
        second_server.drain_frames(socket, owner)
        changed = read_json(post_prep_time(owner, preparing_order, 10))

        assert socket.receive_frame("order.updated") == changed


def test_customer_frame_has_the_customer_schema(second_server, customer, owner, order):
    with open_socket(second_server, customer) as socket:
        read_json(patch_item(owner, order, 1))

        expected = read_json(customer.get(f"/customer/orders/{order['id']}"))
        assert socket.receive_frame("order.updated") == expected


def test_stock_change_is_announced(server, owner, product, order):
    with owner.open_socket() as socket:
        server.drain_frames(socket, owner)
        advance_order(owner, order, "preparing")

        assert socket.receive_frame("products.updated")["productIds"] == [product["id"]]


def test_unauthorized_callers_receive_no_order_frames(server, customer, owner):
    callers = [
        create_staff(server, owner, ["reviews"]),
        create_owner(server),
        create_customer(server),
    ]
    for caller in callers:
        with caller.open_socket() as socket:
            place_order(customer, owner)

            assert server.drain_frames(socket, caller) == []


def test_worker_without_recipients_does_not_load_the_order(server, second_server, owner, order):
    other_customer = create_customer(server)
    with (
        open_socket(second_server, other_customer) as socket,
        second_server.record_statements() as statements,
    ):
        advance_order(owner, order, "preparing")
        server.drain_frames(socket, other_customer)

    assert statements == []


def test_worker_loads_the_order_once_for_all_recipients(
    server, second_server, customer, owner, order
):
    with (
        open_socket(second_server, owner) as socket,
        open_socket(second_server, owner),
        open_socket(second_server, customer),
    ):
        server.drain_frames(socket, owner)
        with second_server.record_statements() as statements:
            advance_order(owner, order, "preparing")
            server.drain_frames(socket, owner)

    assert len(statements) == 1
