import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeToDeleteProps {
  /** A change closes the row, for lists that recycle rows between items. */
  itemId?: string;
  onDelete: () => void;
  children: ReactNode;
}

/** TalkBack cannot swipe, so the row must also offer deletion as an action. */
export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          aria-hidden
          testID="swipe-delete"
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: colors.error }]}
        >
          <Icon name="delete" color="onAccent" />
          <AppText variant="label" color="onAccent">
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
