import pytest

from jaras_dev.demo import DEMO_PASSWORD, DEMO_STORE_ID, STAFF_EMAIL
from tests.support.concurrency import wait_until


@pytest.mark.parametrize(
    "resource",
    [
        *(f"orders?tab={tab}" for tab in ["new", "preparing", "ready", "closed"]),
        *("products", "categories", "zones", "special-hours", "memberships", "invites"),
        *("reviews", "notifications", "ledger", "invoices"),
    ],
)
def test_seeded_list_is_not_empty(owner, resource):
    assert owner.get(f"/stores/{DEMO_STORE_ID}/{resource}")["items"]


def test_staff_login_lacks_finance(client):
    [membership] = client.sign_in_member(STAFF_EMAIL, DEMO_PASSWORD).get("/me")["memberships"]

    assert membership["permissions"] == ["orders", "products", "reviews"]


def test_preview_origin_can_read_the_server_time(client):
    headers = client.http.get("/health", headers={"Origin": "http://localhost:8081"}).headers

    assert headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert "X-Server-Time" in headers["Access-Control-Expose-Headers"]


def test_other_origin_is_not_allowed(client):
    response = client.http.get("/health", headers={"Origin": "http://localhost.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_sent_mail_is_listed_for_its_recipient(client):
    client.post("/auth/forgot-password", email=STAFF_EMAIL)

    [mail] = wait_until(lambda: client.get(f"/dev/mails?recipient={STAFF_EMAIL}"))

    assert mail["recipient"] == STAFF_EMAIL
    assert client.get("/dev/mails?recipient=other@example.com") == []


def test_second_server_on_a_port_leaves_the_first_intact(run_cli, owner):
    result = run_cli("serve-scratch", f"--port={owner.http.base_url.port}")

    assert "Cannot listen" in result.output
    assert owner.get(f"/stores/{DEMO_STORE_ID}")["name"] == "Bayt Al Shawarma"
