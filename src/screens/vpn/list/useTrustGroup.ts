import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/Toast';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { mayNeedPin } from '../../../lib/servers/eligibility';
import {
  type TrustCounts,
  trustGroup,
} from '../../../reducers/servers/trustThunks';
import {
  selectGroups,
  selectStoredMeasurements,
} from '../../../selectors/serverSelectors';

interface GroupTrust {
  unpinnedCount: number;
  trustAll: () => Promise<unknown>;
}

export function useTrustGroup(groupId: string): GroupTrust {
  const { t } = useTranslation();
  const save = useSave();
  const servers = useAppSelector(state => selectGroups(state)[groupId]);
  const measurements = useAppSelector(selectStoredMeasurements);
  const unpinnedCount = useMemo(
    () =>
      (servers ?? []).filter(server =>
        mayNeedPin(server, measurements[server.id]),
      ).length,
    [servers, measurements],
  );

  function reportCounts({ trustedCount, totalCount }: TrustCounts): void {
    if (trustedCount === totalCount) {
      showToast('success', t('fingerprint.group.done'));
    } else {
      const counts = { trusted: trustedCount, total: totalCount };
      showToast('error', t('fingerprint.group.result', counts));
    }
  }

  return {
    unpinnedCount,
    trustAll: () =>
      save(dispatch => dispatch(trustGroup(groupId)).then(reportCounts)),
  };
}
