import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { EmptyState } from '../../../components/EmptyState';
import { GroupNote, Separator } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { searchCountries } from '../../../lib/routing/countrySearch';
import { hasSameMembers } from '../../../lib/sameMembers';
import { useAppNavigation } from '../../../navigation/routes';
import { saveCountries } from '../../../reducers/routing/routingThunks';
import { selectRouting } from '../../../selectors/routingSelectors';
import { SPACING } from '../../../theme/tokens';
import { useCountryNames } from './useCountryNames';

export function CountryPickerScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const countryNames = useCountryNames();
  const storedCodes = useAppSelector(selectRouting).countries;
  const [codes, setCodes] = useState(storedCodes);
  const [query, setQuery] = useState('');
  const allowLeaving = useDiscardGuard(!hasSameMembers(codes, storedCodes));
  const countries = useMemo(
    () => searchCountries(countryNames, query, storedCodes, i18n.language),
    [countryNames, query, storedCodes, i18n.language],
  );

  function toggleCountry(code: string): void {
    setCodes(
      codes.includes(code)
        ? codes.filter(other => other !== code)
        : [...codes, code],
    );
  }

  async function saveSelection(): Promise<void> {
    if (await save(saveCountries(codes))) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      isScrollable={false}
      title={t('routing.countries')}
      note={t('appPicker.selectedCount', { total: codes.length })}
      footer={
        <Button isLarge label={t('common.save')} onPress={saveSelection} />
      }
    >
      <Card style={styles.card}>
        <FlashList
          data={countries}
          extraData={codes}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Separator}
          renderItem={({ item: { code, name } }) => (
            <CheckboxRow
              title={name}
              isChecked={codes.includes(code)}
              onPress={() => toggleCountry(code)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.inset}>
              <TextField
                kind="search"
                label={t('routing.searchCountries')}
                value={query}
                onChangeText={setQuery}
              />
            </View>
          }
          ListFooterComponent={
            <View style={styles.inset}>
              <GroupNote note={t('routing.dataCredit')} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState icon="search-off" title={t('routing.noMatch')} />
          }
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    padding: 0,
    overflow: 'hidden',
  },
  inset: { padding: SPACING.md },
});
