import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ChosenImage, ImageSource } from '@/platform/images/chosen-image';
import {
  openAppSettings,
  pickImages,
  releaseImage,
  useOpenPicker,
} from '@/platform/images/image-picker';
import { Button, Notice, Sheet, Stack, Text } from '@/ui';

interface ImageSourceSheetProps {
  title: string;
  /** How many images may be chosen. */
  most: number;
  onImages: (images: readonly ChosenImage[]) => void;
  onClose: () => void;
  /** Stands above the choices. */
  children?: ReactNode;
}

interface Obstacle {
  source: ImageSource;
  kind: 'denied' | 'unavailable';
}

/** Stays open beneath the picker: iOS cannot present one from a sheet that is closing. */
export function ImageSourceSheet(props: ImageSourceSheetProps): ReactElement {
  const { title, most, onImages, onClose, children } = props;
  const { t } = useLingui();
  const [obstacle, setObstacle] = useState<Obstacle>();
  const noCamera = obstacle?.source === 'camera';
  const screen = { pathname: usePathname(), params: useLocalSearchParams() };
  const openPicker = useOpenPicker();
  const gaveUp = useRef(false);

  /** A photo from iCloud can take minutes, and must not turn up after the user has moved on. */
  function giveUp(): void {
    gaveUp.current = true;
    onClose();
  }

  async function pick(source: ImageSource): Promise<void> {
    const picked = await pickImages({ source, most, screen }).catch(() => 'unavailable' as const);
    if (typeof picked === 'string') return setObstacle({ source, kind: picked });
    if (picked.length === 0) return setObstacle(undefined);
    if (gaveUp.current) return picked.forEach(releaseImage);
    onClose();
    onImages(picked);
  }

  return (
    <Sheet title={title} onClose={giveUp}>
      {obstacle ? <ObstacleNotice {...obstacle} /> : children}
      <Stack gap="sm">
        <Button
          variant={noCamera ? 'secondary' : 'primary'}
          icon="camera"
          label={t`Take photo`}
          busy={openPicker === 'camera'}
          disabled={openPicker === 'library'}
          onPress={() => void pick('camera')}
        />
        <Button
          variant={noCamera ? 'primary' : 'secondary'}
          icon="images"
          label={t`Choose from library`}
          busy={openPicker === 'library'}
          disabled={openPicker === 'camera'}
          onPress={() => void pick('library')}
        />
      </Stack>
    </Sheet>
  );
}

function ObstacleNotice({ source, kind }: Obstacle) {
  const { t } = useLingui();
  const [guiding, setGuiding] = useState(false);
  const words = {
    camera: {
      denied: {
        title: t`Camera access is off`,
        body: t`Allow the camera in settings, or choose a photo from your library instead.`,
      },
      unavailable: {
        title: t`The camera did not open`,
        body: t`You can choose a photo from your library instead.`,
      },
    },
    library: {
      denied: {
        title: t`Photo access is off`,
        body: t`The app needs it to add a photo you already have, and sees only the ones you choose. Allow it in settings, or take a new photo.`,
      },
      unavailable: {
        title: t`Your photos did not open`,
        body: t`Try again, or take a new photo.`,
      },
    },
  }[source][kind];

  return (
    <Notice tone="danger" {...words}>
      {kind === 'denied' && (
        <Button
          variant="secondary"
          icon="settings"
          label={openAppSettings ? t`Open settings` : t`Find the settings`}
          onPress={() => void (openAppSettings ? openAppSettings() : setGuiding(true))}
        />
      )}
      {guiding && (
        <Text variant="small">
          {t`Select the icon beside this page’s address, open the site settings, and set Camera to Allow. Then take the photo again.`}
        </Text>
      )}
    </Notice>
  );
}
