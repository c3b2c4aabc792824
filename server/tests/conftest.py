from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from jaras.core.settings import Settings
from jaras.main import create_app
from tests.support.callers import create_customer, create_owner
from tests.support.database import create_scratch_database
from tests.support.senders import RecordingMailSender, RecordingPushSender
from tests.support.server import run_server
from tests.support.tables import clear_tables

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def shared_server(tmp_path_factory):
    with create_scratch_database() as database_url:
        settings = Settings(
            database_url=database_url,
            secret_key="s" * 32,
            marketplace_api_key="m" * 32,
            media_directory=tmp_path_factory.mktemp("media"),
            commission_percent=10,
            scheduler_enabled=False,
        )
        with run_server(
            create_app(settings, RecordingPushSender(), RecordingMailSender())
        ) as server:
            yield server


@pytest.fixture
def server(shared_server):
    """The running server with empty tables. Jobs run only through `server.run_job`."""
    clear_tables(shared_server)
    shared_server.context.mail_sender.mails.clear()
    shared_server.context.push_sender.messages.clear()
    return shared_server


@pytest.fixture(scope="session")
def initial_time():
    """Monday 2027-01-11 at 12:00 in Riyadh."""
    return datetime(2027, 1, 11, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(initial_time):
    """Starts each test at `initial_time`. Time keeps running."""
    with time_machine.travel(initial_time) as traveller:
        yield traveller


@pytest.fixture
def owner(server):
    return create_owner(server)


@pytest.fixture
def customer(server):
    return create_customer(server)
