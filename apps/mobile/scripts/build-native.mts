import { execFileSync } from 'node:child_process';

// React Native ships Hermes's compiler for macOS, and elsewhere only for x64 processors.
const hasCompiler = process.platform === 'darwin' || process.arch === 'x64';

process.env.EXPO_PUBLIC_SERVER_URL ??= 'https://tidy.example.com';
const options = ['--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/native'];
execFileSync('expo', ['export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])], {
  stdio: 'inherit',
});
console.log(
  hasCompiler
    ? 'Both bundles were compiled to Hermes bytecode.'
    : `Both bundles were built, but not compiled to bytecode: Hermes has no compiler for ${process.platform} on ${process.arch}.`,
);
