import { cachedSeaweedDir, findSeaweed } from '../seaweed.ts';
import { fetchFromCondaForge } from './conda-forge.ts';

export async function provideSeaweed(): Promise<void> {
  if (findSeaweed()) return;
  const otherwise = 'This needs SeaweedFS. Install it and put `weed` on PATH.';
  await fetchFromCondaForge('seaweedfs', cachedSeaweedDir, otherwise);
}
