import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSlideStyle } from '../hooks/useSlideStyle';
import { useTheme } from '../hooks/useTheme';
import { RADII } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors, isDark } = useTheme();
  const slideStyle = useSlideStyle(isOn ? THUMB_TRAVEL : 0);
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.primary : colors.track,
          borderColor: isOn ? colors.primary : colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.onGradient,
            boxShadow: `0 1px 3px ${colors.scrim}`,
          },
          slideStyle,
        ]}
      >
        {isOn && (
          <Icon
            name="check"
            size={18}
            color={isDark ? 'onAccent' : 'primary'}
          />
        )}
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row whose whole area toggles its switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => {
        void selectionAsync();
        onChange(!isOn);
      }}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.capsule,
  },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: RADII.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
