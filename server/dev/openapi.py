"""Writes openapi.json: `python -m dev.openapi`."""

import json
from pathlib import Path

from atajo.main import create_app
from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes.container import create_fake_adapters
from dev.settings import create_dev_settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def write_openapi_file() -> None:
    settings = create_dev_settings(DEFAULT_DATABASE_URL, "https://atajo.example")
    document = create_app(settings, create_fake_adapters()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    write_openapi_file()
