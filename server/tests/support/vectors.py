"""Test vectors that the app's tests read too."""

import json
from pathlib import Path

VECTOR_DIRECTORY = Path(__file__).parents[3] / "tests/vectors"


def load_vectors(name):
    return json.loads((VECTOR_DIRECTORY / f"{name}.json").read_bytes())
