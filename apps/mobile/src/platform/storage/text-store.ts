/** Small texts that outlive a restart. Reads are synchronous, so the first frame can use them. */
export interface TextStore {
  get(key: string): string | null;
  set(key: string, text: string): void;
  remove(key: string): void;
  keys(): string[];
}

export type SecretStore = Pick<TextStore, 'get' | 'set'>;
