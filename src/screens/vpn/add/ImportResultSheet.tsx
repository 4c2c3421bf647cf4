import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import { Sheet } from '../../../components/Sheet';
import { useFormatter } from '../../../hooks/useFormatter';
import { SkippedEntries } from './SkippedEntries';
import { useReturnToServerList } from './useReturnToServerList';
import type { ImportSummary } from './useServerImport';

interface ImportResultSheetProps {
  summary: ImportSummary;
  onClose: () => void;
}

export function ImportResultSheet({
  summary: { addedCount, replacedCount, duplicateCount, skipped },
  onClose,
}: ImportResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const returnToServerList = useReturnToServerList();
  const hasServers = addedCount + replacedCount + duplicateCount > 0;
  return (
    <Sheet
      title={t('import.resultTitle')}
      onClose={onClose}
      footer={
        hasServers && (
          <Button
            label={t('import.showServers')}
            onPress={returnToServerList}
          />
        )
      }
    >
      <ListGroup>
        <DetailRow label={t('import.added')} value={formatNumber(addedCount)} />
        {replacedCount > 0 && (
          <DetailRow
            label={t('import.replaced')}
            value={formatNumber(replacedCount)}
          />
        )}
        <DetailRow
          label={t('import.duplicates')}
          value={formatNumber(duplicateCount)}
        />
        <DetailRow
          label={t('import.skipped')}
          value={formatNumber(skipped.length)}
        />
      </ListGroup>
      <SkippedEntries skipped={skipped} />
    </Sheet>
  );
}
