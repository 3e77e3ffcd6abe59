import { StartupError } from '../config/startup-error.ts';
import type { PushSettings } from '../services/push/settings.ts';
import { adviceOf, type Finding } from './finding.ts';
import { counted, type Site } from './site.ts';

/** Reading the settings has proved the key files. Only a real push could prove more. */
export function describePushSettings({ apns, fcm, webPush }: PushSettings): Finding {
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

export function checkPush({ readings }: Site): Finding {
  if (!readings) return { found: '' };
  const found = `${counted(readings.backlogs.pushes.waiting, 'push is', 'pushes are')} waiting.`;
  if (readings.failingGateways.length === 0) return { found };
  throw new StartupError(
    `${found} Those for ${readings.failingGateways.join(' and ')} keep failing. The log has the gateway’s reply.`,
  );
}
