import { execFileSync } from 'node:child_process';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  startClockedServer,
  startServer,
  type ClockedServer,
  type RunningServer,
} from '../scripts/harness/running-server.ts';
import { findPostgres, startPostgres, type ThrowAwayPostgres } from '../scripts/postgres.ts';

export type DatabaseKind = 'embedded' | 'Postgres';
type Settings = Record<string, string>;

/** The writers here comment without pause, and each of their comments must be seen pushed. */
const AT_FULL_SPEED = { SLOW_BURSTS: 'off' };

/** This machine lacks what the scenario needs. */
export class Skipped extends Error {}

/** All that one scenario starts, so that it is all ended however the scenario ends. */
export class Stage {
  readonly #cleanUps: (() => unknown)[] = [];
  readonly #servers = new Set<RunningServer>();

  afterwards(cleanUp: () => unknown): void {
    this.#cleanUps.push(cleanUp);
  }

  async folder(): Promise<string> {
    const folder = await mkdtemp(join(tmpdir(), 'tidy-stress-'));
    this.afterwards(() => rm(folder, { recursive: true, force: true }));
    return folder;
  }

  /** A disk of its own, in memory, that any user may write to. */
  async smallDisk(megabytes: number): Promise<string> {
    const folder = await this.folder();
    try {
      execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder], {
        stdio: 'ignore',
      });
    } catch {
      throw new Skipped('this user may not mount a tmpfs');
    }
    this.afterwards(() => execFileSync('umount', ['--lazy', folder]));
    await chmod(folder, 0o1777);
    return folder;
  }

  async postgres(within?: string): Promise<ThrowAwayPostgres> {
    if (!findPostgres()) throw new Skipped('Postgres was not found');
    const postgres = await startPostgres({ durable: true, within });
    this.afterwards(postgres.stop);
    return postgres;
  }

  /** The settings for an empty database and data folder, which outlast any one server. */
  async storage(kind: DatabaseKind): Promise<Settings> {
    const DATA_DIR = await this.folder();
    if (kind === 'embedded') return { DATA_DIR };
    return { DATA_DIR, DATABASE_URL: (await this.postgres()).url };
  }

  async server(settings: Settings): Promise<RunningServer> {
    return this.#adopt(await startServer({ ...AT_FULL_SPEED, ...settings }));
  }

  async clockedServer(settings: Settings): Promise<ClockedServer> {
    return this.#adopt(await startClockedServer({ ...AT_FULL_SPEED, ...settings }));
  }

  /** One of each kind, from the servers that still run. */
  loggedErrors(): string[] {
    const lines = [...this.#servers].flatMap((server) => server.readLog().split('\n'));
    const errors = lines.filter((line) => line && !/^\{"level":[1-4]0/.test(line));
    const kindOf = (line: string): string => /"message":"(.*?)","stack"/.exec(line)?.[1] ?? line;
    return [...new Map(errors.map((line) => [kindOf(line), line])).values()];
  }

  async clear(): Promise<void> {
    for (const cleanUp of this.#cleanUps.splice(0).reverse()) await cleanUp();
  }

  #adopt<Server extends RunningServer>(server: Server): Server {
    const stop = (): Promise<void> => {
      this.#servers.delete(server);
      return server.stop();
    };
    this.#servers.add(server);
    this.afterwards(stop);
    return { ...server, stop };
  }
}
