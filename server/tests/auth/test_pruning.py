from datetime import timedelta

import pytest

from jaras.auth.jobs import AUTH_JOBS
from jaras.team.jobs import TEAM_JOBS
from tests.support.mail import request_reset_code
from tests.support.team import create_invite


def count_rows_after_pruning(server, table_name):
    for job in AUTH_JOBS + TEAM_JOBS:
        server.run_job(job.function)
    return server.execute_sql(f"SELECT count(*) FROM {table_name}")[0][0]


@pytest.mark.parametrize(
    ("table_name", "lifetime"),
    [
        ("user_sessions", timedelta(days=30)),
        ("invites", timedelta(days=7)),
        ("password_reset_codes", timedelta(minutes=15)),
        ("auth_attempts", timedelta(minutes=15)),
    ],
)
def test_rows_are_pruned_only_after_expiry(server, owner, clock, table_name, lifetime):
    create_invite(owner)
    request_reset_code(server, owner.email)

    clock.shift(lifetime - timedelta(minutes=1))
    assert count_rows_after_pruning(server, table_name) > 0

    clock.shift(timedelta(minutes=1))
    assert count_rows_after_pruning(server, table_name) == 0
