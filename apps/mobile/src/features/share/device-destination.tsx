import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type RefObject } from 'react';
import { useRequest } from '@/data/request';
import type { CombinedImageHandle } from '@/platform/images/combined-image-scene';
import { hasShareSheet, shareImage } from '@/platform/sharing/share-image';
import { Button, Failure, Text } from '@/ui';

interface DeviceDestinationProps {
  image: RefObject<CombinedImageHandle | null>;
  /** All that the image is drawn from. */
  content: object;
  fileName: string;
  text: string;
  ready: boolean;
}

/** Hands the combined image to the share sheet, or saves it, and says who will see it. */
export function DeviceDestination(props: DeviceDestinationProps): ReactElement {
  const { image, content, fileName, text, ready } = props;
  const { t } = useLingui();
  const request = useRequest(() => t`Check that this device has some free space, then try again.`);
  // "Saved" is true only of the image as it was then: a cover added since is not in that file.
  const [saved, setSaved] = useState<string>();
  const shown = JSON.stringify(content);
  const sheet = hasShareSheet();
  const audience = sheet
    ? t`Seen only by those you send or post it to.`
    : t`Nobody sees it until you send it on.`;

  async function share(): Promise<void> {
    if (!image.current) return;
    setSaved(undefined);
    const uri = await image.current.capture();
    if ((await shareImage({ uri, fileName, text: text.trim() })) === 'saved') setSaved(shown);
  }

  return (
    <>
      <Failure title={t`The image could not be shared`} reason={request.failure} />
      <Text variant="small" color="soft" centered aria-live="polite">
        {saved === shown ? t`Saved to your downloads. Only you can see it.` : audience}
      </Text>
      <Button
        icon={sheet ? 'share' : 'download'}
        label={sheet ? t`Share image` : t`Save image`}
        disabled={!ready}
        busy={request.busy}
        onPress={() => request.run(share)}
      />
    </>
  );
}
