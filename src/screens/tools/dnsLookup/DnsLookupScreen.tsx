import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { runDnsLookup } from '../../../services/tools/dnsTools';
import { DNS_RECORD_TYPES, type DnsRecordType } from '../../../types/probes';
import { HostForm } from '../common/HostForm';
import { RunOutput, ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';

const RECORD_TYPE_OPTIONS = DNS_RECORD_TYPES.map(type => ({
  value: type,
  label: type,
}));

export function DnsLookupScreen(): ReactNode {
  const { t } = useTranslation();
  const run = useToolRun('dnsLookup');
  const [recordType, setRecordType] = useState<DnsRecordType>('A');

  function selectRecordType(type: DnsRecordType): void {
    if (type !== recordType) {
      setRecordType(type);
      run.resetRun();
    }
  }

  return (
    <ToolScreen tool="dnsLookup">
      <HostForm
        run={run}
        kind="domain"
        onSubmit={({ host }) =>
          run.startRun(context => runDnsLookup(host, recordType, context), host)
        }
      >
        <ChipGroup
          label={t('dnsLookup.recordType')}
          options={RECORD_TYPE_OPTIONS}
          value={recordType}
          onChange={selectRecordType}
        />
      </HostForm>
      <RunOutput run={run} />
    </ToolScreen>
  );
}
