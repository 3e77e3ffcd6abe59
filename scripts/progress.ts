import { styleText } from 'node:util';

export function announce(activity: string): void {
  console.log(styleText('bold', `> ${activity}`));
}

export function failureText(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return styleText('red', message, { stream: process.stderr });
}

export function reportFailure(error: unknown): void {
  console.error(failureText(error));
}
