from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.chat import get_message_page, list_messages, post_message, send_message
from tests.support.client import read_error
from tests.support.concurrency import run_concurrently
from tests.support.media import upload_image
from tests.support.orders import complete_order, place_order


def test_pages_go_back_from_the_newest_message_in_time_order(owner, customer, order):
    for sender, text in [(customer, "1"), (owner, "2"), (customer, "3")]:
        send_message(sender, order, text=text)

    first_page = get_message_page(owner, order, limit=2)
    send_message(customer, order, text="4")
    second_page = get_message_page(owner, order, limit=2, cursor=first_page["nextCursor"])

    assert [message["text"] for message in first_page["items"]] == ["2", "3"]
    assert [message["text"] for message in second_page["items"]] == ["1"]
    assert second_page["nextCursor"] is None


def test_text_is_trimmed_and_otherwise_unchanged(owner, order):
    assert send_message(owner, order, text=" <b>شقة ١٢</b>\n'; \n")["text"] == "<b>شقة ١٢</b>\n';"


@pytest.mark.parametrize("text", [None, " \n", "a\x00b", pytest.param("a" * 1001, id="too_long")])
def test_invalid_text_is_refused(owner, order, text):
    assert read_error(post_message(owner, order, text=text)) == (422, "invalid_input")


def test_concurrent_resends_store_one_message(owner, order):
    send = partial(send_message, owner, order, clientId=str(uuid4()))

    responses = run_concurrently(*[send] * 4)

    assert responses == list_messages(owner, order) * 4


def test_concurrent_messages_get_consecutive_sequences(owner, customer, order):
    run_concurrently(*[partial(send_message, sender, order) for sender in [owner, customer] * 2])

    assert [message["sequence"] for message in list_messages(owner, order)] == [1, 2, 3, 4]


def test_client_id_is_scoped_to_its_sender(owner, customer, order):
    first = send_message(owner, order)

    assert send_message(customer, order, clientId=first["clientId"])["id"] != first["id"]


def test_customer_receives_a_photo_without_text(owner, customer, order):
    image_url = upload_image(owner, "chat", orderId=order["id"])
    send_message(owner, order, text="", imageUrl=image_url)

    [message] = list_messages(customer, order)

    assert (message["text"], message["imageUrl"]) == (None, image_url)
    assert customer.get(image_url).status_code == 200


def test_photo_of_another_order_is_refused(owner, customer, order):
    image_url = upload_image(customer, "chat", orderId=place_order(customer, owner)["id"])

    assert post_message(owner, order, imageUrl=image_url).status_code == 422
    assert list_messages(owner, order) == []


def test_chat_of_an_open_order_does_not_close(owner, order, clock):
    clock.shift(timedelta(hours=72))

    assert post_message(owner, order).status_code == 200
    assert get_message_page(owner, order)["closesAt"] is None


def test_closes_at_is_48_hours_after_the_order_closed(owner, order):
    closed_at = datetime.fromisoformat(complete_order(owner, order)["closedAt"])

    closes_at = datetime.fromisoformat(get_message_page(owner, order)["closesAt"])

    assert closes_at - closed_at == timedelta(hours=48)


def test_closed_chat_is_read_only(owner, customer, order, clock):
    complete_order(owner, order)
    clock.shift(timedelta(hours=47, minutes=59))
    last_message = send_message(owner, order)
    clock.shift(timedelta(minutes=1))

    assert read_error(post_message(owner, order)) == (409, "chat_closed")
    assert read_error(post_message(customer, order)) == (409, "chat_closed")
    assert list_messages(owner, order) == [last_message]
