"""Builds the server's wheel, and checks that it holds all of `jaras/` and nothing else."""

import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


def find_problems(wheel: ZipFile) -> list[str]:
    paths = {path for path in wheel.namelist() if ".dist-info/" not in path}
    expected_paths = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in SERVER_DIRECTORY.glob("jaras/**/*")
        if path.is_file() and path.suffix != ".pyc"
    }
    return [
        *(f"{path} is missing" for path in expected_paths - paths),
        *(f"{path} is unexpected" for path in paths - expected_paths),
        *(f"{path} refers to jaras_dev" for path in paths if b"jaras_dev" in wheel.read(path)),
    ]


with TemporaryDirectory() as output_directory:
    command = [sys.executable, "-m", "pip", "wheel", "--quiet", "--retries=1", "--no-deps"]
    subprocess.run([*command, f"--wheel-dir={output_directory}", SERVER_DIRECTORY], check=True)
    [wheel_path] = Path(output_directory).glob("*.whl")
    with ZipFile(wheel_path) as built_wheel:
        if problems := find_problems(built_wheel):
            raise SystemExit("\n".join(sorted(problems)))
        print(f"{wheel_path.name}: {len(built_wheel.namelist())} files checked")
