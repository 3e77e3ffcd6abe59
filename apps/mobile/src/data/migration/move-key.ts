import type { TextStore } from '@/platform/storage/text-store';

export function moveKey(from: TextStore, key: string, to: TextStore, newKey = key): void {
  const text = from.get(key);
  if (text === null) return;
  to.set(newKey, text);
  from.remove(key);
}
