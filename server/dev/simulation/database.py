import subprocess
from dataclasses import dataclass
from typing import Any

import psycopg

from ghalla.operations.restore import start_new_epoch

DISCONNECT_TIMEOUT_MS = 60_000


@dataclass(frozen=True)
class SimulationDatabase:
    url: str

    def select_rows(self, statement: str, parameters: dict[str, str]) -> list[tuple[Any, ...]]:
        with psycopg.connect(self.url) as connection:
            connection.read_only = True
            return connection.execute(statement, parameters).fetchall()

    def write_dump(self, dump_path: str) -> None:
        options = ["--format=custom", "--compress=0", "--no-sync", "--file", dump_path]
        subprocess.run(["pg_dump", *options, self.url], check=True)

    def restore_dump(self, dump_path: str) -> None:
        """Follow the restore procedure of docs/deployment.md. The server must be stopped."""
        with psycopg.connect(self.url) as connection:
            # The backends of a killed server can still be executing their last statement.
            connection.execute(
                "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user"
                " AND pid <> pg_backend_pid()",
                [DISCONNECT_TIMEOUT_MS],
            )
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        options = ["--no-owner", "--single-transaction", "--dbname", self.url]
        subprocess.run(["pg_restore", *options, dump_path], check=True)
        start_new_epoch(self.url)
