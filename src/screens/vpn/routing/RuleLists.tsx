import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRouting } from '../../../selectors/routingSelectors';
import { ImportListSheet } from './ImportListSheet';
import { RuleListSheet } from './RuleListSheet';
import { formatListCounts } from './ruleWording';

/** The lists that the user imported, and the row that imports another. */
export function RuleLists(): ReactNode {
  const { t } = useTranslation();
  const { lists } = useAppSelector(selectRouting);
  const [isImporting, setIsImporting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const openList = lists.find(({ id }) => id === openId);
  return (
    <>
      <ListGroup title={t('routing.lists')}>
        {lists.map(list => (
          <ListRow
            key={list.id}
            icon="list"
            title={list.name}
            value={t(`routing.routes.${list.route}`)}
            note={formatListCounts(t, list)}
            onPress={() => setOpenId(list.id)}
          />
        ))}
        <ListRow
          icon="playlist-add"
          title={t('routing.importList')}
          onPress={() => setIsImporting(true)}
        />
      </ListGroup>
      {isImporting && <ImportListSheet onClose={() => setIsImporting(false)} />}
      {openList && (
        <RuleListSheet list={openList} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
