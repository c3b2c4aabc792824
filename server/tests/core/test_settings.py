import pytest

from jaras.core.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/jaras")
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("MARKETPLACE_API_KEY", "m" * 32)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))


def test_missing_setting_stops_startup_with_its_name(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit, match=r"^Invalid settings. SECRET_KEY: Field required$"):
        load_settings(Settings)


def test_short_secret_is_not_echoed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    assert "hunter2" not in str(exit_info.value)
