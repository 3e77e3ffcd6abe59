#!/bin/sh
# npm runs this after every install in a checkout, and also when it packs the folder, for
# `npm pack` or an install from a git URL. Only packing sets this variable, and only it builds.
set -eu
[ -n "${npm_package_resolved:-}" ] || exit 0

# For a global install from git, npm links the command to its clone, and then deletes the clone.
if [ "${npm_config_global:-}" = true ] && [ "$npm_package_resolved" = null ] && [ -n "${_PACOTE_NO_PREPARE_:-}" ]; then
  echo 'To install globally from a git URL, add --install-links.' >&2
  exit 1
fi

# These describe the outer command, and would mislead the npm commands of the build.
unset npm_package_resolved npm_config_global npm_config_install_links npm_config_dry_run npm_config_json
# The packaged web app talks to whichever server it is loaded from.
export EXPO_PUBLIC_SERVER_URL=
# Standard output is npm's, which prints the tarball's name there.
exec sh scripts/with-node.sh scripts/main.ts package >&2
