import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Separator } from '../../components/ListGroup';
import { TextField } from '../../components/TextField';
import { type AppFilter, filterApps } from '../../lib/settings/appFilter';
import { SPACING } from '../../theme/tokens';
import type { InstalledApp } from '../../types/platform';
import { AppRow } from './AppRow';

const INITIAL_FILTER: AppFilter = {
  query: '',
  showsOnlySelected: false,
  showsSystemApps: false,
};

interface AppListProps {
  apps: InstalledApp[];
  /** Scrolls with the list, above its filters. */
  banner: ReactNode;
  selectedPackages: string[];
  onToggle: (packageName: string) => void;
}

export function AppList({
  apps,
  banner,
  selectedPackages,
  onToggle,
}: AppListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const updateFilter = (changes: Partial<AppFilter>): void =>
    setFilter({ ...filter, ...changes });
  return (
    <FlashList
      data={filterApps(apps, selectedPackages, filter)}
      keyExtractor={app => app.packageName}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <AppRow
          app={item}
          isSelected={selectedPackages.includes(item.packageName)}
          onToggle={onToggle}
        />
      )}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.filters}>
          {banner}
          <TextField
            kind="search"
            label={t('appPicker.search')}
            value={filter.query}
            onChangeText={query => updateFilter({ query })}
          />
          <ChipGroup
            options={[
              { value: false, label: t('appPicker.all') },
              { value: true, label: t('appPicker.selected') },
            ]}
            value={filter.showsOnlySelected}
            onChange={showsOnlySelected => updateFilter({ showsOnlySelected })}
          >
            <Chip
              role="checkbox"
              label={t('appPicker.systemApps')}
              isSelected={filter.showsSystemApps}
              onPress={() =>
                updateFilter({ showsSystemApps: !filter.showsSystemApps })
              }
            />
          </ChipGroup>
        </View>
      }
      ListEmptyComponent={
        apps.length === 0 ? null : (
          <EmptyState
            icon="search-off"
            title={t('appPicker.noMatch')}
            action={{
              label: t('common.clearSearch'),
              onPress: () => setFilter(INITIAL_FILTER),
            }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
});
