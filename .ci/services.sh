# Installs and starts what the system tests need. Sourced by .ci/run.

as_root() { if ((EUID == 0)); then "$@"; else sudo "$@"; fi; }

# PostgreSQL refuses to run as root.
as_database_user() { if ((EUID == 0)); then (cd / && runuser -u postgres -- "$@"); else "$@"; fi; }

export PATH="$PATH:/usr/sbin:/sbin"
seaweed="${XDG_CACHE_HOME:-$HOME/.cache}/snp/seaweedfs"

install_programs() {
  local packages=(caddy chromium-headless-shell ffmpeg fonts-noto-color-emoji kannel kannel-extras openssl pgbackrest postgresql systemd)
  if ! dpkg -s "${packages[@]}" >/dev/null 2>&1; then
    as_root apt-get update -qq
    # RUNLEVEL=1 keeps the packages' own services from starting; the tests start theirs.
    as_root env DEBIAN_FRONTEND=noninteractive RUNLEVEL=1 \
      apt-get install -qq -y --no-install-recommends "${packages[@]}" >/dev/null
  fi

  [[ -x $seaweed/bin/weed ]] || micromamba create -q -y -p "$seaweed" -c conda-forge seaweedfs
}

find_programs() {
  local postgres_bin
  postgres_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
  export PATH="$PATH:$postgres_bin:$seaweed/bin"
}

start_postgres() {
  local port
  port=$(node -e 'const s = require("net").createServer().listen(0, "127.0.0.1", () => {
    console.log(String(s.address().port)); s.close() })')
  postgres_dir=$(as_database_user mktemp -d /tmp/snp-postgres.XXXXXX)
  trap stop_postgres EXIT
  as_database_user "$(command -v initdb)" -D "$postgres_dir" -U postgres -A trust -E UTF8 --locale=C.UTF-8 >/dev/null
  as_database_user "$(command -v pg_ctl)" -D "$postgres_dir" -l "$postgres_dir/log" -s -w start \
    -o "-p $port -h 127.0.0.1 -k $postgres_dir -c fsync=off -c max_connections=300"
  export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
}

stop_postgres() {
  as_database_user "$(command -v pg_ctl)" -D "$postgres_dir" -s -m immediate stop || true
  rm -rf "$postgres_dir"
}
