import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../navigation/routes';
import type { Tool } from '../../../types/toolResult';
import { BypassBanner, RunNotice } from './Notices';
import { ResultPanel } from './ResultParts';
import { TOOL_ICONS } from './toolIcons';
import type { ToolRun } from './useToolRun';

export function HistoryButton({ tool }: { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="history"
      label={t('history.title')}
      onPress={() => navigation.navigate('History', { tool })}
    />
  );
}

interface ToolScreenProps {
  tool: Tool;
  footer?: ReactNode;
  children: ReactNode;
}

export function ToolScreen({
  tool,
  footer,
  children,
}: ToolScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`tools.names.${tool}`)}
      actions={<HistoryButton tool={tool} />}
      footer={footer}
    >
      <OfflineBanner />
      <BypassBanner tool={tool} />
      {children}
    </Screen>
  );
}

/** The idle, loading, failed or finished state of `run`. */
export function RunOutput<T extends Tool>({
  run,
}: {
  run: ToolRun<T>;
}): ReactNode {
  const { t } = useTranslation();
  const { status, result, isRunning } = run;
  const tool: Tool = run.tool;
  if (status === 'idle') {
    return (
      <EmptyState
        icon={TOOL_ICONS[tool].icon}
        message={t(`tools.hints.${tool}`)}
      />
    );
  }
  return (
    <>
      <RunNotice run={run} />
      {result && <ResultPanel result={result} isRunning={isRunning} />}
      {isRunning && <Skeleton rowCount={result ? 1 : 3} />}
    </>
  );
}
