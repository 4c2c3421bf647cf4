import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  setTestFailure,
  stopTest,
} from '../../../reducers/serverTests/serverTestsSlice';
import { selectHasNetwork } from '../../../selectors/sessionSelectors';
import { TestProgressCard } from './TestProgressCard';

/** The progress of a server test, or why it ended early. */
export function TestStatus(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.serverTests.failure);
  const hasNetwork = useAppSelector(selectHasNetwork);
  if (!failure || (failure === 'no_network' && hasNetwork)) {
    return <TestProgressCard onStop={() => dispatch(stopTest())} />;
  }
  return (
    <Banner
      tone="warning"
      message={
        failure === 'no_network'
          ? t('common.noInternet')
          : t(`serverTest.failures.${failure}`)
      }
      actions={[
        {
          label: t('common.close'),
          onPress: () => dispatch(setTestFailure(null)),
        },
      ]}
    />
  );
}
