import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import type { WhoisRecord } from '../../../types/backend';
import { FieldGroup } from '../common/FieldGroup';
import {
  type Field,
  formatField,
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

/** A bare date parses as midnight UTC, which is the previous day west of Greenwich. */
function completeDate(date: string): string {
  return date.includes('T') ? date : `${date}T23:59:59`;
}

function describeDate(
  record: WhoisRecord,
  name: 'created' | 'expires',
  { t, formatDate }: TextContext,
): Field {
  const date = record[name];
  return {
    label: t(`whois.${name}`),
    value: date === null ? MISSING_VALUE : formatDate(completeDate(date)),
  };
}

function listFields(record: WhoisRecord, text: TextContext): Field[] {
  const { t } = text;
  const missingRegistrant = record.redacted
    ? t('whois.redacted')
    : MISSING_VALUE;
  return [
    {
      label: t('tools.fields.domain'),
      value: record.domain ?? MISSING_VALUE,
      isLeftToRight: true,
    },
    { label: t('whois.registrar'), value: record.registrar ?? MISSING_VALUE },
    {
      label: t('whois.registrant'),
      value: record.registrant ?? missingRegistrant,
    },
    describeDate(record, 'created', text),
    describeDate(record, 'expires', text),
    {
      label: t('whois.nameservers'),
      value: record.nameservers.join('\n') || MISSING_VALUE,
      isLeftToRight: true,
    },
  ];
}

function formatSummary(record: WhoisRecord, text: TextContext): string {
  const { t } = text;
  if (!record.registered) {
    return t('whois.unregistered');
  }
  return record.expires === null
    ? (record.registrar ?? MISSING_VALUE)
    : formatField(describeDate(record, 'expires', text));
}

function WhoisResult({
  payload: record,
}: ResultViewProps<WhoisRecord>): ReactNode {
  const text = useTextContext();
  const { t } = text;
  if (!record.registered) {
    return (
      <EmptyState
        icon="search-off"
        title={t('whois.unregistered')}
        message={record.domain}
      />
    );
  }
  return (
    <>
      {record.expires !== null && (
        <ExpiryBadge expiresAt={completeDate(record.expires)} />
      )}
      {record.partial && <Banner tone="warning" message={t('whois.partial')} />}
      <FieldGroup fields={listFields(record, text)} />
    </>
  );
}

export const whoisPresenter: Presenter<WhoisRecord> = {
  ResultView: WhoisResult,
  formatSummary,
  listReportLines: (record, text) =>
    record.registered
      ? [...listFields(record, text), record.partial && text.t('whois.partial')]
      : [formatSummary(record, text)],
};
