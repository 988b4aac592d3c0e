# The system packages and the database that .ci/run needs.

is_postgres_ready() {
  command -v pg_isready >/dev/null && pg_isready --quiet --host 127.0.0.1
}

install_system_packages() {
  local packages=()
  command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || packages+=(chromium)
  if [[ -z ${DATABASE_URL:-} ]] && ! is_postgres_ready; then
    command -v pg_ctlcluster >/dev/null || packages+=(postgresql)
  fi
  ((${#packages[@]} > 0)) || return 0

  apt-get update
  DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends "${packages[@]}"
}

start_postgres() {
  [[ -z ${DATABASE_URL:-} ]] || return 0

  if ! is_postgres_ready; then
    local version cluster_name
    read -r version cluster_name _ < <(pg_lsclusters --no-header)
    pg_ctlcluster --skip-systemctl-redirect "$version" "$cluster_name" start
  fi
  psql --no-password --host 127.0.0.1 --command "select 1" postgres &>/dev/null || create_ci_role
}

# A new Debian cluster has no role for this user and requires a password over TCP.
create_ci_role() {
  local password
  password=$(node --print "crypto.randomUUID()")
  (cd / && runuser --user postgres -- psql --quiet --set ON_ERROR_STOP=1) <<SQL
select 'create role tessera_ci' where to_regrole('tessera_ci') is null \gexec
alter role tessera_ci login createdb password '$password';
SQL
  export DATABASE_URL="postgres://tessera_ci:$password@127.0.0.1:5432/postgres"
}
