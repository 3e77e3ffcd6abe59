import { type, type Out, type Type } from 'arktype';
import { StartupError } from './startup-error.ts';

export function wholeNumber(min: number, max: number): Type<(In: string) => Out<number>> {
  return type('string')
    .narrow(
      (text, ctx) =>
        (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) ||
        ctx.reject({ message: `must be a whole number from ${min} to ${max}, not "${text}"` }),
    )
    .pipe(Number);
}

/** Reads a group of settings, or stops the start with one line that names each wrong one. */
export function parseSettings<Values>(
  schema: (given: unknown) => Values | type.errors,
  environment: NodeJS.ProcessEnv,
): Values {
  // `PORT= npm start` and a blank line in a compose file both mean "not set".
  const given = Object.entries(environment).filter(([, value]) => value);
  const values = schema(Object.fromEntries(given));
  if (!(values instanceof type.errors)) return values;
  const faults = values.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new StartupError(faults.join(' '));
}
