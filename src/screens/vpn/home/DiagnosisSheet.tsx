import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon, type IconName } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { useAppSelector } from '../../../hooks/useStore';
import {
  describeFailure,
  formatFailureReport,
  getStageResults,
  type StageResult,
} from '../../../lib/session/diagnosis';
import { selectSession } from '../../../selectors/sessionSelectors';
import type { Tone } from '../../../theme/colors';
import type { Server } from '../../../types/server';
import type { ConnectionFailure } from '../../../types/session';
import { useFailureAction } from './useFailureAction';

const RESULT_ICONS: Record<
  StageResult['result'],
  { name: IconName; color: Tone }
> = {
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'cancel', color: 'error' },
  skipped: { name: 'remove-circle-outline', color: 'textSecondary' },
};

interface DiagnosisSheetProps {
  failure: ConnectionFailure;
  server: Server | null;
  onClose: () => void;
}

export function DiagnosisSheet({
  failure,
  server,
  onClose,
}: DiagnosisSheetProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const action = useFailureAction(failure, server);
  const copyText = useCopyText();
  const { panicFrames } = useAppSelector(selectSession);

  function runAction(): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet
      title={t('failure.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('failure.copyReport')}
            onPress={() =>
              copyText(
                formatFailureReport(
                  failure,
                  server,
                  system.appVersion,
                  panicFrames,
                ),
              )
            }
          />
          <Button label={action.label} onPress={runAction} />
        </ButtonRow>
      }
    >
      <AppText variant="bodySmall">
        {describeFailure(failure, server, t)}
      </AppText>
      <ListGroup note={t('failure.reportNote')}>
        {getStageResults(failure, server).map(({ stage, result }) => (
          <ListRow
            key={stage}
            leading={<Icon {...RESULT_ICONS[result]} />}
            title={t(`failure.stages.${stage}`)}
            value={t(`failure.results.${result}`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
