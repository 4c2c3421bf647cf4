import { createSelector } from '@reduxjs/toolkit';

import { getSortedGroups } from '../lib/servers/listItems';
import type { RootState } from '../store';
import {
  selectGroups,
  selectListOptions,
  selectStoredMeasurements,
} from './serverSelectors';
import { selectSubscriptions } from './subscriptionSelectors';

/** Ignores the selection and a running test, so neither rebuilds the list. */
export const selectSortedGroups = createSelector(
  [
    selectGroups,
    selectSubscriptions,
    (state: RootState) => selectListOptions(state).sortOrder,
    selectStoredMeasurements,
  ],
  (groups, subscriptions, sortOrder, measurements) =>
    getSortedGroups({ groups, subscriptions }, sortOrder, measurements),
);
