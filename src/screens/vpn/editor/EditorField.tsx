import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../../components/SwitchRow';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { parseBoolean } from '../../../lib/import/text';
import { SPACING } from '../../../theme/tokens';
import { ChoiceField } from './ChoiceField';
import {
  FIELD_LAYOUTS,
  type FormField,
  getChoices,
  type TextInputKind,
} from './fieldLayout';
import { PrivateKeyField } from './PrivateKeyField';
import type { ServerForm } from './useServerForm';

const SINGLE_LINE_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

const INPUT_PROPS: Record<TextInputKind, Partial<TextFieldProps>> = {
  text: SINGLE_LINE_PROPS,
  address: { ...SINGLE_LINE_PROPS, kind: 'address', keyboardType: 'url' },
  secret: { ...SINGLE_LINE_PROPS, kind: 'secret' },
  number: { ...SINGLE_LINE_PROPS, kind: 'address', keyboardType: 'number-pad' },
  multiline: { kind: 'address', multiline: true, numberOfLines: 4 },
};

function SwitchField(rowProps: ComponentProps<typeof SwitchRow>): ReactNode {
  return (
    <View style={styles.fullWidth}>
      <SwitchRow {...rowProps} />
    </View>
  );
}

interface EditorFieldProps {
  field: FormField;
  form: ServerForm;
}

export function EditorField({ field, form }: EditorFieldProps): ReactNode {
  const { t } = useTranslation();
  const { input = 'address', placeholder } = FIELD_LAYOUTS[field];
  const hasNote =
    field === 'allowInsecure' ||
    field === 'udpgwPort' ||
    field === 'connectionPool';
  const label = t(`editor.fields.${field}`);
  const note = hasNote ? t(`editor.notes.${field}`) : undefined;
  const value = form.draft[field];
  const error = form.errors[field];
  const choices = getChoices(field, form.draft);
  const setValue = (text: string): void => form.setValue(field, text);

  if (field === 'allowInsecure') {
    return (
      <SwitchField
        title={label}
        note={note}
        isOn={parseBoolean(value)}
        onChange={isOn => setValue(isOn ? '1' : '')}
      />
    );
  }
  // "Security: None" would suggest that SSH itself is not encrypted.
  if (field === 'security' && form.draft.protocol === 'ssh') {
    return (
      <SwitchField
        title={t('editor.sshTls')}
        note={t('editor.sshTlsNote')}
        isOn={value === 'tls'}
        onChange={isOn => setValue(isOn ? 'tls' : 'none')}
      />
    );
  }
  if (choices) {
    return (
      <ChoiceField
        field={field}
        label={label}
        note={note}
        choices={choices}
        value={value}
        onChange={setValue}
      />
    );
  }
  const Field = field === 'privateKey' ? PrivateKeyField : TextField;
  return (
    <Field
      {...INPUT_PROPS[input]}
      ref={textInput => form.registerInput(field, textInput)}
      label={label}
      note={note}
      placeholder={placeholder}
      value={value}
      error={error && t(`editor.errors.${error}`)}
      onChangeText={setValue}
      onSubmitEditing={() => form.focusNextInput(field)}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg },
});
