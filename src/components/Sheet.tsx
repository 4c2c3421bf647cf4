import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useTheme } from '../hooks/useTheme';
import {
  MAX_CONTENT_WIDTH,
  MAX_TITLE_FONT_SCALE,
  RADII,
  SPACING,
  SPRINGS,
} from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const ENTRANCE_OFFSET = 60;
/** A drag closes the sheet from this distance in dp, or this speed in dp/s. */
const CLOSING_DISTANCE = 96;
const CLOSING_VELOCITY = 800;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A floating bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, floatingEdge } = useTheme();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  useEffect(() => offset.set(withSpring(0, SPRINGS.sheet)), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // onClose may ask about unsaved text, and keep the sheet open.
      offset.set(withSpring(0, SPRINGS.sheet));
      if (
        isCompleted &&
        (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY)
      ) {
        onClose();
      }
    });
  return (
    <Overlay alignment="flex-end" onClose={onClose}>
      <Animated.View
        aria-modal
        style={[
          styles.sheet,
          floatingEdge,
          { backgroundColor: colors.sheet },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                isPlain
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '85%',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  handle: {
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.capsule,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 22,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0, marginVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
