import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { GroupNote } from '../../../components/ListGroup';
import type { TracerouteHop } from '../../../types/probes';
import type { TraceroutePayload } from '../../../types/toolResult';
import {
  convertToField,
  type NumberedEntry,
  NumberedRow,
} from '../common/NumberedRow';
import {
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

const NO_REPLY_MARK = '*';

function describeHop(
  { hop, addresses, hostname, rttMs, error }: TracerouteHop,
  { t, formatNumber, formatMs }: TextContext,
): NumberedEntry {
  return {
    number: formatNumber(hop),
    title: addresses.join(', ') || NO_REPLY_MARK,
    note: hostname,
    value: rttMs === null ? undefined : formatMs(rttMs),
    error: error && t(`tools.icmpErrors.${error}`),
  };
}

function formatSummary(
  { hops, isReached }: TraceroutePayload,
  { t }: TextContext,
): string {
  return isReached
    ? t('traceroute.reached', { count: hops.length })
    : t('traceroute.notReached');
}

function TracerouteResult({
  payload,
}: ResultViewProps<TraceroutePayload>): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const { hops, isReached } = payload;
  return (
    <>
      <Card>
        {isReached !== undefined && (
          <Badge
            tone={isReached ? 'success' : 'warning'}
            label={formatSummary(payload, text)}
          />
        )}
        <View>
          {hops.map((hop, index) => (
            <NumberedRow
              key={hop.hop}
              entry={describeHop(hop, text)}
              isLeftToRight
              isLinked={index < hops.length - 1}
            />
          ))}
        </View>
      </Card>
      {hops.some(hop => hop.addresses.length === 0) && (
        <GroupNote note={t('traceroute.silentHops')} />
      )}
    </>
  );
}

export const traceroutePresenter: Presenter<TraceroutePayload> = {
  ResultView: TracerouteResult,
  formatSummary,
  listReportLines: (payload, text) => [
    payload.address,
    payload.isReached !== undefined && formatSummary(payload, text),
    ...payload.hops.map(hop => convertToField(describeHop(hop, text))),
  ],
};
