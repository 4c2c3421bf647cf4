import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { ServerInput } from '../../../lib/servers/catalog';
import {
  changeField,
  changeProtocol,
  createDraft,
  type ServerDraft,
} from '../../../lib/validation/serverDraft';
import {
  type FieldErrors,
  validateServer,
} from '../../../lib/validation/validateServer';
import type { Protocol } from '../../../types/server';
import {
  FIELD_LAYOUTS,
  type FormField,
  listVisibleFields,
} from './fieldLayout';

export interface ServerForm {
  draft: ServerDraft;
  /** Empty until the first validation. From then on it follows every edit. */
  errors: FieldErrors;
  hasChanges: boolean;
  isAdvancedOpen: boolean;
  toggleAdvanced: () => void;
  setProtocol: (protocol: Protocol) => void;
  setValue: (field: FormField | 'expiresAt', value: string) => void;
  registerInput: (field: FormField, input: TextInput | null) => void;
  focusNextInput: (field: FormField) => void;
  /** Returns the server, or else marks each invalid field and focuses the first. */
  validateForm: () => ServerInput | undefined;
}

export function useServerForm(initialServer?: ServerInput): ServerForm {
  const [initialDraft] = useState(() => createDraft(initialServer));
  const [draft, setDraft] = useState(initialDraft);
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const [failedValidation, setFailedValidation] = useState<{
    firstField?: FormField;
  }>();
  const inputs = useRef<Partial<Record<FormField, TextInput | null>>>({});

  // An effect, because an input under Advanced exists only after the next render.
  useEffect(() => {
    if (failedValidation?.firstField) {
      inputs.current[failedValidation.firstField]?.focus();
    }
  }, [failedValidation]);

  function focusNextInput(field: FormField): void {
    const fields = listVisibleFields(draft);
    const nextInput = fields
      .slice(fields.indexOf(field) + 1)
      .map(nextField => inputs.current[nextField])
      .find(Boolean);
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  function validateForm(): ServerInput | undefined {
    const { server, errors } = validateServer(draft);
    if (!server) {
      const invalidFields = listVisibleFields(draft).filter(
        field => errors[field],
      );
      setIsAdvancedOpen(
        isAdvancedOpen ||
          invalidFields.some(
            field => FIELD_LAYOUTS[field].section === 'advanced',
          ),
      );
      setFailedValidation({ firstField: invalidFields[0] });
    }
    return server;
  }

  return {
    draft,
    errors: failedValidation ? validateServer(draft).errors : {},
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    isAdvancedOpen,
    toggleAdvanced: () => setIsAdvancedOpen(!isAdvancedOpen),
    setProtocol: protocol =>
      setDraft(current => changeProtocol(current, protocol, initialDraft)),
    setValue: (field, value) =>
      setDraft(current => changeField(current, field, value)),
    registerInput: (field, input) => {
      inputs.current[field] = input;
    },
    focusNextInput,
    validateForm,
  };
}
