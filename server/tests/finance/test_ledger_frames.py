import pytest

from tests.support.callers import create_staff
from tests.support.orders import complete_order, place_order


@pytest.mark.parametrize(("permission", "expected_count"), [("finance", 1), ("orders", 0)])
def test_sale_is_announced_only_with_finance(server, owner, customer, permission, expected_count):
    staff = create_staff(server, owner, [permission])
    with staff.open_socket() as socket:
        complete_order(owner, place_order(customer, owner))

        frame_types = [frame["type"] for frame in server.drain_frames(socket, staff)]

    assert frame_types.count("ledger.updated") == expected_count
