# Sourced by .ci/run: installs the README's prerequisites and starts PostgreSQL.

tool_directory="${XDG_CACHE_HOME:-$HOME/.cache}/ghalla-ci"

# The last four are for the independent invoice verifier.
packages=(postgresql chromium curl python3-venv python3-lxml python3-cryptography libsaxonhe-java default-jre-headless)
if ! dpkg --status "${packages[@]}" >/dev/null 2>&1; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends --no-upgrade "${packages[@]}"
fi

if ! node -e 'const [major, minor] = process.versions.node.split("."); process.exit(major * 100 + +minor >= 2216 ? 0 : 1)' 2>/dev/null; then
  [ -x "$tool_directory/node/bin/node" ] || micromamba create -y -q -p "$tool_directory/node" -c conda-forge nodejs=24
  export PATH="$tool_directory/node/bin:$PATH"
fi

if ! command -v poetry >/dev/null; then
  python3 -m venv "$tool_directory/poetry"
  "$tool_directory/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
  export PATH="$PATH:$tool_directory/poetry/bin"
fi

if [ -z "${DATABASE_URL:-}" ]; then
  pg_isready --quiet || pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | tail -n 1)" main start
  psql --dbname postgres --command '' 2>/dev/null || runuser -u postgres -- createuser --superuser "$(id -un)"
  export DATABASE_URL='postgresql:///ghalla_dev?host=/var/run/postgresql'
fi
