import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '../contexts/ServicesContext';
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
  const isRightToLeft = useServices().system.isRightToLeft();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  // Swipeable's transparent right-hand layer covers its left-hand actions. A
  // RectButton receives touches through that layer; a Pressable does not.
  const renderAction = (): ReactNode => (
    <RectButton
      importantForAccessibility="no-hide-descendants"
      testID="swipe-delete"
      onPress={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      style={{ backgroundColor: colors.error }}
    >
      <View style={styles.action}>
        <Icon name="delete" color="onAccent" />
        <AppText variant="label" color="onAccent">
          {t('common.delete')}
        </AppText>
      </View>
    </RectButton>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderLeftActions={isRightToLeft ? renderAction : undefined}
      renderRightActions={isRightToLeft ? undefined : renderAction}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
