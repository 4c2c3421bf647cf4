import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../../components/SwitchRow';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import type { TextInputKind } from '../../../lib/protocols/types';
import { parseBoolean } from '../../../lib/text';
import { SPACING } from '../../../theme/tokens';
import { ChoiceField } from './ChoiceField';
import type { FieldLayout } from './fieldLayout';
import { PrivateKeyField } from './PrivateKeyField';
import type { ServerForm } from './useServerForm';

const FIELDS_WITH_NOTE = [
  'allowInsecure',
  'udpgwPort',
  'connectionPool',
  'headers',
  'publicKey',
  'localAddresses',
  'allowedIps',
  'tunnelDns',
] as const;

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
  layout: FieldLayout;
  form: ServerForm;
}

export function EditorField({ layout, form }: EditorFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, input = 'address', placeholder, choices } = layout;
  const notedField = FIELDS_WITH_NOTE.find(candidate => candidate === field);
  const label = t(`editor.fields.${field}`);
  const note = notedField && t(`editor.notes.${notedField}`);
  const value = form.draft[field] ?? '';
  const error =
    form.reportedError?.field === field
      ? form.reportedError.message
      : form.errors[field] && t(`editor.errors.${form.errors[field]}`);
  const setValue = (text: string): void => form.setValue(field, text);

  if (input === 'switch') {
    return (
      <SwitchField
        title={label}
        note={note}
        isOn={parseBoolean(value)}
        onChange={isOn => setValue(isOn ? '1' : '')}
      />
    );
  }
  if (input === 'tlsSwitch') {
    return (
      <SwitchField
        title={t('editor.sshTls')}
        note={
          form.draft.network === 'httpconnect'
            ? t('editor.proxyTlsNote')
            : t('editor.sshTlsNote')
        }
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
        error={error}
        onChange={setValue}
      />
    );
  }
  const Field = input === 'keyFile' ? PrivateKeyField : TextField;
  return (
    <Field
      {...INPUT_PROPS[input === 'keyFile' ? 'multiline' : input]}
      ref={textInput => form.registerInput(field, textInput)}
      label={label}
      note={note}
      placeholder={placeholder}
      value={value}
      error={error}
      onChangeText={setValue}
      onSubmitEditing={() => form.focusNextInput(field)}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg },
});
