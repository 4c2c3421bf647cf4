import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { SPACING } from '../../../theme/tokens';
import type { Tool, ToolPayloads, ToolResult } from '../../../types/toolResult';
import { type Presenter, useTextContext } from './presenter';
import { formatReport, PRESENTERS } from './presenters';

interface ResultProps<T extends Tool = Tool> {
  result: ToolResult<T>;
}

/** Names the target, the time and the route of `result`. */
export function ResultHeading({
  result: { target, createdAt, route, wasVpnOn },
}: ResultProps): ReactNode {
  const { t, formatDateTime } = useTextContext();
  const isTunneled = route === 'tunnel';
  return (
    <View accessible style={styles.heading}>
      <View style={styles.texts}>
        {target !== '' && (
          <AppText variant="rowTitle" isLeftToRight>
            {target}
          </AppText>
        )}
        <AppText variant="note" color="textSecondary">
          {formatDateTime(createdAt)}
        </AppText>
      </View>
      {wasVpnOn && (
        <Badge
          tone={isTunneled ? 'primary' : 'warning'}
          icon={isTunneled ? 'vpn-lock' : 'call-split'}
          label={t(`tools.routes.${route}`)}
        />
      )}
    </View>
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

/** A live or saved result of any tool, with its heading and its actions. */
export function ResultPanel<T extends Tool>({
  result,
  isRunning,
}: ResultProps<T> & { isRunning?: boolean }): ReactNode {
  const { ResultView }: Presenter<ToolPayloads[T]> = PRESENTERS[result.tool];
  return (
    <>
      <ResultHeading result={result} />
      <ResultView payload={result.payload} isRunning={isRunning} />
      {!isRunning && <ResultActions result={result} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 6,
  },
  texts: { maxWidth: '100%' },
});
