import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../theme/tokens';
import { EditorField } from './EditorField';
import { ExpiryRow } from './ExpiryRow';
import type { Section } from '../../../lib/protocols/types';
import { listVisibleFields } from './fieldLayout';
import type { ServerForm } from './useServerForm';

const MAIN_SECTIONS = ['server', 'credentials', 'transport'] as const;

export function EditorSections({ form }: { form: ServerForm }): ReactNode {
  const { t } = useTranslation();
  const visibleFields = listVisibleFields(form.draft);

  function renderFields(section: Section): ReactNode {
    return (
      <View style={styles.fields}>
        {visibleFields
          .filter(layout => layout.section === section)
          .map(layout => (
            <EditorField key={layout.field} layout={layout} form={form} />
          ))}
      </View>
    );
  }

  return (
    <>
      {MAIN_SECTIONS.map(section => (
        <ListGroup key={section} title={t(`editor.sections.${section}`)}>
          {renderFields(section)}
        </ListGroup>
      ))}
      <ListGroup title={t('editor.sections.expiry')}>
        <ExpiryRow
          expiresAt={form.draft.expiresAt}
          onChange={expiresAt => form.setValue('expiresAt', expiresAt)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="tune"
          title={t('editor.sections.advanced')}
          aria-expanded={form.isAdvancedOpen}
          trailing={
            <Icon
              name={form.isAdvancedOpen ? 'expand-less' : 'expand-more'}
              color="textTertiary"
            />
          }
          onPress={form.toggleAdvanced}
        />
        {form.isAdvancedOpen && renderFields('advanced')}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.lg, gap: SPACING.md },
});
