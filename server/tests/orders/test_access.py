import pytest

from tests.support.callers import create_customer, create_owner, create_staff


@pytest.mark.parametrize(
    ("method", "template"),
    [
        ("GET", "/stores/{storeId}/orders"),
        ("GET", "/stores/{storeId}/order-counts"),
        ("GET", "/orders/{id}"),
        ("POST", "/orders/{id}/transition"),
        ("POST", "/orders/{id}/prep-time"),
        ("PATCH", "/orders/{id}/items/{items[0][id]}"),
    ],
)
def test_staff_route_is_authorized_before_validation(
    server, customer, owner, order, method, template
):
    callers = [customer, create_staff(server, owner, ["products"]), create_owner(server)]

    responses = [caller.request(method, template.format(**order), json={}) for caller in callers]

    assert [response.status_code for response in responses] == [401, 403, 404]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
def test_another_customers_order_is_not_found(server, order, method, suffix):
    response = create_customer(server).request(method, f"/customer/orders/{order['id']}{suffix}")

    assert response.status_code == 404


def test_customer_sees_no_staff_identity_or_suggestion(customer, owner, preparing_order):
    response = customer.get(f"/customer/orders/{preparing_order['id']}")

    assert response.json()["events"][0]["actor"] == "staff"
    for private_text in (owner.id, "Huda", "suggestedPrepMinutes", "prepSuggestion"):
        assert private_text not in response.text
