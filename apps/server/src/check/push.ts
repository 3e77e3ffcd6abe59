import type { PushSettings } from '../services/push/settings.ts';
import { adviceOf, type Finding } from './finding.ts';

/** Reading the settings has proved the key files. Only a real push could prove more. */
export function checkPush({ apns, fcm, webPush }: PushSettings): Finding {
  const platforms = [
    apns && `iOS (${apns.bundleId}${apns.sandbox ? ', sandbox' : ''})`,
    fcm && `Android (${fcm.projectId})`,
    webPush && 'browsers',
  ].filter(Boolean);
  return {
    found: `Set up for ${platforms.join(', ') || 'no platform'}. No gateway was called.`,
    advice: adviceOf(
      !apns && 'For an iOS app, set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID.',
      !fcm && 'For an Android app, set FCM_KEY_FILE.',
      !webPush && 'For browsers, leave WEB_PUSH on.',
    ),
  };
}
