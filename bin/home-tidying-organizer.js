#!/usr/bin/env node
// Kept apart from the bundle, which an old Node would fail on before it could say why.
const [major, minor] = process.versions.node.split('.').map(Number);

if (major >= 24 || (major === 22 && minor >= 19)) {
  await import('../dist/server/src/main.js');
} else {
  process.stderr.write(
    `home-tidying-organizer needs Node 22.19 or later (not 23), and this is Node ${process.versions.node}. Install Node 24 from https://nodejs.org and try again.\n`,
  );
  process.exitCode = 1;
}
