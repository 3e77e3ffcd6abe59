import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { splitRouteName } from '@tidy/api';
import { routes, type Route } from '@tidy/api/routes';
import { settableFields } from '@tidy/domain/schemas';
import type { Type } from 'arktype';
import type { RunningServer } from '../scripts/harness/running-server.ts';
import {
  addItem,
  addPhoto,
  addPost,
  apiOf,
  createTidier,
  createTidiers,
  type Tidier,
} from './cast.ts';
import { entriesOf, nearly, validValue, type Source } from './generated-values.ts';
import { KnownIds } from './known-ids.ts';
import type { Random } from './random.ts';
import type { Scenario } from './scenario.ts';
import type { DatabaseKind } from './stage.ts';

const EDITOR = 'editor@example.com';
const SYNC = 'POST /api/journeys/:id/sync';
/** These would end the session that the next request needs, so a newcomer makes them. */
const SIGNS_OUT = /^DELETE \/api\/(me|sessions)/;

const table = Object.entries<Route>(routes);

interface Parts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** The route's schema leaves each change's fields open, so they come from the records' schemas. */
function syncBody(source: Source): object {
  const changes = Array.from({ length: 1 + source.random.below(4) }, () => {
    const [type, fields] = source.random.pick(Object.entries<Type>(settableFields));
    return { type, id: source.idFor(`${type}Id`), at: Date.now(), set: validValue(fields, source) };
  });
  return { cursor: null, changes };
}

function partsFor(name: string, route: Route, source: Source): Parts {
  const parts: Parts = {};
  const places = (['params', 'query', 'body'] as const).filter((place) => route[place]);
  for (const place of places) {
    const schema = route[place];
    if (schema) parts[place] = validValue(schema, source);
  }
  if (name === SYNC && source.random.chance(0.8)) parts.body = syncBody(source);
  if (places.length > 0 && source.random.chance(0.5)) {
    const place = source.random.pick(places);
    parts[place] = nearly(parts[place], source.random);
  }
  return parts;
}

function textsOf(values: unknown): Record<string, string> {
  return Object.fromEntries(
    entriesOf(values).map(([key, value]) => [
      key,
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    ]),
  );
}

function send(
  { url }: RunningServer,
  name: string,
  { params, query, body }: Parts,
  { token }: Tidier,
): Promise<Response> {
  const { method, path } = splitRouteName(name);
  const filled = path.replace(/:(\w+)/g, (_, param: string) =>
    encodeURIComponent(textsOf(params)[param] ?? ''),
  );
  return fetch(`${url}${filled}?${new URLSearchParams(textsOf(query)).toString()}`, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'manual',
  });
}

/** Gives a member one of everything, so that generated requests find things to act on. */
async function furnish(
  server: RunningServer,
  tidier: Tidier,
  random: Random,
  shared: Map<string, string[]>,
): Promise<KnownIds> {
  const api = apiOf(server, tidier);
  const ids = new KnownIds(random, shared);
  const itemId = await addItem(api, tidier);
  ids.add('item', itemId);
  ids.add('photo', await addPhoto(api, itemId, 32));
  ids.add('post', await addPost(api));
  ids.add('user', tidier.id);
  ids.add('journey', tidier.journeyId);
  ids.add('plan', tidier.journeyId);
  ids.add('subCategory', tidier.subCategoryId);
  const { categories } = await api('GET /api/journeys/:id', { params: { id: tidier.journeyId } });
  for (const { id } of categories) ids.add('category', id);
  return ids;
}

export const generatedRequests =
  (kind: DatabaseKind): Scenario =>
  async ({ stage, sizes, random }) => {
    const server = await stage.server({ ...(await stage.storage(kind)), EDITOR_EMAILS: EDITOR });
    const editor = await createTidier(server, { email: EDITOR });
    const shared = new Map<string, string[]>();
    const faults: string[] = [];
    const accepted: string[] = [];
    let sent = 0;

    async function act(tidier: Tidier): Promise<void> {
      const ids = await furnish(server, tidier, random, shared);
      while (sent < sizes.requests) {
        sent += 1;
        // Routes with a body have far more ways to go wrong.
        const [name, route] = random.pick(
          random.chance(0.5) ? table.filter(([, { body }]) => body) : table,
        );
        const parts = partsFor(name, route, {
          random,
          idFor: (field) => (random.chance(0.1) ? randomUUID() : ids.pick(name, field)),
        });
        const usual = route.access === 'editor' && random.chance(0.9) ? editor : tidier;
        const caller = SIGNS_OUT.test(name) ? await createTidier(server) : usual;
        const reply = await send(server, name, parts, caller);
        const text = await reply.text();
        if (reply.status >= 500)
          faults.push(`${reply.status} ${name} ${JSON.stringify(parts).slice(0, 400)}`);
        if (!reply.ok) continue;
        accepted.push(name);
        ids.learn(name, text);
      }
    }
    await Promise.all([editor, ...(await createTidiers(server, 3))].map(act));

    assert(
      faults.length === 0,
      `${faults.length} requests failed:\n${faults.slice(0, 12).join('\n')}`,
    );
    // A generator that the schemas turn away would prove nothing.
    const reached = new Set(accepted).size;
    assert(reached > table.length / 2, `Only ${reached} routes ever accepted a request.`);
    return `no 5xx in ${sent} requests; ${accepted.length} were accepted, by ${reached} of ${table.length} routes`;
  };
