import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Card, showToast, Stack, Text } from '@/ui';

export function CalendarAddress({ url }: { url: string }): ReactElement {
  const { t } = useLingui();

  function subscribe() {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast(t`No calendar app here takes subscriptions. Copy the address instead.`),
    );
  }

  async function copy() {
    const copied = await setStringAsync(url).catch(() => false);
    showToast(copied ? t`Address copied` : t`That didn’t copy. Select the address by hand.`);
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{t`Your private address`}</Text>
        <Text variant="small" color="soft" selectable>
          {url}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button icon="calendar" label={t`Add to my calendar`} onPress={subscribe} />
        <Button
          variant="secondary"
          icon="link"
          label={t`Copy address`}
          onPress={() => void copy()}
        />
      </Stack>
      <Text variant="small" color="soft">
        {t`For Google Calendar, copy the address and add it on their website, under “From URL”. A calendar can take up to a day to show a change.`}
      </Text>
    </Card>
  );
}
