import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSession } from '../../../selectors/sessionSelectors';
import type { Workaround } from '../../../types/strategy';

function WorkaroundDetails({
  interferences = [],
  strategies = [],
  addressSource,
}: Workaround): ReactNode {
  const { t } = useTranslation();
  const successIcon = <Icon name="check-circle" color="success" />;
  return (
    <>
      <ListGroup title={t('workaround.observed')}>
        {interferences.map(interference => (
          <ListRow
            key={interference}
            leading={<Icon name="block" color="warning" />}
            title={t(`workaround.interferences.${interference}`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('workaround.worked')} note={t('workaround.note')}>
        {addressSource && (
          <ListRow
            leading={successIcon}
            title={t(`workaround.addressSources.${addressSource}`)}
          />
        )}
        {strategies.map(strategy => (
          <ListRow
            key={strategy}
            leading={successIcon}
            title={t(`strategy.modes.${strategy}`)}
            note={t(`strategy.notes.${strategy}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function WorkaroundBanner(workaround: Workaround): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        isDismissible
        tone="primary"
        message={t('workaround.found')}
        actions={[
          { label: t('common.details'), onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {isSheetOpen && (
        <Sheet
          title={t('workaround.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <WorkaroundDetails {...workaround} />
        </Sheet>
      )}
    </>
  );
}

/** A strategy that the user fixed has no interference, and needs no notice. */
export function WorkaroundNotice(): ReactNode {
  const { t } = useTranslation();
  const { isSearching, workaround, failure } = useAppSelector(selectSession);
  // Each retry after a failure searches again, which would make this banner blink.
  if (isSearching && !failure) {
    return <Banner tone="primary" message={t('workaround.searching')} />;
  }
  return workaround?.interferences && <WorkaroundBanner {...workaround} />;
}
