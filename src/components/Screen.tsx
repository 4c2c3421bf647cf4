import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';
import { MAX_CONTENT_WIDTH, SPACING, TAB_BAR_CLEARANCE } from '../theme/tokens';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a virtualised list with its own padding. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors, pageGradient } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom =
    insets.bottom + (headerProps.isTabRoot ? TAB_BAR_CLEARANCE : SPACING.lg);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <LinearGradient
        colors={pageGradient}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.column, { paddingTop: insets.top }]}
      >
        <Header {...headerProps} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.footerViewport}
            contentContainerStyle={[styles.footer, { paddingBottom }]}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  // With large text, a Banner in the footer can be taller than the screen.
  footerViewport: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
