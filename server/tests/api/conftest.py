from datetime import timedelta

import pytest
import time_machine

from tests.api.access_rules import get_allowed_caller
from tests.api.scenario import Scenario
from tests.support.openapi import OPERATIONS
from tests.support.tables import clear_tables, restore_snapshot, save_snapshot


@pytest.fixture(scope="session")
def saved_scenarios(shared_server, initial_time):
    """Two unrelated stores, built once. Restoring their rows is faster than building them."""
    clear_tables(shared_server)
    shared_server.context.mail_sender.mails.clear()
    # Earlier than the tests' clock, so that no row has a future timestamp.
    with time_machine.travel(initial_time - timedelta(minutes=2)):
        scenarios = Scenario(shared_server), Scenario(shared_server)
    save_snapshot(shared_server)
    return scenarios


@pytest.fixture
def scenario(server, saved_scenarios):
    restore_snapshot(server)
    return saved_scenarios[0]


@pytest.fixture
def other_scenario(scenario, saved_scenarios):
    return saved_scenarios[1]


@pytest.fixture
def clients(server, scenario, other_scenario):
    return {
        "anonymous": server.anonymous,
        "marketplace": server.marketplace,
        "customer": scenario.customer,
        "other_customer": other_scenario.customer,
        "owner": scenario.owner,
        "staff": scenario.staff,
        "other_owner": other_scenario.owner,
    }


@pytest.fixture
def send_isolated(server, clients):
    """Sends a request, by default as an allowed caller, and then undoes its writes."""

    def send_request(operation_id, request, caller_name=None):
        operation = OPERATIONS[operation_id]
        client = clients[caller_name or get_allowed_caller(operation_id)]
        response = operation.send_request(client, request)
        # A refused /auth request can also write: it counts towards a rate limit.
        may_write = response.is_success or operation.path_template.startswith("/auth")
        if operation.method != "GET" and may_write:
            restore_snapshot(server)
        return response

    return send_request
