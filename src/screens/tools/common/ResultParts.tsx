import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useCopyText } from '../../../hooks/useCopyText';
import type { Tool, ToolPayloads, ToolResult } from '../../../types/toolResult';
import { type Presenter, useTextContext } from './presenter';
import { formatReport, PRESENTERS } from './presenters';

interface ResultProps<T extends Tool = Tool> {
  result: ToolResult<T>;
}

export function RouteBadge({
  result: { route, wasVpnOn },
}: ResultProps): ReactNode {
  const { t } = useTranslation();
  const isTunneled = route === 'tunnel';
  return (
    wasVpnOn && (
      <Badge
        tone={isTunneled ? 'primary' : 'warning'}
        icon={isTunneled ? 'vpn-lock' : 'call-split'}
        label={t(`tools.routes.${route}`)}
      />
    )
  );
}

export function ResultActions({ result }: ResultProps): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const { files } = useServices();
  const copyText = useCopyText();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('tools.copyResult')}
        onPress={() => copyText(formatReport(result, text))}
      />
      <Button
        variant="secondary"
        icon="share"
        label={t('common.share')}
        onPress={() => files.shareText(formatReport(result, text))}
      />
    </ButtonRow>
  );
}

/** A live or saved result of any tool, with its route and its actions. */
export function ResultPanel<T extends Tool>({
  result,
  isRunning,
}: ResultProps<T> & { isRunning?: boolean }): ReactNode {
  const { ResultView }: Presenter<ToolPayloads[T]> = PRESENTERS[result.tool];
  return (
    <>
      <RouteBadge result={result} />
      <ResultView payload={result.payload} isRunning={isRunning} />
      {!isRunning && <ResultActions result={result} />}
    </>
  );
}
