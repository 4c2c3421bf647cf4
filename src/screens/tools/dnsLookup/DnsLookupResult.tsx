import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { useCopyGesture } from '../../../hooks/useCopyGesture';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../hooks/useTheme';
import {
  compareDnsAnswers,
  type DnsRow,
} from '../../../lib/diagnostics/dnsComparison';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import { getTint } from '../../../theme/colors';
import { SPACING } from '../../../theme/tokens';
import type { DnsRecord } from '../../../types/probes';
import type { DnsLookupPayload } from '../../../types/toolResult';
import {
  formatField,
  joinParts,
  type Presenter,
  type ReportLine,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

const SIDES = ['device', 'backend'] as const;
type Side = (typeof SIDES)[number];

function describeOutcome(
  payload: DnsLookupPayload,
  side: Side,
  { t }: TextContext,
): string {
  const outcome = payload[side];
  if (!outcome) {
    return MISSING_VALUE;
  }
  if ('error' in outcome) {
    return t(`tools.errors.${outcome.error}`);
  }
  switch (outcome.rcode) {
    case 'NOERROR': {
      // An answer also holds the CNAME records that lead to the requested ones.
      const total = outcome.records.filter(
        ({ type }) => type === payload.recordType,
      ).length;
      return total === 0
        ? t('dnsLookup.noRecords')
        : t('dnsLookup.recordCount', { total });
    }
    case 'NXDOMAIN':
      return t('dnsLookup.nameMissing');
    default:
      return t('dnsLookup.resolverError', { rcode: outcome.rcode });
  }
}

function describeRecord({ type, ttl }: DnsRecord, { t }: TextContext): string {
  return joinParts(type, t('tools.ttl', { ttl }));
}

function formatSummary(payload: DnsLookupPayload, text: TextContext): string {
  const { t } = text;
  const { agreement, rows } = compareDnsAnswers(payload);
  const isComparisonUseful =
    agreement === 'different' || (agreement === 'same' && rows.length > 0);
  return joinParts(
    payload.recordType,
    isComparisonUseful
      ? t(`dnsLookup.agreement.${agreement}`)
      : describeOutcome(payload, 'device', text),
  );
}

function listReportLines(
  payload: DnsLookupPayload,
  text: TextContext,
): ReportLine[] {
  const { t } = text;
  const { rows } = compareDnsAnswers(payload);
  const sideLines = SIDES.flatMap(side => [
    joinParts(
      t(`dnsLookup.sides.${side}`),
      describeOutcome(payload, side, text),
    ),
    ...rows.map(
      ({ [side]: record, isDifferent }) =>
        record &&
        `  ${joinParts(record.value, describeRecord(record, text), isDifferent && t('dnsLookup.differs'))}`,
    ),
  ]);
  return [formatSummary(payload, text), ...sideLines];
}

function ColumnHeader({
  payload,
  side,
}: {
  payload: DnsLookupPayload;
  side: Side;
}): ReactNode {
  const text = useTextContext();
  const isLargeText = useIsLargeText();
  const outcome = payload[side];
  const description = describeOutcome(payload, side, text);
  const isFailed =
    outcome && 'error' in outcome && outcome.error !== 'private_name';
  return (
    <View accessible style={!isLargeText && styles.cell}>
      <AppText variant="rowTitle">{text.t(`dnsLookup.sides.${side}`)}</AppText>
      {isFailed ? (
        <FieldError message={description} />
      ) : (
        <AppText variant="note" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

function RecordCell({
  record,
  sideLabel,
  isDifferent,
}: {
  record?: DnsRecord;
  /** Set for a full-width cell, which has no column header. */
  sideLabel?: string;
  isDifferent: boolean;
}): ReactNode {
  const text = useTextContext();
  const { t } = text;
  return (
    <View style={sideLabel === undefined && styles.cell}>
      <AppText variant="label" isLeftToRight>
        {record?.value ?? MISSING_VALUE}
      </AppText>
      {record && (
        <AppText variant="caption" color="textSecondary">
          {joinParts(sideLabel, describeRecord(record, text))}
        </AppText>
      )}
      {record && isDifferent && (
        <View style={styles.differenceMark}>
          <Icon name="warning" size={16} color="warning" />
          <AppText variant="label" color="warning" style={styles.cell}>
            {t('dnsLookup.differs')}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** A longer record uses the full width, with one side above the other. */
const MAX_COLUMN_VALUE_LENGTH = 20;

function RecordRow({ row }: { row: DnsRow }): ReactNode {
  const { t } = useTextContext();
  const { colors } = useTheme();
  const copyGesture = useCopyGesture((row.device ?? row.backend)?.value ?? '');
  const isStacked =
    useIsLargeText() ||
    SIDES.some(
      side => (row[side]?.value.length ?? 0) > MAX_COLUMN_VALUE_LENGTH,
    );
  const sideLabels = SIDES.map(
    side => row[side] && t(`dnsLookup.sides.${side}`),
  );
  return (
    <Pressable
      {...copyGesture}
      accessibilityLabel={joinParts(
        row.key,
        ...sideLabels,
        row.isDifferent && t('dnsLookup.differs'),
      )}
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        row.isDifferent && { backgroundColor: getTint(colors.warning) },
      ]}
    >
      {SIDES.filter(side => row[side] || !isStacked).map(side => (
        <RecordCell
          key={side}
          record={row[side]}
          sideLabel={isStacked ? t(`dnsLookup.sides.${side}`) : undefined}
          isDifferent={row.isDifferent}
        />
      ))}
    </Pressable>
  );
}

function DnsLookupResult({
  payload,
}: ResultViewProps<DnsLookupPayload>): ReactNode {
  const { t } = useTextContext();
  const isLargeText = useIsLargeText();
  const { rows, agreement, hasDifferentAddresses } = compareDnsAnswers(payload);
  return (
    <>
      {agreement !== 'unknown' && (
        <Badge
          tone={agreement === 'same' ? 'success' : 'warning'}
          label={t(`dnsLookup.agreement.${agreement}`)}
        />
      )}
      <ListGroup
        title={formatField({
          label: t('dnsLookup.recordType'),
          value: payload.recordType,
        })}
        note={hasDifferentAddresses ? t('dnsLookup.regionNote') : undefined}
      >
        <View style={[styles.row, isLargeText && styles.stackedRow]}>
          {SIDES.map(side => (
            <ColumnHeader key={side} payload={payload} side={side} />
          ))}
        </View>
        {rows.map(row => (
          <RecordRow key={row.key} row={row} />
        ))}
      </ListGroup>
    </>
  );
}

export const dnsLookupPresenter: Presenter<DnsLookupPayload> = {
  ResultView: DnsLookupResult,
  formatSummary,
  listReportLines,
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stackedRow: { flexDirection: 'column' },
  cell: { flex: 1, gap: 2 },
  differenceMark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
