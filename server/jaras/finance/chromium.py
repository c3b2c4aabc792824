"""Conversion of HTML to PDF with headless Chromium, which shapes Arabic text."""

import asyncio
import os
from pathlib import Path
from tempfile import TemporaryDirectory

TIMEOUT_SECONDS = 45
MAX_REPORTED_LOG_CHARACTERS = 1000

_FLAGS = [
    "--headless",
    "--disable-gpu",
    "--disable-dev-shm-usage",
    "--disable-extensions",
    "--no-first-run",
    "--no-pdf-header-footer",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--no-proxy-server",
    "--host-resolver-rules=MAP * ~NOTFOUND",
]


async def convert_html_to_pdf(html: str, chromium_path: str, sandbox_enabled: bool) -> bytes:
    # Chromium's child processes can still be writing to the profile after it exits.
    with TemporaryDirectory(prefix="jaras-pdf-", ignore_cleanup_errors=True) as directory:
        html_path, pdf_path = Path(directory, "page.html"), Path(directory, "page.pdf")
        log_path = Path(directory, "chromium.log")
        await asyncio.to_thread(html_path.write_text, html, "utf-8")
        command = [
            chromium_path,
            *_FLAGS,
            *_get_sandbox_flags(sandbox_enabled),
            f"--user-data-dir={Path(directory, 'profile')}",
            f"--print-to-pdf={pdf_path}",
            html_path.as_uri(),
        ]
        exit_code = await _run_command(command, log_path)
        return await asyncio.to_thread(_read_pdf, pdf_path, log_path, exit_code)


def _get_sandbox_flags(sandbox_enabled: bool) -> list[str]:
    """Root overrides `sandbox_enabled`, because Chromium otherwise refuses to start."""
    is_root = hasattr(os, "geteuid") and os.geteuid() == 0
    return [] if sandbox_enabled and not is_root else ["--no-sandbox"]


async def _run_command(command: list[str], log_path: Path) -> int:
    """Return the exit code. A timeout or a cancellation kills the process."""
    with await asyncio.to_thread(log_path.open, "wb") as log_file:
        process = await asyncio.create_subprocess_exec(*command, stdout=log_file, stderr=log_file)
    try:
        return await asyncio.wait_for(process.wait(), TIMEOUT_SECONDS)
    except TimeoutError:
        raise TimeoutError(f"Chromium did not exit within {TIMEOUT_SECONDS} seconds") from None
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()


def _read_pdf(pdf_path: Path, log_path: Path, exit_code: int) -> bytes:
    if exit_code != 0 or not pdf_path.exists():
        log = log_path.read_text("utf-8", "replace")[-MAX_REPORTED_LOG_CHARACTERS:]
        raise ChildProcessError(f"Chromium failed to print, with exit_code={exit_code}: {log}")
    return pdf_path.read_bytes()
