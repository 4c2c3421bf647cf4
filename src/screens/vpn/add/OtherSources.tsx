import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/routes';

interface OtherSourcesProps {
  isBusy: boolean;
  onScan: () => void;
  onImportFile: (mimeType?: string) => void;
  onAddSubscription: () => void;
}

export function OtherSources({
  isBusy,
  onScan,
  onImportFile,
  onAddSubscription,
}: OtherSourcesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListGroup title={t('import.otherWays')}>
      <ListRow
        icon="qr-code-scanner"
        title={t('import.scan')}
        note={t('import.scanHint')}
        isDisabled={isBusy}
        onPress={onScan}
      />
      <ListRow
        icon="image-search"
        title={t('import.image')}
        note={t('import.imageNote')}
        isDisabled={isBusy}
        onPress={() => onImportFile('image/*')}
      />
      <ListRow
        icon="file-open"
        title={t('import.file')}
        note={t('import.fileNote')}
        isDisabled={isBusy}
        onPress={() => onImportFile()}
      />
      <ListRow
        icon="cloud-sync"
        title={t('import.subscription')}
        note={t('import.subscriptionNote')}
        isDisabled={isBusy}
        onPress={onAddSubscription}
      />
      <ListRow
        icon="edit"
        title={t('import.manual')}
        note={t('import.manualNote')}
        isDisabled={isBusy}
        onPress={() => navigation.navigate('ServerEditor')}
      />
    </ListGroup>
  );
}
