import ipaddr from 'ipaddr.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { useAppSelector } from '../../../hooks/useStore';
import {
  type HostInputError,
  type HostPort,
  parseHostInput,
} from '../../../lib/diagnostics/hostInput';
import { parseInteger } from '../../../lib/digits';
import { selectHasNetwork } from '../../../selectors/sessionSelectors';
import { RunButton, type RunControls } from './RunButton';

const PLACEHOLDERS = {
  host: 'example.com',
  domain: 'example.com',
  hostPort: 'example.com:443',
};

type FieldKind = keyof typeof PLACEHOLDERS;

interface HostFormProps {
  run: RunControls;
  kind: FieldKind;
  /** A second field for a whole number from 1 to `max`. */
  countField?: { label: string; initialValue: number; max: number };
  /** Further options, above the Run button. */
  children?: ReactNode;
  /** `count` is 0 without a `countField`. */
  onSubmit: (target: HostPort, count: number) => void;
}

function parseTarget(
  text: string,
  kind: FieldKind,
): HostPort | { error: HostInputError | 'ip_address' } {
  const target = parseHostInput(text);
  const isAddress = 'host' in target && ipaddr.isValid(target.host);
  return kind === 'domain' && isAddress ? { error: 'ip_address' } : target;
}

export function HostForm({
  run,
  kind,
  countField,
  children,
  onSubmit,
}: HostFormProps): ReactNode {
  const { t } = useTranslation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const [draft, setDraft] = useState({
    host: '',
    count: String(countField?.initialValue),
    isSubmitted: false,
  });
  const target = parseTarget(draft.host, kind);
  const count = countField ? parseInteger(draft.count, 1, countField.max) : 0;

  function editDraft(changes: Partial<typeof draft>): void {
    setDraft({ ...draft, ...changes, isSubmitted: false });
    run.resetRun();
  }

  function submitForm(): void {
    setDraft({ ...draft, isSubmitted: true });
    if ('host' in target && count !== null && hasNetwork) {
      Keyboard.dismiss();
      onSubmit(target, count);
    }
  }

  return (
    <Card>
      <TextField
        kind="address"
        label={t(`tools.fields.${kind}`)}
        placeholder={PLACEHOLDERS[kind]}
        inputMode="url"
        enterKeyHint="go"
        value={draft.host}
        error={
          draft.isSubmitted && 'error' in target
            ? t(`tools.inputErrors.${target.error}`)
            : null
        }
        onChangeText={host => editDraft({ host })}
        onSubmitEditing={submitForm}
      />
      {countField && (
        <TextField
          label={countField.label}
          inputMode="numeric"
          enterKeyHint="go"
          selectTextOnFocus
          value={draft.count}
          error={
            draft.isSubmitted && count === null
              ? t('common.wholeNumberRange', { min: 1, max: countField.max })
              : null
          }
          onChangeText={text => editDraft({ count: text })}
          onSubmitEditing={submitForm}
        />
      )}
      {children}
      <RunButton run={run} onStart={submitForm} />
    </Card>
  );
}
