#!/usr/bin/env bash
# Installs the server's wheel outside the checkout, then migrates a new database and serves it.
set -euo pipefail

work_directory=$1
database_name="ghalla_wheel_$$"

poetry -C server build --format wheel --output "$work_directory/wheel"
python3 -m venv "$work_directory/wheel-environment"
cd "$work_directory"
export PATH="$work_directory/wheel-environment/bin:$PATH"
pip install --quiet wheel/*.whl

createdb "$database_name"
trap 'kill $(jobs -p) 2>/dev/null; wait; dropdb --force "$database_name"' EXIT
export DATABASE_URL="postgresql:///$database_name?host=/var/run/postgresql"
export SECRET_KEY=wheel-check-secret-key-0123456789 ZATCA_ENVIRONMENT=simulation
export SMTP_HOST=127.0.0.1 SMTP_FROM_ADDRESS=ghalla@example.com
port=$(python -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])')

ghalla migrate
ghalla serve --port "$port" &
curl --silent --show-error --fail --retry 30 --retry-delay 1 --retry-connrefused --output /dev/null "http://127.0.0.1:$port/ready"
