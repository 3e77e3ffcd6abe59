/** The phone's files by URI. */
export const disk = { files: new Map<string, Uint8Array>(), full: false };
const folders = new Set<string>();

export function emptyDisk(): void {
  disk.files.clear();
  disk.full = false;
  folders.clear();
}

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class File {
  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').pop();
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error(`There is no ${this.uri}.`);
    return disk.files.get(this.uri);
  }
  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }
  async write(bytes) {
    if (disk.full) throw new Error('No space left on device');
    const folder = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (folder !== Paths.cache.uri && !folders.has(folder)) throw new Error('No such folder.');
    disk.files.set(this.uri, bytes);
  }
  async move(to) {
    disk.files.set(to.uri, await this.bytes());
    this.delete();
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`There is no ${this.uri}.`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create() {
    folders.add(this.uri);
  }
  list() {
    const inside = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
    folders.delete(this.uri);
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
