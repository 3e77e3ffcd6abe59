import { expect, test, vi } from 'vitest';
import { run } from '../run-program.ts';
import { selectChecks } from './checks.ts';
import { runChecks } from './run-checks.ts';

test('a failing step fails the run without stopping the steps after it', async () => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const error = vi.spyOn(console, 'error').mockReturnValue();

  const passed = await runChecks([
    { name: 'exits', run: () => run(['false']) },
    { name: 'missing', run: () => run(['no-such-program']) },
    { name: 'works', run: () => run(['true']) },
  ]);

  expect(passed).toBe(false);
  expect(log).toHaveBeenLastCalledWith('1 passed, 2 failed');
  expect(error).toHaveBeenCalledWith(expect.stringContaining('`false` failed (exit code 1)'));
  expect(error).toHaveBeenCalledWith(expect.stringContaining('Could not run `no-such-program`'));
});

test('only the named steps are chosen, and a misspelt name is refused', () => {
  expect(selectChecks(['types', 'lint']).map(({ name }) => name)).toEqual(['lint', 'types']);
  expect(() => selectChecks(['lnit'])).toThrow('There is no step "lnit"');
});
