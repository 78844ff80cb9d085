"""The `ghalla` command."""

import signal
import sys
from threading import Event
from typing import TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import OperationalError

from ghalla.auth.senders import SmtpSettings
from ghalla.config import DatabaseSettings
from ghalla.database import create_database_engine, create_session_factory
from ghalla.migrations.runner import migrate_database
from ghalla.operations.logs import configure_logging
from ghalla.operations.restore import start_new_epoch
from ghalla.operations.settings import ProductionSettings
from ghalla.sync.long_poll import LONG_POLL_TIMEOUT_SECONDS
from ghalla.zatca.fatoora import FatooraClient
from ghalla.zatca.worker import ReportingWorker

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

SHUTDOWN_TIMEOUT_SECONDS = LONG_POLL_TIMEOUT_SECONDS + 5

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line for each environment variable that is missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        lines = (f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("\n".join(lines))


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API."""
    load_settings(ProductionSettings)
    load_settings(SmtpSettings)
    configure_logging()
    uvicorn.run(
        "ghalla.operations.application:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def run_worker() -> None:
    """Report pending documents to ZATCA until SIGINT or SIGTERM."""
    settings = load_settings(ProductionSettings)
    configure_logging()
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    worker = ReportingWorker(session_factory, settings, FatooraClient(settings.zatca_environment))
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    worker.run_until_stopped(stop_event)


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema to this release."""
    migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The schema is up to date.")


@cli.command("finish-restore")
def finish_restore() -> None:
    """Run after restoring a backup and before serving, so that devices resend what it lacks."""
    database_url = load_settings(DatabaseSettings).database_url
    migrate_database(database_url)
    typer.echo(f"Started a new epoch for {start_new_epoch(database_url)} stores.")


def main() -> None:
    try:
        cli()
    except OperationalError as error:
        sys.exit(f"DATABASE_URL: {str(error.orig).splitlines()[0]}")
