import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardTypeOptions } from 'react-native';

import { useConfirmDiscard } from '../hooks/useDiscardGuard';
import { useSave } from '../hooks/useSave';
import type { AppThunk } from '../store';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

/** The message to show beside the field, or the thunk that stores the value. */
export type TextCheck = { error: string } | { saveValue: AppThunk };

interface TextSettingSheetProps {
  title: string;
  label: string;
  note?: string;
  initialText: string;
  keyboardType?: KeyboardTypeOptions;
  checkText: (text: string) => TextCheck | Promise<TextCheck>;
  onClose: () => void;
}

/** Edits one setting. It stays open, with the text, until that is stored. */
export function TextSettingSheet({
  title,
  initialText,
  checkText,
  onClose,
  ...fieldProps
}: TextSettingSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  /** The check whose outcome still counts. An edit or closing abandons it. */
  const activeCheck = useRef<Promise<TextCheck> | null>(null);

  function abandonCheck(): void {
    activeCheck.current = null;
    setIsSaving(false);
  }

  function editText(newText: string): void {
    abandonCheck();
    setText(newText);
    setError(null);
  }

  async function submitText(): Promise<void> {
    const pendingCheck = Promise.resolve(checkText(text));
    activeCheck.current = pendingCheck;
    setIsSaving(true);
    const check = await pendingCheck;
    if (activeCheck.current !== pendingCheck) {
      return;
    }
    setError('error' in check ? check.error : null);
    const isSaved = 'saveValue' in check && (await save(check.saveValue));
    setIsSaving(false);
    if (isSaved && activeCheck.current === pendingCheck) {
      onClose();
    }
  }

  async function requestClose(): Promise<void> {
    abandonCheck();
    if (text === initialText || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitText}
        />
      }
    >
      <TextField
        {...fieldProps}
        kind="address"
        value={text}
        error={error}
        returnKeyType="go"
        onChangeText={editText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
