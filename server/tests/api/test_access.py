import re

import pytest

from tests.api.access_rules import ACCESS_RULES, ALLOWED
from tests.api.mutations import get_field, list_request_fields, replace_field
from tests.api.valid_requests import build_valid_request
from tests.support.openapi import OPERATIONS
from tests.support.tables import restore_snapshot

RESOURCE_REFERENCE = re.compile(r"[0-9a-f-]{36}|(/media/.*)?[0-9a-f]{32}\.jpg")
OPERATIONS_FOR_ANY_STORE = {
    "create_ledger_entry",
    "get_customer_delivery_quote",
    "get_customer_store",
    "get_public_image",
    "list_customer_products",
}


def test_every_operation_has_an_access_rule():
    assert ACCESS_RULES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_operation_follows_its_access_rule(server, scenario, send_isolated, operation_id):
    request = build_valid_request(scenario, operation_id)
    outcomes = {}

    for caller in ACCESS_RULES[operation_id]:
        if isinstance(caller, tuple):
            scenario.set_staff_permissions(caller)
            response = send_isolated(operation_id, request, "staff")
            restore_snapshot(server)
        else:
            response = send_isolated(operation_id, request, caller)
        outcomes[caller] = ALLOWED if response.is_success else response.json()["code"]

    assert outcomes == ACCESS_RULES[operation_id]


def test_reference_to_another_stores_resource_is_refused(scenario, other_scenario, send_isolated):
    unrefused = set()

    for operation_id, operation in OPERATIONS.items():
        request = build_valid_request(scenario, operation_id)
        other_request = build_valid_request(other_scenario, operation_id)
        for path, _schema in list_request_fields(operation, request):
            value = get_field(other_request, path)
            if value != get_field(request, path) and RESOURCE_REFERENCE.fullmatch(str(value)):
                response = send_isolated(operation_id, replace_field(request, path, value))
                if not response.is_client_error:
                    unrefused.add((operation_id, response.status_code))

    assert unrefused == {(operation_id, 200) for operation_id in OPERATIONS_FOR_ANY_STORE}
