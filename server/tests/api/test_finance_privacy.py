"""Each test also runs with `finance`, which proves that its search finds a disclosed figure."""

import pytest

from jaras.core.permissions import Permission
from tests.api.access_rules import exclude_permissions
from tests.api.valid_requests import build_valid_request
from tests.support.client import read_json
from tests.support.finance import get_statement, post_ledger_entry
from tests.support.notifications import drain_push_queue
from tests.support.openapi import OPERATIONS
from tests.support.orders import complete_order

pytestmark = pytest.mark.parametrize("has_finance", [True, False])


@pytest.fixture
def permissions(has_finance):
    return tuple(Permission) if has_finance else exclude_permissions("finance")


def load_figures(scenario):
    balance = read_json(scenario.owner.get(f"{scenario.owner.store_path}/balance"))
    return {
        "sales": get_statement(scenario.owner)["sales"],
        "balance": balance["balance"],
        "payout": balance["lastPayout"]["amount"],
        "invoice_number": scenario.invoice["number"],
        "invoice_sales": scenario.invoice["sales"],
        "invoice_total": scenario.invoice["total"],
    }


def find_figures(figures, texts):
    return {name for name, figure in figures.items() if any(figure in text for text in texts)}


def test_routes_disclose_figures_only_with_finance(
    scenario, send_isolated, permissions, has_finance
):
    figures = load_figures(scenario)
    texts = []

    for operation_id in OPERATIONS:
        scenario.set_staff_permissions(permissions)
        request = build_valid_request(scenario, operation_id)
        texts.append(send_isolated(operation_id, request, "staff").text)

    assert find_figures(figures, texts) == (set(figures) if has_finance else set())


def test_frames_disclose_figures_only_with_finance(server, scenario, permissions, has_finance):
    with scenario.staff.open_socket() as socket:
        scenario.set_staff_permissions(permissions)
        complete_order(scenario.owner, scenario.place_order())
        read_json(post_ledger_entry(server, scenario.owner.store_id, type="adjustment"))
        read_json(post_ledger_entry(server, scenario.owner.store_id, amount="-654.32"))

        texts = [str(frame) for frame in server.drain_frames(socket, scenario.staff)]

    assert find_figures(load_figures(scenario), texts) == ({"payout"} if has_finance else set())


def test_queued_pushes_disclose_figures_only_with_finance(
    server, scenario, permissions, has_finance
):
    scenario.set_staff_permissions(permissions)

    pushes = [
        push for push in drain_push_queue(server) if push.token == scenario.staff_device_token
    ]

    texts = [str(push) for push in pushes]
    assert find_figures(load_figures(scenario), texts) == ({"payout"} if has_finance else set())
