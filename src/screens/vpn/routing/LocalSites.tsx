import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { saveCountries } from '../../../reducers/routing/routingThunks';
import { selectRouting } from '../../../selectors/routingSelectors';
import { useCountryNames } from './useCountryNames';

export function LocalSites(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const countryNames = useCountryNames();
  const { countries } = useAppSelector(selectRouting);
  const openPicker = (): void => navigation.navigate('CountryPicker');
  return (
    <ListGroup note={t('routing.directWarning')}>
      <SwitchRow
        icon="flag"
        title={t('routing.localSites')}
        note={t('routing.localSitesNote')}
        isOn={countries.length > 0}
        onChange={isOn => (isOn ? openPicker() : save(saveCountries([])))}
      />
      {countries.length > 0 && (
        <ListRow
          icon="public"
          title={t('routing.countries')}
          note={countries.map(code => countryNames.get(code)).join(' · ')}
          onPress={openPicker}
        />
      )}
    </ListGroup>
  );
}
