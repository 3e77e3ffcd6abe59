import type { TestProject } from 'vitest/node';
import { startPostgres } from '../postgres.ts';

export default async function setup(project: TestProject) {
  const { url, stop } = await startPostgres({ durable: false });
  // Not process.env, which the embedded project would see too.
  project.config.env = { ...project.config.env, TEST_DATABASE_URL: url };
  return stop;
}
