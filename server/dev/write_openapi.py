"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_senders import FakeSender
from dev.fake_zatca import FakeZatcaClient
from dev.settings import create_dev_settings
from ghalla.main import create_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    settings = create_dev_settings(DEFAULT_DATABASE_URL)
    app = create_app(settings, FakeSender(), None, FakeZatcaClient())
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n", newline="\n")


if __name__ == "__main__":
    main()
