import type { ReactNode } from 'react';

import { Skeleton } from '../../../components/Skeleton';
import { StorageFailure } from '../../../components/StorageFailure';
import { useAppDispatch } from '../../../hooks/useStore';
import type { CatalogStatus } from '../../../reducers/servers/serversSlice';
import { loadServers } from '../../../reducers/servers/serverThunks';

interface CatalogPlaceholderProps {
  status: Exclude<CatalogStatus, 'ready'>;
}

/** Replaces a screen's content while the server list is loading or unreadable. */
export function CatalogPlaceholder({
  status,
}: CatalogPlaceholderProps): ReactNode {
  const dispatch = useAppDispatch();
  return status === 'loading' ? (
    <Skeleton rowCount={6} />
  ) : (
    <StorageFailure code={status} onRetry={() => dispatch(loadServers())} />
  );
}
