import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { hasSameMembers } from '../../../lib/sameMembers';
import {
  changeField,
  changeProtocol,
  createDraft,
  type ServerDraft,
  validateServer,
} from '../../../lib/validation/serverDraft';
import type { FieldErrors, FormField } from '../../../lib/protocols/types';
import type { Protocol, ServerInput } from '../../../types/server';
import { listVisibleFields } from './fieldLayout';

interface ReportedError {
  field: FormField;
  message: string;
}

export interface ServerForm {
  draft: ServerDraft;
  /** Empty until the first validation. From then on it follows every edit. */
  errors: FieldErrors;
  /** The result of a check outside the form. An edit of any field clears it. */
  reportedError?: ReportedError;
  reportError: (error: ReportedError) => void;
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

/** An empty field equals an absent one, so it is omitted. */
function listValues(draft: ServerDraft): string[] {
  return Object.entries(draft)
    .filter(([, value]) => value)
    .map(entry => entry.join('='));
}

export function useServerForm(initialServer?: ServerInput): ServerForm {
  const [initialDraft] = useState(() => createDraft(initialServer));
  const [draft, setDraft] = useState(initialDraft);
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const [failedValidation, setFailedValidation] = useState<{
    firstField?: FormField;
  }>();
  const [report, setReport] = useState<{
    error: ReportedError;
    draft: ServerDraft;
  }>();
  const inputs = useRef<Partial<Record<FormField, TextInput | null>>>({});

  // An effect, because an input under Advanced exists only after the next render.
  useEffect(() => {
    if (failedValidation?.firstField) {
      inputs.current[failedValidation.firstField]?.focus();
    }
  }, [failedValidation]);

  function focusNextInput(field: FormField): void {
    const fields = listVisibleFields(draft).map(layout => layout.field);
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

  function revealFields(isInvalid: (field: FormField) => boolean): void {
    const invalidFields = listVisibleFields(draft).filter(({ field }) =>
      isInvalid(field),
    );
    if (invalidFields.some(({ section }) => section === 'advanced')) {
      setIsAdvancedOpen(true);
    }
    setFailedValidation({ firstField: invalidFields[0]?.field });
  }

  function validateForm(): ServerInput | undefined {
    const { server, errors } = validateServer(draft);
    if (!server) {
      revealFields(field => errors[field] !== undefined);
    }
    return server;
  }

  function reportError(error: ReportedError): void {
    setReport({ error, draft });
    revealFields(field => field === error.field);
  }

  return {
    draft,
    errors: failedValidation ? validateServer(draft).errors : {},
    reportedError: report?.draft === draft ? report.error : undefined,
    reportError,
    hasChanges: !hasSameMembers(listValues(draft), listValues(initialDraft)),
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
