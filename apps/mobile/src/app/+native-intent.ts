import { linkRoute } from '@/features/shell';

export function redirectSystemPath({ path }: { path: string }): string {
  return linkRoute(path);
}
