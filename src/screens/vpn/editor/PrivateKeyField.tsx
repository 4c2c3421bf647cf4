import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import { MAX_LINK_BYTES } from '../../../lib/import/limits';
import { parsePrivateKey } from '../../../lib/protocols/privateKey';
import { SPACING } from '../../../theme/tokens';
import { pickTextFile } from './pickTextFile';

/** A multiline input cannot be masked, so a complete key is shown as a row instead. */
export function PrivateKeyField({
  error,
  onChangeText,
  ...fieldProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, files } = useServices();
  const [importError, setImportError] = useState<string | null>(null);

  function changeKey(text: string): void {
    setImportError(null);
    onChangeText(text);
  }

  function acceptKey(text: string): void {
    const privateKey =
      text.length > MAX_LINK_BYTES ? null : parsePrivateKey(text);
    if (privateKey) {
      changeKey(privateKey);
    } else {
      setImportError(t('editor.errors.invalid_private_key'));
    }
  }

  async function importKeyFile(): Promise<void> {
    const file = await pickTextFile(files, MAX_LINK_BYTES);
    if (file && 'text' in file) {
      acceptKey(file.text);
    } else if (file) {
      setImportError(
        file.error === 'file_unreadable'
          ? t('import.errors.file_unreadable')
          : t('editor.errors.invalid_private_key'),
      );
    }
  }

  if (!error && parsePrivateKey(fieldProps.value)) {
    return (
      <View style={styles.row}>
        <IconTile icon="key" />
        <AppText variant="rowTitle" style={styles.title}>
          {t('editor.keyAdded')}
        </AppText>
        <IconButton
          isPlain
          icon="delete-outline"
          label={t('editor.removeKey')}
          onPress={() => changeKey('')}
        />
      </View>
    );
  }
  return (
    <>
      <TextField
        {...fieldProps}
        error={importError ?? error}
        onChangeText={changeKey}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('editor.pasteKey')}
          onPress={() => clipboard.getText().then(acceptKey)}
        />
        <Button
          variant="secondary"
          label={t('import.file')}
          onPress={importKeyFile}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
