import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { formatRuleTarget } from '../../../lib/routing/targets';
import { normalizeSearchText } from '../../../lib/searchText';
import { deleteRule, saveRules } from '../../../reducers/routing/routingThunks';
import { selectRouting } from '../../../selectors/routingSelectors';
import type { Rule, RuleRoute } from '../../../types/routing';
import { RouteChips } from './RouteChips';

const RULES_PER_PAGE = 20;

const ROUTE_ICONS: Record<RuleRoute, IconName> = {
  direct: 'near-me',
  server: 'vpn-lock',
  block: 'block',
};

interface RuleSheetProps {
  rule: Rule;
  onClose: () => void;
}

function RuleSheet({ rule, onClose }: RuleSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  return (
    <Sheet
      title={isolateLeftToRight(formatRuleTarget(rule.target))}
      onClose={onClose}
    >
      <RouteChips
        value={rule.route}
        onChange={route => save(saveRules([{ ...rule, route }]))}
      />
      <Button
        variant="destructive"
        label={t('common.delete')}
        onPress={() => save(deleteRule(rule.target)).then(onClose)}
      />
    </Sheet>
  );
}

/** The rules that the user typed or pasted, newest first. */
export function TypedRules(): ReactNode {
  const { t } = useTranslation();
  const { rules } = useAppSelector(selectRouting);
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(RULES_PER_PAGE);
  const [openTarget, setOpenTarget] = useState<string | null>(null);
  const openRule = rules.find(({ target }) => target === openTarget);
  const searchText = normalizeSearchText(query.trim());
  const matches = rules.filter(({ target }) =>
    normalizeSearchText(formatRuleTarget(target)).includes(searchText),
  );
  return (
    <>
      {(rules.length > RULES_PER_PAGE || query !== '') && (
        <TextField
          kind="search"
          label={t('routing.searchRules')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ListGroup title={t('routing.yourRules')} note={t('routing.orderNote')}>
        {matches.length === 0 && (
          <ListRow
            title={query ? t('routing.noMatch') : t('routing.noRules')}
            note={query ? undefined : t('routing.noRulesNote')}
          />
        )}
        {matches.slice(0, visibleCount).map(({ route, target }) => (
          <ListRow
            key={target}
            icon={ROUTE_ICONS[route]}
            title={isolateLeftToRight(formatRuleTarget(target))}
            value={t(`routing.routes.${route}`)}
            onPress={() => setOpenTarget(target)}
          />
        ))}
        {matches.length > visibleCount && (
          <Button
            variant="text"
            label={t('routing.showMore')}
            onPress={() => setVisibleCount(visibleCount + RULES_PER_PAGE)}
          />
        )}
      </ListGroup>
      {openRule && (
        <RuleSheet rule={openRule} onClose={() => setOpenTarget(null)} />
      )}
    </>
  );
}
