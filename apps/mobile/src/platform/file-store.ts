export type Bytes = Uint8Array<ArrayBuffer>;

/** One account's JPEG files, in storage that the system does not clear. */
export interface FileStore {
  /** All or nothing. Rejects when the device is full, or the account has been wiped. */
  write(name: string, bytes: Bytes): Promise<void>;
  read(name: string): Promise<Bytes | null>;
  /** What an image's source takes, or null when there is no such file. */
  uri(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}
