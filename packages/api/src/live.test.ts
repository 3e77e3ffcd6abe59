import { afterEach, expect, it, vi } from 'vitest';
import { liveCloseCodes, openLive } from './live.ts';

function setUp() {
  const sockets = [];
  class Socket extends EventTarget {
    send = vi.fn();
    close = vi.fn();
    constructor(url) {
      super();
      sockets.push(Object.assign(this, { url }));
    }
  }
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', Socket);
  const events = [];
  const onEvent = (event) => events.push(event);
  const stop = openLive({ baseUrl: 'https://tidy.test', token: 'abc', onEvent, random: () => 1 });
  const fire = (type, parts = {}) =>
    sockets.at(-1).dispatchEvent(Object.assign(new Event(type), parts));
  const waitForNext = () => {
    const before = Date.now();
    vi.advanceTimersToNextTimer();
    return (Date.now() - before) / 1000;
  };
  return { sockets, events, stop, fire, waitForNext };
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('sends the token as a message, and passes on only what it understands', () => {
  const { sockets, events, fire } = setUp();
  fire('open');
  expect(sockets[0].url).toBe('wss://tidy.test/api/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"abc"}');
  for (const data of ['<html>', 'null', '{"type":"beat"}', '{"type":"moved","journeyId":"j"}']) {
    fire('message', { data });
  }
  expect(events).toEqual([{ type: 'moved', journeyId: 'j' }]);
});

it('waits twice as long after each failure, up to a minute, and afresh once it was ready', () => {
  const { fire, waitForNext } = setUp();
  const fail = () => (fire('close', { code: 1006 }), waitForNext());
  expect(Array.from({ length: 8 }, fail)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  fire('message', { data: '{"type":"ready"}' });
  expect(fail()).toBe(1);
});

it('gives up a silent connection for a new one', () => {
  const { sockets, events, waitForNext } = setUp();
  expect([waitForNext(), waitForNext()]).toEqual([55, 1]);
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
  expect(events).toEqual([{ type: 'lost' }]);
});

it('tries no more once the session has ended', () => {
  const { events, fire } = setUp();
  fire('close', { code: liveCloseCodes.signedOut });
  expect([events, vi.getTimerCount()]).toEqual([[{ type: 'signedOut' }], 0]);
});

it('is silent once it was stopped', () => {
  const { events, fire, stop } = setUp();
  stop();
  fire('close', { code: 1005 });
  expect([events, vi.getTimerCount()]).toEqual([[], 0]);
});
