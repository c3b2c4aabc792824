import subprocess
import sys

import pytest

from jaras.core.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/jaras")
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("MARKETPLACE_API_KEY", "m" * 32)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))


def test_missing_setting_stops_startup_with_its_name(monkeypatch, capsys):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert capsys.readouterr().err == "Invalid settings. SECRET_KEY: Field required\n"


def test_missing_setting_stops_the_supervisor_of_several_workers(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")
    arguments = ["jaras.main:create_app", "--factory", "--port=0", "--workers=2"]

    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", *arguments], capture_output=True, text=True, timeout=120
    )

    assert "SECRET_KEY: Field required" in result.stderr


def test_short_secret_is_not_echoed(monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert "hunter2" not in capsys.readouterr().err
