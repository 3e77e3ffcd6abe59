import type { TestProject } from 'vitest/node';
import { startSeaweed } from '../seaweed.ts';

export default async function setup(project: TestProject) {
  const { settings, stop } = await startSeaweed();
  project.config.env = { ...project.config.env, TEST_S3_SETTINGS: JSON.stringify(settings) };
  return stop;
}
