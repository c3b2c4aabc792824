import pytest

from tests.support.callers import create_owner
from tests.support.client import read_json
from tests.support.reviews import create_review, get_review_summary, put_reply


@pytest.fixture(autouse=True)
def create_reviews(owner, customer):
    create_review(customer, owner, rating=5, comment="first")
    create_review(customer, owner, rating=2, comment="second")
    put_reply(owner, create_review(customer, owner, rating=5, comment="third"), "Thank you")


def get_review_page(member, **query):
    return read_json(member.get(f"{member.store_path}/reviews", **query))


@pytest.mark.parametrize(
    ("query", "expected_comments"),
    [
        ({}, ["third", "second", "first"]),
        ({"rating": 5}, ["third", "first"]),
        ({"awaitingReply": True}, ["second", "first"]),
        ({"rating": 5, "awaitingReply": True}, ["first"]),
    ],
)
def test_list_is_filtered_and_newest_first(owner, query, expected_comments):
    reviews = get_review_page(owner, **query)["items"]

    assert [review["comment"] for review in reviews] == expected_comments


def test_cursor_continues_the_list(owner):
    page = get_review_page(owner, cursor=get_review_page(owner, limit=2)["nextCursor"])

    assert [review["comment"] for review in page["items"]] == ["first"]


def test_summary_aggregates_all_reviews(owner):
    assert get_review_summary(owner) == {
        "averageRating": 4,
        "reviewCount": 3,
        "awaitingReplyCount": 2,
        "distribution": [
            {"rating": rating, "count": count}
            for rating, count in [(5, 2), (4, 0), (3, 0), (2, 1), (1, 0)]
        ],
    }


def test_another_store_has_no_reviews(server):
    other_owner = create_owner(server)

    assert get_review_page(other_owner)["items"] == []
    assert get_review_summary(other_owner)["averageRating"] is None
