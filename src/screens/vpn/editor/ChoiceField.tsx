import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import type { FormField } from '../../../lib/protocols/types';

/** Names of technologies, which are the same in every language. */
const VALUE_NAMES = new Map([
  ['tcp', 'TCP'],
  ['ws', 'WebSocket'],
  ['grpc', 'gRPC'],
  ['httpupgrade', 'HTTPUpgrade'],
  ['xhttp', 'XHTTP'],
  ['httpconnect', 'HTTP CONNECT'],
  ['http', 'HTTP'],
  ['tls', 'TLS'],
  ['reality', 'REALITY'],
]);

/** Without a value, these fields use a default. The others turn their feature off. */
const FIELDS_WITH_DEFAULT: FormField[] = [
  'mode',
  'connectionPool',
  'clientHelloFingerprint',
];

interface ChoiceFieldProps {
  field: FormField;
  label: string;
  note?: string;
  choices: readonly string[];
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function ChoiceField({
  field,
  label,
  note,
  choices,
  value,
  error,
  onChange,
}: ChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  // A link can hold a value that the editor does not offer.
  const [importedChoices] = useState(choices.includes(value) ? [] : [value]);

  function getChoiceLabel(choice: string): string {
    switch (choice) {
      case '':
        return FIELDS_WITH_DEFAULT.includes(field)
          ? t('editor.default')
          : t('editor.none');
      case 'none':
        return t('editor.none');
      case 'on':
      case 'off':
        return t(`common.${choice}`);
      default:
        return VALUE_NAMES.get(choice) ?? choice;
    }
  }

  return (
    <View>
      <ChipGroup
        label={label}
        options={[...choices, ...importedChoices].map(choice => ({
          value: choice,
          label: getChoiceLabel(choice),
        }))}
        value={value}
        onChange={onChange}
      />
      <FieldError message={error} />
      {note !== undefined && (
        <AppText variant="note" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}
