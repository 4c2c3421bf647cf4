import { memo, type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { CheckboxRow } from '../../components/CheckboxRow';
import { Icon } from '../../components/Icon';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme/tokens';
import type { InstalledApp } from '../../types/platform';

function AppIcon({ packageName }: { packageName: string }): ReactNode {
  const { colors } = useTheme();
  const { installedApps } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void installedApps.getIconUri(packageName).then(setUri);
  }, [installedApps, packageName]);
  if (uri) {
    return <Image source={{ uri }} style={styles.icon} />;
  }
  return (
    <View
      style={[
        styles.icon,
        styles.placeholder,
        { backgroundColor: colors.field },
      ]}
    >
      <Icon name="android" color="textSecondary" />
    </View>
  );
}

interface AppRowProps {
  app: InstalledApp;
  isSelected: boolean;
  onToggle: (packageName: string) => void;
}

export const AppRow = memo(function AppRow({
  app: { name, packageName },
  isSelected,
  onToggle,
}: AppRowProps): ReactNode {
  return (
    <CheckboxRow
      isChecked={isSelected}
      title={name}
      note={packageName}
      isNoteLeftToRight
      leading={<AppIcon key={packageName} packageName={packageName} />}
      onPress={() => onToggle(packageName)}
    />
  );
});

const styles = StyleSheet.create({
  icon: { width: 40, height: 40 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
});
