import assert from 'node:assert/strict';
import { routes, type Route } from '@tidy/api/routes';
import { lengthLimitsOf, settableFields } from '@tidy/domain/schemas';
import type { Type } from 'arktype';
import { createMember, newAddress } from '../scripts/harness/member.ts';
import type { Scenario } from './scenario.ts';
import { serverWithSmallHeap } from './small-heap.ts';

const LONGEST_MS = 1000;

const listOf = (length: number, member: string): string =>
  `[${Array.from({ length }, () => member).join()}]`;
const keys = (length: number): string =>
  `{${Array.from({ length }, (_, nth) => `"${nth.toString(36)}":0`).join()}}`;

/** As JSON. The lists and keys come in two sizes: all that 1 MB holds, and all that is looked at. */
const HUGE_VALUES = [
  listOf(300_000, '{}'),
  listOf(49_000, '{}'),
  keys(100_000),
  keys(49_000),
  '['.repeat(450_000) + ']'.repeat(450_000),
];
const HUGE_TEXTS = ['a '.repeat(490_000), '\u0301'.repeat(490_000)].map((text) => `"${text}"`);

const placed = (path: readonly string[], value: string): string =>
  path.reduceRight((inner, key) => (key === '*' ? `[${inner}]` : `{"${key}":${inner}}`), value);

/** For each list and text of a schema, inputs in which that one is huge, or full of faults. */
function inputsFor(schema: Type): string[] {
  return lengthLimitsOf(schema).flatMap(({ of, path, max }) => {
    const values = of === 'list' ? [...HUGE_VALUES, listOf(max, '{}')] : HUGE_TEXTS;
    return values.map((value) => placed(path, value));
  });
}

function* syncBodies(id: string): Iterable<string> {
  const syncOf = (count: number, type: string, set: string): string =>
    `{"cursor":null,"changes":${listOf(count, `{"type":"${type}","id":"${id}","at":1,"set":${set}}`)}}`;
  for (const [type, schema] of Object.entries<Type>(settableFields)) {
    for (const set of [keys(49_000), ...inputsFor(schema)]) yield syncOf(1, type, set);
  }
  yield syncOf(8, 'plan', placed(['schedule', 'days'], listOf(6000, '{}')));
  yield syncOf(500, 'item', `{"notes":"${'e\u0301'.repeat(600)}"}`);
}

/** Every route that takes a body gets the costliest ones that fit under the limit of 1 MB. */
export const largeBodies: Scenario = async ({ stage, sizes }) => {
  const email = newAddress();
  const server = await serverWithSmallHeap(stage, { EDITOR_EMAILS: email });
  const { token, journeyId } = await createMember(server, { email });
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  let slowest = { ms: 0, request: '' };
  let count = 0;

  async function send(name: string, body: string): Promise<void> {
    const [method, path = ''] = name.split(' ');
    const request = `${name} ${body.slice(0, 150)}`;
    const began = performance.now();
    const reply = await fetch(server.url + path.replaceAll(/:\w+/g, journeyId), {
      method,
      headers,
      body,
    });
    await reply.arrayBuffer();
    const ms = Math.round(performance.now() - began);
    assert.ok([200, 400, 413].includes(reply.status), `${reply.status} for ${request}`);
    if (ms > slowest.ms) slowest = { ms, request };
    count += 1;
  }

  for (const [name, { body: schema }] of Object.entries<Route>(routes)) {
    for (const body of schema ? [keys(49_000), ...inputsFor(schema)] : []) await send(name, body);
  }
  for (const body of syncBodies(journeyId)) await send('POST /api/journeys/:id/sync', body);
  if (sizes.judgesTimes)
    assert.ok(slowest.ms < LONGEST_MS, `${slowest.ms} ms for ${slowest.request}`);
  return `${count} large bodies answered, the slowest in ${slowest.ms} ms`;
};
