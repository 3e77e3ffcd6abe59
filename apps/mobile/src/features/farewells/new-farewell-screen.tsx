import { useLingui } from '@lingui/react/macro';
import { MAX_FAREWELLS } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useJourneyPart } from '@/data/journeys';
import { ImageSourceSheet, Picture } from '@/features/photos';
import { formatCount } from '@/formats/numbers';
import { goBack } from '@/go-back';
import { DropZone } from '@/platform/images/image-drop';
import {
  Button,
  Failure,
  FormFields,
  Header,
  Icon,
  Notice,
  radius,
  Screen,
  showToast,
  size,
  space,
  stroke,
  Text,
  TextField,
  themedStyles,
  TopBar,
  Touchable,
  useColors,
} from '@/ui';
import { useFarewellDraft } from './use-farewell-draft';

const leave = (): void => goBack('/farewells');

export function NewFarewellScreen(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { soft } = useColors();
  const { form, preparing, problem, choose } = useFarewellDraft(() => {
    leave();
    showToast(t`Kept in your farewell album`);
  });
  const { photo } = form.values;
  const full = useJourneyPart(({ farewells }) => farewells.length >= MAX_FAREWELLS);
  const [choosing, setChoosing] = useState(false);
  const most = formatCount(MAX_FAREWELLS);

  return (
    <Screen
      title={t`Say farewell`}
      topBar={<TopBar onBack={leave} />}
      footer={
        <>
          <Failure reason={form.failure} />
          <Button
            label={t`Keep in my album`}
            busy={form.busy}
            disabled={full || preparing || !form.valid}
            onPress={photo ? form.submit : () => setChoosing(true)}
          />
        </>
      }
    >
      <Header title={t`Say farewell`} below={t`A photo and one line, for you alone.`} />
      {full && (
        <Notice
          tone="late"
          title={t`Your album is full`}
          body={t`It holds ${most} farewells. Delete one to add another.`}
        />
      )}
      <FormFields form={form}>
        <DropZone onImages={choose}>
          {(hovering) => (
            <Touchable
              aria-label={photo ? t`Change the photo` : t`Add photo`}
              disabled={preparing}
              onPress={() => setChoosing(true)}
              style={[
                styles.slot,
                !photo && styles.dashed,
                (photo !== null || hovering) && styles.sunken,
              ]}
            >
              {preparing && <ActivityIndicator aria-label={t`Preparing a photo`} color={soft} />}
              {!preparing && photo && (
                <Picture
                  photo={{ id: photo.id, placeholder: '' }}
                  variant="full"
                  fit="contain"
                  style={styles.picture}
                />
              )}
              {!preparing && !photo && (
                <>
                  <Icon name="camera" color="accent" size="large" />
                  <Text color="accent">{t`Add photo`}</Text>
                </>
              )}
            </Touchable>
          )}
        </DropZone>
        <Failure title={t`A photo was not added`} reason={problem} />
        <TextField
          label={t`One line`}
          hint={t`What it meant to you, or what you thank it for.`}
          enterKeyHint="done"
          {...form.text('line')}
        />
      </FormFields>
      {choosing && (
        <ImageSourceSheet
          title={t`Add a photo of it`}
          most={1}
          onImages={choose}
          onClose={() => setChoosing(false)}
        >
          <Text color="soft">{t`Only you see it. It cannot be posted.`}</Text>
        </ImageSourceSheet>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    width: '100%',
    height: size.photoGuide,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    outlineOffset: stroke.focus,
  },
  dashed: { borderWidth: stroke.hairline, borderStyle: 'dashed', borderColor: colors.edge },
  sunken: { backgroundColor: colors.sunken },
  picture: { width: '100%', height: '100%', borderRadius: radius.control },
}));
