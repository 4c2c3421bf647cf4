import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GroupTitle, ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { APP_NAME } from '../../constants/app';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { resolveLanguage } from '../../lib/language';
import { selectPreferences } from '../../selectors/settingsSelectors';
import { SPACING } from '../../theme/tokens';
import { BackendSheet } from './BackendSheet';
import { LanguageSheet } from './LanguageSheet';
import { LicensesSheet } from './LicensesSheet';

const PRIVACY_TOPICS = [
  'stored',
  'backend',
  'resolvers',
  'permissions',
] as const;

export function AboutScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  const { backendUrl } = useAppSelector(selectPreferences);
  const [openSheet, setOpenSheet] = useState<
    'language' | 'backend' | 'licenses' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen isTabRoot title={t('tabs.About')}>
      <Card style={styles.identity}>
        <Logo size={72} />
        <AppText variant="heading">{APP_NAME}</AppText>
        <AppText variant="bodySmall" color="textSecondary" isCentered>
          {t('about.tagline')}
        </AppText>
        <AppText variant="note" color="textTertiary">
          {t('about.version', { version: system.appVersion })}
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('about.language')}
          note={LANGUAGE_NAMES[resolveLanguage([i18n.language])]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="cloud"
          title={t('about.backend')}
          note={backendUrl ?? t('about.backendDefault')}
          isNoteLeftToRight={backendUrl !== null}
          onPress={() => setOpenSheet('backend')}
        />
        <ListRow
          icon="description"
          title={t('about.licenses')}
          onPress={() => setOpenSheet('licenses')}
        />
      </ListGroup>
      <GroupTitle title={t('about.privacy.title')} />
      <Card style={styles.privacy}>
        {PRIVACY_TOPICS.map(topic => (
          <View key={topic} accessible>
            <AppText variant="chip">
              {t(`about.privacy.${topic}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {t(`about.privacy.${topic}.text`)}
            </AppText>
          </View>
        ))}
      </Card>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'backend' && (
        <BackendSheet initialText={backendUrl ?? ''} onClose={closeSheet} />
      )}
      {openSheet === 'licenses' && <LicensesSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  privacy: { gap: SPACING.lg, padding: 18 },
});
