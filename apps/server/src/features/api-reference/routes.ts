import type { ApiDescription } from '@tidy/api/openapi';
import { VERSION } from '../../config/version.ts';
import type { Handlers } from '../../http/handlers.ts';

/** Both are made when first asked for, and then kept, since anyone may ask. */
export function apiReferenceRoutes(): Handlers<'GET /api/openapi.json' | 'GET /api/docs'> {
  let description: ApiDescription | undefined;
  let page: string | undefined;
  const describe = async (): Promise<ApiDescription> =>
    (description ??= (await import('@tidy/api/openapi')).describeApi(VERSION));

  return {
    'GET /api/openapi.json': describe,

    async 'GET /api/docs'() {
      page ??= (await import('./page.ts')).referencePage(await describe());
      return { content: page };
    },
  };
}
