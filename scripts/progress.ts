import { styleText } from 'node:util';

export function announce(activity: string): void {
  console.log(styleText('bold', `> ${activity}`));
}

export function reportFailure(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(styleText('red', message, { stream: process.stderr }));
}
