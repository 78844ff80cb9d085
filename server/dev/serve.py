"""The development server: `python -m dev.serve`. `--prepare` only sets up the database."""

import argparse
import dbm.dumb
import shelve
import sys
from pathlib import Path

from dev.databases import DatabaseUnavailableError, get_database_url, prepare_database
from dev.demo.store import DEMO_MEMBERS, load_demo_store
from dev.fake_senders import FakeSender
from dev.fake_zatca import INVALID_OTP, FakeZatcaClient
from dev.runtime import open_listener, serve_with_worker
from dev.settings import create_dev_settings
from ghalla.main import create_app

PORT = 8000
STATE_DIRECTORY = Path(__file__).parent / ".state"


def serve_demo(database_url: str) -> None:
    try:
        # Every interface, so that a phone on the same network can connect.
        listener = open_listener("0.0.0.0", PORT)
    except OSError as error:
        sys.exit(f"Cannot listen on port {PORT}: {error.strerror}")
    print(f"Server: http://localhost:{PORT}")
    for member in DEMO_MEMBERS:
        print(f"Demo login ({member.role}): {member.contact}")
    print(f"Tax portal OTP: any six digits except {INVALID_OTP}", flush=True)
    sender = FakeSender(should_print=True)
    STATE_DIRECTORY.mkdir(exist_ok=True)
    # dbm.dumb is the one backend that exists on every platform and works across threads.
    with shelve.Shelf[list[str]](dbm.dumb.open(STATE_DIRECTORY / "zatca")) as state:  # type: ignore[arg-type]
        app = create_app(create_dev_settings(database_url), sender, sender, FakeZatcaClient(state))
        serve_with_worker(app, listener)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--prepare", action="store_true")
    arguments = parser.parse_args()
    database_url = get_database_url()
    try:
        prepare_database(database_url)
    except DatabaseUnavailableError as error:
        sys.exit(str(error))
    load_demo_store(database_url)
    if not arguments.prepare:
        serve_demo(database_url)


if __name__ == "__main__":
    main()
