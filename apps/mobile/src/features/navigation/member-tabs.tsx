import { Tabs } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { stroke, themedStyles, useIsWide } from '@/ui';
import { Destinations } from './destinations';

// It is off in browsers, where a tab out of view would lie beneath the shown one, in the keyboard's reach.
if (!screensEnabled()) enableScreens();

export function MemberTabs(): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  // The bar keeps clear of the home indicator, so the screens above it need not.
  const aboveBar = useMemo(() => (wide ? insets : { ...insets, bottom: 0 }), [wide, insets]);
  return (
    <View style={styles.tabs}>
      <View style={styles.tabs}>
        <SafeAreaInsetsContext value={aboveBar}>
          <Tabs
            // Hidden tabs render at idle priority, so they never delay a tick.
            activityEnabled
            backBehavior="fullHistory"
            tabBar={() => null}
            screenOptions={{ headerShown: false, sceneStyle: styles.tabs }}
          >
            <Tabs.Screen name="index" />
            <Tabs.Screen name="checklists" />
            <Tabs.Screen name="community" />
            <Tabs.Screen name="profile" />
          </Tabs>
        </SafeAreaInsetsContext>
      </View>
      {!wide && (
        <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          <Destinations />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flex: 1, backgroundColor: colors.paper },
  bar: {
    borderTopWidth: stroke.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
