import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { GroupTitle } from '../../../components/ListGroup';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/tokens';
import type { SslCheckPayload } from '../../../types/toolResult';
import { FieldGroup } from '../common/FieldGroup';
import {
  convertToField,
  type NumberedEntry,
  NumberedRow,
} from '../common/NumberedRow';
import {
  type Field,
  formatField,
  joinParts,
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

const EXPIRY_WARNING_DAYS = 14;

function getExpiryTone(daysLeft: number): Tone {
  if (daysLeft < 0) {
    return 'error';
  }
  return daysLeft < EXPIRY_WARNING_DAYS ? 'warning' : 'textSecondary';
}

function formatVerdict(
  { findings }: SslCheckPayload,
  { t }: TextContext,
): string {
  return findings.length === 0
    ? t('sslCheck.trusted')
    : t('sslCheck.problems', { total: findings.length });
}

function formatDaysLeft(
  { daysLeft }: SslCheckPayload,
  { t }: TextContext,
): string {
  return t('sslCheck.daysLeft', { total: daysLeft });
}

function formatSummary(payload: SslCheckPayload, text: TextContext): string {
  return joinParts(formatVerdict(payload, text), formatDaysLeft(payload, text));
}

function listFindings(
  { findings }: SslCheckPayload,
  { t }: TextContext,
): string[] {
  return findings.map(finding => t(`sslCheck.findings.${finding}`));
}

function listFields(
  { chain: [leaf], tlsVersion }: SslCheckPayload,
  { t, formatDateTime }: TextContext,
): Field[] {
  if (!leaf) {
    return [];
  }
  const createNameField = (label: string, value: string): Field => ({
    label,
    value: value || MISSING_VALUE,
    isLeftToRight: true,
  });
  return [
    createNameField(t('sslCheck.subject'), leaf.subject),
    createNameField(t('sslCheck.issuer'), leaf.issuer),
    { label: t('sslCheck.validFrom'), value: formatDateTime(leaf.notBeforeMs) },
    { label: t('sslCheck.validTo'), value: formatDateTime(leaf.notAfterMs) },
    createNameField(t('sslCheck.tlsVersion'), tlsVersion),
    createNameField(
      t('sslCheck.alternativeNames'),
      leaf.alternativeNames.join(', '),
    ),
    {
      ...createNameField(t('sslCheck.fingerprint'), leaf.sha256),
      isMonospace: true,
    },
  ];
}

function listChainEntries(
  { chain }: SslCheckPayload,
  { t, formatNumber, formatDate }: TextContext,
): NumberedEntry[] {
  return chain.map(({ subject, issuer, notAfterMs }, index) => ({
    number: formatNumber(index + 1),
    title: subject || MISSING_VALUE,
    note: [
      formatField({ label: t('sslCheck.issuer'), value: issuer }),
      formatField({
        label: t('sslCheck.validTo'),
        value: formatDate(notAfterMs),
      }),
    ].join('\n'),
  }));
}

function SslCheckResult({
  payload,
}: ResultViewProps<SslCheckPayload>): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const findings = listFindings(payload, text);
  return (
    <>
      <View style={styles.badges}>
        <Badge
          tone={findings.length === 0 ? 'success' : 'error'}
          label={formatVerdict(payload, text)}
        />
        <Badge
          tone={getExpiryTone(payload.daysLeft)}
          icon="event"
          label={formatDaysLeft(payload, text)}
        />
      </View>
      {findings.map(finding => (
        <Banner key={finding} tone="error" message={finding} />
      ))}
      <FieldGroup fields={listFields(payload, text)} />
      <GroupTitle title={t('sslCheck.chain')} />
      <Card style={styles.chain}>
        {listChainEntries(payload, text).map((entry, index) => (
          <NumberedRow
            key={entry.number}
            entry={entry}
            isLeftToRight
            isLinked={index < payload.chain.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

export const sslCheckPresenter: Presenter<SslCheckPayload> = {
  ResultView: SslCheckResult,
  formatSummary,
  listReportLines: (payload, text) => [
    formatSummary(payload, text),
    ...listFindings(payload, text),
    ...listFields(payload, text),
    text.t('sslCheck.chain'),
    ...listChainEntries(payload, text).map(convertToField),
  ],
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chain: { gap: 0, paddingBottom: SPACING.xs },
});
