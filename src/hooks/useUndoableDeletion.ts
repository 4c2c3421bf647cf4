import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import type { DeletionThunk } from '../reducers/servers/catalogThunks';
import { useSave } from './useSave';

/** Like `useSave`, for the deletion of the item `name`. It then offers Undo. */
export function useUndoableDeletion(): (
  deletion: DeletionThunk,
  name: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const save = useSave();
  return (deletion, name) =>
    save(async dispatch => {
      const undoDeletion = await dispatch(deletion);
      showToast('success', t('serverList.deleted', { name }), {
        label: t('common.undo'),
        onPress: () => save(undoDeletion),
      });
    });
}
