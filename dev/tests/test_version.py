import json
import re
from pathlib import Path

from jaras import __version__

ROOT_DIRECTORY = Path(__file__).parents[2]


def test_app_has_the_server_version():
    package = json.loads((ROOT_DIRECTORY / "mobile/package.json").read_text(encoding="utf-8"))

    assert package["version"] == __version__


def test_changelog_starts_with_the_server_version():
    changelog = (ROOT_DIRECTORY / "CHANGELOG.md").read_text(encoding="utf-8")

    assert re.search(r"^## (\d\S*)", changelog, re.MULTILINE)[1] == __version__
