"""The server of `npm run simulate`, on a free loopback port and a temporary database.

The first line of output is its URL. Each line of input is a JSON array of a command name and its
arguments, and is answered by one line of JSON. It stops at the end of input. Only errors are
logged, to standard error.
"""

import json
import logging
import sys
from collections.abc import Callable
from dataclasses import dataclass
from multiprocessing import Manager
from multiprocessing.managers import SyncManager
from unittest.mock import patch

import structlog
from sqlalchemy.orm import configure_mappers

from dev.databases import create_temporary_database
from dev.fake_senders import FakeSender
from dev.runtime import open_listener
from dev.settings import create_dev_settings
from dev.simulation.clock import SharedClock
from dev.simulation.database import SimulationDatabase
from dev.simulation.process import ServerProcess
from dev.simulation.zatca import FaultyZatcaClient
from ghalla.main import create_app


@dataclass(frozen=True)
class Supervisor:
    server: ServerProcess
    database: SimulationDatabase
    zatca_client: FaultyZatcaClient
    clock: SharedClock

    def answer_commands(self) -> None:
        commands: dict[str, Callable[..., object]] = {
            "restart_server": self._restart_server,
            "restore_dump": self._restore_dump,
            "write_dump": self.database.write_dump,
            "select_rows": self.database.select_rows,
            "set_clock_offset": self.clock.set_offset,
            "set_zatca_mode": self.zatca_client.set_mode,
            "list_accepted_documents": self.zatca_client.list_accepted_documents,
        }
        for line in sys.stdin:
            name, *arguments = json.loads(line)
            print(json.dumps(commands[name](*arguments), default=str), flush=True)

    def _restart_server(self) -> None:
        self.server.kill_child()
        self.server.start_child()

    def _restore_dump(self, dump_path: str) -> None:
        self.server.kill_child()
        self.database.restore_dump(dump_path)
        self.server.start_child()


def supervise_server(database_url: str, manager: SyncManager, clock: SharedClock) -> None:
    sender = FakeSender()
    zatca_client = FaultyZatcaClient(manager)
    app = create_app(create_dev_settings(database_url), sender, sender, zatca_client)

    @app.get("/dev/sign-in-code")
    def get_sign_in_code(contact: str) -> str:
        return sender.codes_by_contact[contact]

    listener = open_listener("127.0.0.1", 0)
    server = ServerProcess(app, listener)
    try:
        print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        Supervisor(server, SimulationDatabase(database_url), zatca_client, clock).answer_commands()
    finally:
        server.kill_child()


def main() -> None:
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(logging.ERROR),
        processors=[structlog.processors.format_exc_info, structlog.processors.JSONRenderer()],
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
    configure_mappers()  # Otherwise each child does so at its first query.
    with (
        create_temporary_database() as database_url,
        Manager() as manager,
        patch("ghalla.clock.datetime", SharedClock()) as clock,
    ):
        supervise_server(database_url, manager, clock)


if __name__ == "__main__":
    main()
