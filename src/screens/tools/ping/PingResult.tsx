import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatGrid, StatTile } from '../../../components/StatTile';
import type { PingReply } from '../../../types/probes';
import type { PingPayload } from '../../../types/toolResult';
import {
  convertToField,
  type NumberedEntry,
  NumberedRow,
} from '../common/NumberedRow';
import {
  type Field,
  joinParts,
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

function listStatistics(
  { summary }: PingPayload,
  { t, formatMs, formatPercent }: TextContext,
): Field[] {
  if (!summary) {
    return [];
  }
  return [
    { label: t('ping.min'), value: formatMs(summary.minMs) },
    { label: t('ping.average'), value: formatMs(summary.averageMs) },
    { label: t('ping.max'), value: formatMs(summary.maxMs) },
    { label: t('tools.jitter'), value: formatMs(summary.jitterMs) },
    { label: t('ping.loss'), value: formatPercent(summary.lossPct) },
    {
      label: t('ping.replies'),
      value: t('ping.replyCount', {
        received: summary.receivedCount,
        sent: summary.sentCount,
      }),
    },
  ];
}

function describeReply(
  { sequence, address, rttMs, ttl, error }: PingReply,
  { t, formatNumber, formatMs }: TextContext,
): NumberedEntry {
  return {
    number: formatNumber(sequence),
    title: error ? t(`tools.icmpErrors.${error}`) : formatMs(rttMs),
    note: error && error !== 'timeout' ? address : undefined,
    value: ttl === null ? undefined : t('tools.ttl', { ttl }),
  };
}

function PingResult({ payload }: ResultViewProps<PingPayload>): ReactNode {
  const text = useTextContext();
  return (
    <Card>
      {payload.address !== undefined && (
        <AppText variant="rowTitle" isLeftToRight>
          {payload.address}
        </AppText>
      )}
      <StatGrid>
        {listStatistics(payload, text).map(({ label, value }) => (
          <StatTile key={label} label={label} value={value} />
        ))}
      </StatGrid>
      <View>
        {payload.replies.map(reply => (
          <NumberedRow
            key={reply.sequence}
            entry={describeReply(reply, text)}
          />
        ))}
      </View>
    </Card>
  );
}

export const pingPresenter: Presenter<PingPayload> = {
  ResultView: PingResult,
  formatSummary: ({ summary }, { t, formatMs, formatPercent }) =>
    joinParts(
      summary?.averageMs !== null && formatMs(summary?.averageMs),
      t('ping.lossSummary', { loss: formatPercent(summary?.lossPct) }),
    ),
  listReportLines: (payload, text) => [
    payload.address,
    ...listStatistics(payload, text),
    ...payload.replies.map(reply => convertToField(describeReply(reply, text))),
  ],
};
