import bundled from './bundled-flags.json';
import { useRemote } from './queries';

/** The bundled flags, beneath whatever the server last said. */
export function useFlags(): typeof bundled {
  return { ...bundled, ...useRemote('GET /config').data?.flags };
}
