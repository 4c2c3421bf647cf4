import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '../../constants/languages';
import { useServices } from '../../contexts/ServicesContext';
import { useDirectionRestart } from '../../hooks/useDirectionRestart';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { isRightToLeftLanguage, resolveLanguage } from '../../lib/language';
import { updateSettings } from '../../reducers/settings/settingsThunks';
import { selectPreferences } from '../../selectors/settingsSelectors';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { confirmRestart } = useDirectionRestart();
  const save = useSave();
  const preferences = useAppSelector(selectPreferences);

  async function selectLanguage(language: Language | null): Promise<void> {
    onClose();
    const isRightToLeft = isRightToLeftLanguage(
      language ?? resolveLanguage(system.getLanguageTags()),
    );
    const needsRestart = isRightToLeft !== system.isRightToLeft();
    if (needsRestart && !(await confirmRestart())) {
      return;
    }
    const isSaved = await save(updateSettings('preferences', { language }));
    if (isSaved && needsRestart) {
      await system.restartApp();
    }
  }

  return (
    <Sheet title={t('about.language')} onClose={onClose}>
      <ListGroup>
        {[null, ...LANGUAGES].map(language => (
          <RadioRow
            key={language ?? 'phone'}
            title={
              language ? LANGUAGE_NAMES[language] : t('about.phoneLanguage')
            }
            isSelected={language === preferences.language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
