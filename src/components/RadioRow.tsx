import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  note?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="radio-button-checked" size={24} color="primary" />
  ) : (
    <Icon name="radio-button-unchecked" size={24} color="outline" />
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...rowProps
}: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      leading={<RadioMark isSelected={isSelected} />}
      trailing={null}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
    />
  );
}
