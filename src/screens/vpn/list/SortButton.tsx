import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet } from '../../../components/Sheet';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { SORT_ORDERS } from '../../../lib/servers/listOptions';
import { updateListOptions } from '../../../reducers/servers/listOptionsThunks';
import { selectListOptions } from '../../../selectors/serverSelectors';

export function SortButton(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const listOptions = useAppSelector(selectListOptions);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort"
        label={t('serverList.sort')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('serverList.sort')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {SORT_ORDERS.map(sortOrder => (
              <RadioRow
                key={sortOrder}
                title={t(`serverList.sortOrders.${sortOrder}`)}
                isSelected={sortOrder === listOptions.sortOrder}
                onPress={() => {
                  setIsOpen(false);
                  void save(updateListOptions({ sortOrder }));
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
