"""The development CLI: `dev/python.sh -m jaras_dev <command>`."""

from typing import Annotated

import typer

from jaras.core.settings import Settings, load_settings
from jaras_dev.databases import create_database_if_missing, migrate_database
from jaras_dev.demo import DEMO_PASSWORD, OWNER_EMAIL, STAFF_EMAIL
from jaras_dev.seed.runner import seed_database
from jaras_dev.server import (
    create_scratch_settings,
    open_listener,
    run_dev_server,
    run_scratch_server,
)
from jaras_dev.signals import exit_on_termination_signals
from jaras_dev.simulator.commands import customer_cli

LOOPBACK_HOST = "127.0.0.1"
START_INSTRUCTIONS = f"""
Test logins, with the password {DEMO_PASSWORD}
  {OWNER_EMAIL}   owner
  {STAFF_EMAIL}   staff, without the finance permission

Open the app
  Phone     scan Expo's QR code with a phone on the same network
  Preview   http://localhost:8081
"""

Port = Annotated[int, typer.Option(min=1, max=65535)]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(customer_cli, name="customer")


@cli.command("prepare")
def prepare_database() -> None:
    """Create, migrate and seed the database of DATABASE_URL. Existing data is kept."""
    settings = load_settings(Settings)
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    seed_database(settings)
    print(START_INSTRUCTIONS)


@cli.command("serve")
def serve_dev_database(port: Port = 8000, host: str = LOOPBACK_HOST) -> None:
    """Run the server on the database of DATABASE_URL, and print the mails that it sends."""
    exit_on_termination_signals()
    with open_listener(host, port) as listener:
        run_dev_server(load_settings(Settings), listener)


@cli.command("serve-scratch")
def serve_scratch_database(port: Port, seed: bool = False) -> None:
    """Run the server on a temporary database, with GET /dev/mails?recipient= for tests."""
    exit_on_termination_signals()
    # Binding first protects the database of a scratch server that already runs on `port`.
    with (
        open_listener(LOOPBACK_HOST, port) as listener,
        create_scratch_settings(load_settings(Settings), f"jaras_scratch_{port}") as settings,
    ):
        if seed:
            seed_database(settings)
        run_scratch_server(settings, listener)


if __name__ == "__main__":
    cli(prog_name="jaras_dev")
