from functools import partial

import pytest

from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.reviews import get_review_summary, put_reply


def get_reply_state(owner, review):
    current = read_json(owner.get(f"/reviews/{review['id']}"))
    return current["reply"], current["replyEditedCount"]


def test_customer_reads_the_reply(owner, customer, review):
    replied = read_json(put_reply(owner, review, "نعتذر عن ذلك"))

    assert (replied["reply"], replied["replyEditedCount"]) == ("نعتذر عن ذلك", 0)
    assert read_json(customer.get(f"/customer/orders/{review['orderId']}/review")) == replied


def test_reply_can_be_edited_once(owner, review):
    put_reply(owner, review, "First")
    put_reply(owner, review, "Second")

    assert read_error(put_reply(owner, review, "Third")) == (409, "reply_already_edited")
    assert get_reply_state(owner, review) == ("Second", 1)


def test_repeated_reply_is_not_an_edit(owner, review):
    replies = ["First", " First\n", "Second", "Second"]

    results = [read_json(put_reply(owner, review, reply)) for reply in replies]

    assert [result["replyEditedCount"] for result in results] == [0, 0, 1, 1]


def test_one_of_concurrent_edits_succeeds(owner, review):
    put_reply(owner, review, "First")

    responses = run_concurrently(*[partial(put_reply, owner, review, text) for text in "ABCD"])

    [accepted] = [response.json() for response in responses if response.status_code != 409]
    assert get_reply_state(owner, review) == (accepted["reply"], 1)


def test_concurrent_first_replies_do_not_use_the_edit(owner, review):
    responses = run_concurrently(
        *[partial(put_reply, owner, review, text, expectedReply=None) for text in "AB"]
    )

    assert sorted(map(read_error, responses)) == [(200, None), (409, "reply_changed")]
    assert get_reply_state(owner, review) in [("A", 0), ("B", 0)]


def test_edit_with_the_current_expected_reply_succeeds(owner, review):
    put_reply(owner, review, "First")
    put_reply(owner, review, "Second", expectedReply="First")

    assert get_reply_state(owner, review) == ("Second", 1)


def test_edited_reply_counts_once_in_the_summary(owner, review):
    put_reply(owner, review, "First")
    put_reply(owner, review, "Second")

    assert get_review_summary(owner)["awaitingReplyCount"] == 0


@pytest.mark.parametrize("reply", [None, " \n", pytest.param("a" * 1001, id="too_long")])
def test_invalid_reply_is_refused(owner, review, reply):
    assert read_error(put_reply(owner, review, reply)) == (422, "invalid_input")


def test_reply_is_published_to_the_store_and_the_customer(owner, customer, review):
    with owner.open_socket() as owner_socket, customer.open_socket() as customer_socket:
        put_reply(owner, review, "Sorry")

        assert owner_socket.receive_frame("review.updated")["id"] == review["id"]
        assert customer_socket.receive_frame("review.updated")["id"] == review["id"]
