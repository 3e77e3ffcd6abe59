import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredFooter } from '@/hooks/footer-height';
import { useSafePadding } from '@/hooks/safe-area';
import { focusOpenScreen } from '@/platform/input/focus';
import { KeyboardFooter, KeyboardScroll } from '@/platform/input/keyboard';
import { PageTitle } from '@/platform/screens/page-title';
import { ScreenInView } from '../live-region';
import { size, space, themedStyles } from '../theme';
import { Column } from './stack';

interface ScreenProps {
  /** Names the browser tab and the history entry. */
  title: string;
  /** Stays above the content; usually a `TopBar`. */
  topBar?: ReactNode;
  /** Stays below the content and above the keyboard; for the screen's main action. */
  footer?: ReactNode;
  /** Centres short content in the window. */
  centered?: boolean;
  /** Turn off for content that brings its own list, and its own `Column`. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, topBar, footer, centered, scrolls = true, children } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const focused = useIsFocused();
  const safeArea = useSafePadding();
  useEffect(() => {
    if (focused) focusOpenScreen();
  }, [focused]);
  return (
    <ScreenInView value={focused}>
      <View role="main" aria-hidden={!focused} style={[styles.screen, safeArea]}>
        <PageTitle title={t`${title} · Home Tidying Organizer`} />
        {topBar}
        {scrolls ? (
          <KeyboardScroll
            clearance={size.toastOffset + space.xl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scroll, centered && styles.centered]}
          >
            <Column style={[styles.content, !topBar && styles.headroom]}>{children}</Column>
          </KeyboardScroll>
        ) : (
          children
        )}
        {footer && <Footer inView={focused}>{footer}</Footer>}
      </View>
    </ScreenInView>
  );
}

function Footer({ inView, children }: { inView: boolean; children: ReactNode }) {
  const styles = useStyles();
  const measure = useMeasuredFooter(inView);
  return (
    <KeyboardFooter style={styles.footer}>
      <View onLayout={measure}>
        <Column style={styles.actions}>{children}</Column>
      </View>
    </KeyboardFooter>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  scroll: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  content: { gap: space.lg, paddingBottom: space.xxl },
  headroom: { paddingTop: space.xl },
  footer: { backgroundColor: colors.paper },
  actions: { gap: space.sm, paddingTop: space.md, paddingBottom: space.margin },
}));
