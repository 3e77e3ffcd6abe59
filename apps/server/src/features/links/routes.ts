import { ApiError } from '@tidy/api';
import { APP_LINK_PATHS } from '@tidy/domain';
import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';

const components = APP_LINK_PATHS.map((path) => ({ '/': path }));

function notSet(setting: string): ApiError {
  return new ApiError('not_found', `This server names no app, because ${setting} is not set.`);
}

export function linkRoutes({
  settings: { appLinks },
}: Context): Handlers<
  'GET /.well-known/apple-app-site-association' | 'GET /.well-known/assetlinks.json'
> {
  const { iosAppIds, androidPackage, androidFingerprints } = appLinks;
  return {
    async 'GET /.well-known/apple-app-site-association'() {
      if (iosAppIds.length === 0) throw notSet('IOS_APP_IDS');
      return { applinks: { details: [{ appIDs: iosAppIds, components }] } };
    },

    async 'GET /.well-known/assetlinks.json'() {
      if (androidFingerprints.length === 0) throw notSet('ANDROID_CERT_FINGERPRINTS');
      const relation = 'delegate_permission/common.handle_all_urls';
      return [
        {
          relation: [relation],
          target: {
            namespace: 'android_app',
            package_name: androidPackage,
            sha256_cert_fingerprints: androidFingerprints,
          },
          // Android reads this from version 15 on. Before, only the app's intent filter counts.
          relation_extensions: { [relation]: { dynamic_app_link_components: components } },
        },
      ];
    },
  };
}
