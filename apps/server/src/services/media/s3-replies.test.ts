import { expect, it } from 'vitest';
import { MediaOutage } from './media-store.ts';
import { createS3Media } from './s3-media-store.ts';
import { keepsErasedPhotos } from './s3-old-versions.ts';
import { bucketAnswering, VERSIONED } from './testing/stand-in-bucket.ts';

async function removeMeeting(status: number, code: string) {
  const settings = await bucketAnswering(() => [status, `<Error><Code>${code}</Code></Error>`]);
  return createS3Media(settings).remove('u/a/1.jpg');
}

it('takes the removal of a missing file as done, but not a missing bucket or a refusal', async () => {
  await expect(removeMeeting(404, 'NoSuchKey')).resolves.toBeUndefined();
  await expect(removeMeeting(404, 'NoSuchBucket')).rejects.toThrow(MediaOutage);
  await expect(removeMeeting(403, 'AccessDenied')).rejects.toThrow(MediaOutage);
});

const rule = ({ days = 7, status = 'Enabled', filter = '<Prefix></Prefix>' }) =>
  `<Rule><Filter>${filter}</Filter><Status>${status}</Status><NoncurrentVersionExpiration>
  <NoncurrentDays>${days}</NoncurrentDays></NoncurrentVersionExpiration></Rule>`;

it.each([
  [[], true],
  [[{ days: 29 }], true],
  [[{ status: 'Disabled' }, { days: 90 }], true],
  [[{ filter: '<Prefix>logs/</Prefix>' }], true],
  [[{ filter: '<Tag><Key>a</Key><Value>b</Value></Tag>' }], true],
  [[{ filter: '<Prefix>u/</Prefix>' }], false],
  [[{ status: 'Disabled' }, { days: 28 }], false],
])(
  'says of a versioned bucket with the rules %j that erased photos stay: %s',
  async (rules, stay) => {
    const settings = await bucketAnswering((url) =>
      url.includes('versioning')
        ? [200, VERSIONED]
        : [rules.length > 0 ? 200 : 404, rules.map(rule).join('')],
    );
    expect(await keepsErasedPhotos(settings)).toBe(stay);
  },
);
