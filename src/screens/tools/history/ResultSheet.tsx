import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { ToolResult } from '../../../types/toolResult';
import { ResultPanel } from '../common/ResultParts';

interface ResultSheetProps {
  result: ToolResult;
  onDelete: () => void;
  onClose: () => void;
}

export function ResultSheet({
  result,
  onDelete,
  onClose,
}: ResultSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`tools.names.${result.tool}`)}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          icon="delete"
          label={t('common.delete')}
          onPress={onDelete}
        />
      }
    >
      <ResultPanel result={result} />
    </Sheet>
  );
}
