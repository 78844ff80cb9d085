"""A server for the app's tests, on a free loopback port and a temporary database.

The first line of output is its URL. `GET /dev/sign-in-code?contact=` returns the latest code.
"""

import argparse

from dev.databases import create_temporary_database
from dev.demo.store import load_demo_store
from dev.fake_senders import FakeSender
from dev.fake_zatca import FakeZatcaClient
from dev.runtime import open_listener, serve_with_worker
from dev.settings import create_dev_settings
from ghalla.auth.contacts import normalize_contact
from ghalla.main import create_app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--demo", action="store_true", help="load the demo store")
    arguments = parser.parse_args()
    with create_temporary_database() as database_url:
        settings = create_dev_settings(database_url)
        if arguments.demo:
            load_demo_store(database_url)
            # Every run on the demo store signs in with the same three contacts.
            settings.code_requests_per_contact = settings.code_requests_per_address
        sender = FakeSender()
        app = create_app(settings, sender, sender, FakeZatcaClient())

        @app.get("/dev/sign-in-code")
        def get_sign_in_code(contact: str) -> str | None:
            return sender.codes_by_contact.get(normalize_contact(contact))

        listener = open_listener("127.0.0.1", 0)
        print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        serve_with_worker(app, listener)


if __name__ == "__main__":
    main()
