#!/bin/sh
# Runs the server's Python with the development defaults. Variables that are already set win.
root_directory=$(cd "$(dirname "$0")/.." && pwd)
python="$root_directory/server/.venv/bin/python"
if [ ! -x "$python" ]; then
  echo "server/.venv is missing. Install the server's packages with the command in README.md." >&2
  exit 1
fi

export DATABASE_URL="${DATABASE_URL:-postgresql://jaras:jaras@localhost:5432/jaras_dev}"
export SECRET_KEY="${SECRET_KEY:-development-secret-key-not-for-production}"
export MARKETPLACE_API_KEY="${MARKETPLACE_API_KEY:-development-marketplace-key-not-for-production}"
export MEDIA_DIRECTORY="${MEDIA_DIRECTORY:-$root_directory/dev/.data/media}"
export PYTHONPATH="$root_directory/server:$root_directory/dev"
exec "$python" "$@"
