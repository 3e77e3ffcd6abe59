#!/bin/sh
# Runs a script with a Node that is new enough, fetching one if need be.
set -eu
cd "$(dirname "$0")/.."
own_node="$PWD/.cache/node"

is_new_enough() {
  "$1" -e '
    const [major, minor] = process.versions.node.split(".").map(Number);
    process.exit(major >= 24 || (major === 22 && minor >= 19) ? 0 : 1);
  ' 2>/dev/null
}

if ! is_new_enough node; then
  if ! is_new_enough "$own_node/bin/node"; then
    if ! command -v micromamba >/dev/null; then
      echo 'This needs Node 22.19 or later. Install Node 24 from https://nodejs.org and try again.' >&2
      exit 1
    fi
    echo '> Fetching Node 24 into .cache/node'
    rm -rf "$own_node"
    micromamba create --yes --quiet --prefix "$own_node" --override-channels --channel conda-forge nodejs=24
  fi
  export PATH="$own_node/bin:$PATH"
fi

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
exec node "$@"
