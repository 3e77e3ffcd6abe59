import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type RefObject } from 'react';
import type { CombinedImageHandle } from '@/platform/combined-image-scene';
import { hasShareSheet, shareImage, type ShareOutcome } from '@/platform/sharing';
import { Button, Notice, Text } from '@/ui';

interface DeviceDestinationProps {
  image: RefObject<CombinedImageHandle | null>;
  text: string;
  ready: boolean;
}

/** Hands the combined image to the share sheet, or saves it, and says who will see it. */
export function DeviceDestination({ image, text, ready }: DeviceDestinationProps): ReactElement {
  const { t } = useLingui();
  const [state, setState] = useState<'idle' | 'busy' | 'failed' | ShareOutcome>('idle');
  const sheet = hasShareSheet();
  const audience = sheet
    ? t`Seen only by those you send or post it to.`
    : t`Nobody sees it until you send it on.`;

  async function share(): Promise<void> {
    if (!image.current) return;
    setState('busy');
    try {
      const outcome = await shareImage({ uri: await image.current.capture(), text: text.trim() });
      setState(outcome);
    } catch (error) {
      console.warn(error);
      setState('failed');
    }
  }

  return (
    <>
      {state === 'failed' && (
        <Notice
          tone="danger"
          title={t`The image could not be shared`}
          body={t`Check that this device has some free space, then try again.`}
        />
      )}
      <Text variant="small" color="soft" centered aria-live="polite">
        {state === 'saved' ? t`Saved to your downloads. Only you can see it.` : audience}
      </Text>
      <Button
        icon={sheet ? 'share' : 'download'}
        label={sheet ? t`Share image` : t`Save image`}
        disabled={!ready}
        busy={state === 'busy'}
        onPress={() => void share()}
      />
    </>
  );
}
