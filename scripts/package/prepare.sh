#!/bin/sh
# npm runs this after every install in a checkout, and also when it packs the folder, for
# `npm pack` or an install from a git URL. Only packing sets this variable, and only it builds.
set -eu
[ -n "${npm_package_resolved:-}" ] || exit 0

# These describe the outer command, and would mislead the npm commands of the build.
unset npm_package_resolved npm_config_global npm_config_dry_run npm_config_json
# The packaged web app talks to whichever server it is loaded from.
export EXPO_PUBLIC_SERVER_URL=
# Standard output is npm's, which prints the tarball's name there.
exec sh scripts/with-node.sh scripts/main.ts package >&2
