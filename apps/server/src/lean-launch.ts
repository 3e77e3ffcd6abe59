// By default V8 lets the heap grow freely and compiles hot WebAssembly a second time, which costs
// up to 100 MB. These flags only take full effect at launch, so the process replaces itself once.
const V8_FLAGS = [
  '--optimize-for-size',
  '--no-wasm-dynamic-tiering',
  '--no-wasm-tier-up',
  // Its machine code for lukewarm functions would stay. Hot ones are optimised all the same.
  '--no-sparkplug',
];
// glibc keeps freed memory apart for each thread, which doubles what a burst of photos costs.
const ALLOCATOR = { MALLOC_ARENA_MAX: '2' };

/** Call it before loading anything large. It returns only in the process that stays. */
export function relaunchLean(): void {
  const { execPath, execArgv, argv, env } = process;
  const tuned = V8_FLAGS.every((flag) => execArgv.includes(flag));
  // A channel to a parent process, such as `node --watch`, would not survive that.
  if (!tuned && !process.channel) {
    process.execve?.(execPath, [execPath, ...execArgv, ...V8_FLAGS, ...argv.slice(1)], {
      ...ALLOCATOR,
      ...env,
    });
  }
}
