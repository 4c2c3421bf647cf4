import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChipProps extends ButtonAction {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScalePressable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.field,
            borderColor: colors.hairline,
          },
        ]}
      >
        {isSelected && <Icon name="check" size={16} color="onAccent" />}
        <AppText
          variant="chip"
          color={isSelected ? 'onAccent' : 'textPrimary'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </ScalePressable>
  );
}

interface ChipGroupProps<T> {
  label?: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Further Chips that follow the options. */
  children?: ReactNode;
}

export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
  children,
}: ChipGroupProps<T>): ReactNode {
  return (
    <View>
      {label !== undefined && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View role="radiogroup" style={styles.group}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 0.5,
    borderRadius: RADII.textArea,
  },
  label: { flexShrink: 1 },
});
