import { useEffect, useEffectEvent, useState } from 'react';
import { useRequest, type Request } from './request';

interface Loaded<Value> extends Pick<Request, 'error' | 'failure'> {
  readonly value: Value | undefined;
  readonly retry: () => void;
}

/** Asks when a screen opens, and keeps nothing. Unlike `useRemote`, it needs no session. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [value, setValue] = useState<Value>();
  const { run, error, failure } = useRequest();
  const retry = (): void => run(async () => setValue(await load()));
  const onOpen = useEffectEvent(retry);
  useEffect(() => onOpen(), []);
  return { value, error, failure, retry };
}
