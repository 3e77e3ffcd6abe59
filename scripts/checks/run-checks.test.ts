import { beforeEach, expect, test, vi } from 'vitest';
import { selectChecks } from './checks.ts';
import { runChecks } from './run-checks.ts';

let log;
beforeEach(() => {
  log = vi.spyOn(console, 'log').mockClear().mockReturnValue();
});

const command = (name, ...words) => ({ name, check: ({ run }) => run(words) });
const chosen = (...names) =>
  selectChecks(names)
    .flat()
    .map(({ name }) => name);

test('a failing step fails the run without stopping the steps after it', async () => {
  const passed = await runChecks([
    [command('exits', 'false'), command('missing', 'no-such-program'), command('works', 'true')],
  ]);

  expect(passed).toBe(false);
  expect(log).toHaveBeenLastCalledWith('1 passed, 2 failed');
  expect(log).toHaveBeenCalledWith(expect.stringContaining('`false` failed (exit code 1)'));
  expect(log).toHaveBeenCalledWith(expect.stringContaining('Could not run `no-such-program`'));
});

test('lanes run side by side, and each step shows its output in one piece', async () => {
  const other = Promise.withResolvers();
  const waits = async ({ print }) => {
    print('before, ');
    await other.promise;
    print('after');
  };
  const goesAhead = ({ run }) => run(['echo', 'meanwhile']).then(other.resolve);

  await runChecks([[{ name: 'waits', check: waits }], [{ name: 'goes', check: goesAhead }]]);

  expect(log).toHaveBeenCalledWith('before, after');
  expect(log).toHaveBeenCalledWith('meanwhile');
});

test('only the named steps are chosen, and a misspelt name is refused', () => {
  expect(chosen('types', 'lint')).toEqual(['lint', 'types']);
  expect(() => chosen('lnit')).toThrow('There is no step "lnit"');
});

test('the slow part runs only when it is asked for', () => {
  expect(chosen()).toContain('browser');
  expect(chosen()).not.toContain('stress');
  expect(chosen('slow')).toContain('stress');
  expect(chosen('all').toSorted()).toEqual([...chosen(), ...chosen('slow')].toSorted());
});
