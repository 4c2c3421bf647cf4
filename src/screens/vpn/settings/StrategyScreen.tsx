import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { RadioRow } from '../../../components/RadioRow';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import {
  formatRange,
  parseRange,
  STRATEGY_FIELDS,
  type StrategyField,
} from '../../../lib/settings/strategyFields';
import { useAppNavigation } from '../../../navigation/routes';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import { SPACING } from '../../../theme/tokens';
import {
  STRATEGIES,
  type StrategyMode,
  type StrategySetting,
} from '../../../types/strategy';

export function StrategyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const { strategy: stored } = useAppSelector(selectVpnSettings);
  const [mode, setMode] = useState(stored.mode);
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const markSaved = useDiscardGuard(
    mode !== stored.mode ||
      STRATEGY_FIELDS[mode].some(
        field => getText(field) !== getInitialText(field),
      ),
  );

  function getInitialText({ name, defaultValue }: StrategyField): string {
    const storedValue = mode === stored.mode ? stored[name] : undefined;
    return formatRange(storedValue ?? defaultValue);
  }

  function getText(field: StrategyField): string {
    return editedTexts[field.id] ?? getInitialText(field);
  }

  async function saveStrategy(): Promise<void> {
    const strategy: StrategySetting = { mode };
    for (const field of STRATEGY_FIELDS[mode]) {
      const range = parseRange(getText(field), field.limits);
      if (!range) {
        return setShowsErrors(true);
      }
      strategy[field.name] = range;
    }
    if (await save(updateSettings('vpn', { strategy }))) {
      markSaved();
      navigation.goBack();
    }
  }

  function renderField(field: StrategyField): ReactNode {
    const isInvalid = showsErrors && !parseRange(getText(field), field.limits);
    return (
      <View key={field.id} style={styles.field}>
        <TextField
          kind="address"
          keyboardType="numeric"
          label={t(`strategy.fields.${field.id}`)}
          value={getText(field)}
          error={isInvalid ? t('strategy.invalidRange', field.limits) : null}
          onChangeText={text =>
            setEditedTexts({ ...editedTexts, [field.id]: text })
          }
          onSubmitEditing={saveStrategy}
        />
      </View>
    );
  }

  function renderChoice(choice: StrategyMode): ReactNode {
    return (
      <View key={choice}>
        <RadioRow
          title={t(`strategy.modes.${choice}`)}
          note={t(`strategy.notes.${choice}`)}
          isSelected={choice === mode}
          onPress={() => setMode(choice)}
        />
        {choice === mode && STRATEGY_FIELDS[mode].map(renderField)}
      </View>
    );
  }

  return (
    <Screen
      title={t('strategy.title')}
      footer={<Button label={t('common.save')} onPress={saveStrategy} />}
    >
      <ListGroup>{(['automatic', 'off'] as const).map(renderChoice)}</ListGroup>
      <ListGroup title={t('strategy.fixed')} note={t('strategy.fixedNote')}>
        {STRATEGIES.map(renderChoice)}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
