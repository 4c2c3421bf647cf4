import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';

const LINK_EXAMPLES = 'vless://…  trojan://…  ssh://…';

interface LinkCardProps {
  text: string;
  error: string | null;
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onContinue: () => void;
}

export function LinkCard({
  text,
  error,
  isBusy,
  onChangeText,
  onPaste,
  onContinue,
}: LinkCardProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = text.trim() === '';
  return (
    <Card>
      <TextField
        multiline
        numberOfLines={5}
        kind="address"
        label={t('import.linkField')}
        note={t('import.linkNote')}
        placeholder={LINK_EXAMPLES}
        value={text}
        error={error}
        readOnly={isBusy}
        onChangeText={onChangeText}
      />
      <ButtonRow>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon="content-paste"
          label={t('import.paste')}
          isDisabled={isBusy}
          onPress={onPaste}
        />
        <Button
          variant={isEmpty ? 'secondary' : 'primary'}
          label={t('import.continue')}
          isDisabled={isBusy || isEmpty}
          onPress={onContinue}
        />
      </ButtonRow>
    </Card>
  );
}
