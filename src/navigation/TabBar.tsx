import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { ScalePressable } from '../components/ScalePressable';
import { useSlideStyle } from '../hooks/useSlideStyle';
import { useTheme } from '../hooks/useTheme';
import {
  LARGE_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
} from '../theme/tokens';
import type { TabRoutes } from './routes';

const BAR_PADDING = 5;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Vpn: 'shield',
  Diagnose: 'monitor-heart',
  Tools: 'grid-view',
  Control: 'tune',
  About: 'info',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, floatingEdge } = useTheme();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const barWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.md;
  const tabWidth = (barWidth - 2 * BAR_PADDING) / state.routes.length;
  const slideStyle = useSlideStyle(state.index * tabWidth);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        floatingEdge,
        {
          width: barWidth,
          bottom: insets.bottom + SPACING.sm,
          backgroundColor: colors.bar,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.indicator,
          { width: tabWidth, backgroundColor: colors.selected },
          slideStyle,
        ]}
      />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const color = index === state.index ? 'primary' : 'textSecondary';
        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: 64,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: RADII.capsule,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    start: BAR_PADDING,
    borderRadius: RADII.capsule,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
