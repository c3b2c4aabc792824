import asyncio
import os

import psutil
import pytest

from jaras.finance import chromium


@pytest.fixture
def convert_with_script(tmp_path):
    """Runs a conversion with a shell script in place of Chromium."""

    def run_conversion(script, sandbox_enabled=True):
        script_path = tmp_path / "chromium"
        script_path.write_text(f"#!/bin/sh\n{script}\n")
        script_path.chmod(0o700)
        return asyncio.run(
            chromium.convert_html_to_pdf("<p>Invoice</p>", str(script_path), sandbox_enabled)
        )

    return run_conversion


@pytest.mark.parametrize("exit_code", [0, 3])
def test_exit_without_pdf_reports_exit_code_and_output(convert_with_script, exit_code):
    with pytest.raises(ChildProcessError, match=f"exit_code={exit_code}: out of memory"):
        convert_with_script(f"echo 'out of memory' >&2; exit {exit_code}")


def test_timeout_kills_process(convert_with_script, monkeypatch):
    monkeypatch.setattr(chromium, "TIMEOUT_SECONDS", 0.1)
    existing_children = set(psutil.Process().children())

    with pytest.raises(TimeoutError, match="did not exit"):
        convert_with_script("exec sleep 60")

    assert set(psutil.Process().children()) <= existing_children


@pytest.mark.parametrize(
    ("user_id", "sandbox_enabled", "expected"),
    [(0, True, True), (1000, True, False), (1000, False, True)],
)
def test_sandbox_is_disabled_only_for_root_or_by_setting(
    convert_with_script, monkeypatch, user_id, sandbox_enabled, expected
):
    monkeypatch.setattr(os, "geteuid", lambda: user_id)

    with pytest.raises(ChildProcessError, match="--headless") as error:
        convert_with_script('echo "$@"', sandbox_enabled)

    assert ("--no-sandbox" in str(error.value)) is expected
