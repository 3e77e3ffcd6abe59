import { deviceStore } from '@/platform/storage/device-store';
import { attemptKey, formDraftKey, type StoredDraft } from '../forms/form-drafts';
import { parseStored } from '../storage/stored-json';

type Conversion = [name: RegExp, form: string, fields: (text: string) => object | null];

/** In format 1 each field had a draft of its own. These say which form it belongs to, and as what. */
const CONVERSIONS: Conversion[] = [
  [/^post$/, 'post', (json) => parseStored<object>(json)],
  [/^post-photos$/, 'post', (json) => ({ photos: parseStored(json) ?? [] })],
  [/^farewell-line$/, 'farewell', (line) => ({ line })],
  [/^farewell-photo$/, 'farewell', (json) => ({ photo: parseStored(json) })],
  [/^(profile|onboarding)\.name$/, '$1', (displayName) => ({ displayName })],
  [/^(profile|onboarding)\.goal$/, '$1', (idealLifeGoal) => ({ idealLifeGoal })],
  [/^profile\.bio$/, 'profile', (bio) => ({ bio })],
  // This switch now acts at once, and a position that was never saved must not come into force.
  [/^profile\.audience$/, 'profile', () => null],
  [/^onboarding\.audience$/, 'onboarding', (text) => ({ goalsPrivate: text === 'private' })],
  [/^onboarding\.start$/, 'onboarding', (startDate) => ({ startDate })],
  [/^onboarding\.plan$/, 'onboarding', (json) => ({ choice: parseStored(json) ?? undefined })],
  [/^(new-)?bag\.[^.]+$/, '$&', (label) => ({ label })],
  [/^email$/, 'sign-in', (email) => ({ email })],
  [/^address\.typed$/, 'address', (email) => ({ email })],
  [/^pasted-list$/, '$&', (text) => ({ text })],
  [/^report\.[^.]+$/, '$&', (note) => ({ note })],
  [
    /^(comment|farewell-line|goal|name|new-item|new-sub-category|share|split|title)\.[^.]+$/,
    '$&',
    (text) => ({ text }),
  ],
];

/** Onboarding's answers used to stay on the device after they had been sent. */
function wasSent(prefix: string, form: string): boolean {
  const user = parseStored<{ journeyId: string | null }>(deviceStore.get(`${prefix}user`));
  return form === 'onboarding' && user?.journeyId !== null;
}

function convert(key: string): void {
  const [, prefix, name] = /^(account\..+?\.)draft\.(.+)$/.exec(key) ?? [];
  // Another tab may have converted it since the keys were listed.
  const text = deviceStore.get(key);
  if (!prefix || !name || text === null) return;
  const conversion = CONVERSIONS.find(([pattern]) => pattern.test(name));
  if (conversion) {
    const [pattern, replacement, fieldsOf] = conversion;
    const form = name.replace(pattern, replacement);
    const fields = fieldsOf(text);
    const target = prefix + formDraftKey(form);
    const others = parseStored<StoredDraft<object>>(deviceStore.get(target))?.changes;
    if (fields && !wasSent(prefix, form))
      deviceStore.set(target, JSON.stringify({ changes: { ...others, ...fields } }));
    deviceStore.remove(key);
  } else if (name.startsWith('comment-try.')) {
    deviceStore.set(prefix + attemptKey(name.replace('-try', '')), text);
    deviceStore.remove(key);
  }
}

export function convertDrafts(): void {
  deviceStore.keys().forEach(convert);
}
