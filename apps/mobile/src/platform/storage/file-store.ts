export type Bytes = Uint8Array<ArrayBuffer>;

/** One account's JPEG files, in storage that the system does not clear. */
export interface FileStore {
  /** All or nothing. Rejects when the device is full, or the account has been wiped. */
  write(name: string, bytes: Bytes): Promise<void>;
  read(name: string): Promise<Bytes | null>;
  /** What an image's source takes, or null when there is no such file. */
  uri(name: string): Promise<string | null>;
  /** The URI if it is at hand, so that a photo that was shown lately is there in the first frame. */
  knownUri(name: string): string | undefined;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

/** Other people's pictures are kept apart from the user's own, since they may be let go. */
export const SHELVES = ['own', 'seen'] as const;
export type Shelf = (typeof SHELVES)[number];

export const shelfName = (userId: string, shelf: Shelf): string =>
  shelf === 'own' ? userId : `${userId}.${shelf}`;
