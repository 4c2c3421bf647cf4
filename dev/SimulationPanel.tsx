import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { ButtonRow } from '../src/components/ButtonRow';
import { ChipGroup, type Option } from '../src/components/ChipGroup';
import { ListGroup } from '../src/components/ListGroup';
import { Sheet } from '../src/components/Sheet';
import { SwitchRow } from '../src/components/SwitchRow';
import { useSave } from '../src/hooks/useSave';
import { useTheme } from '../src/hooks/useTheme';
import { RADII, SPACING } from '../src/theme/tokens';
import type { ConnectionFailure } from '../src/types/session';
import { eraseDevStorage } from './devStorage';
import type { FakeSession } from './fakes/fakeSession';
import type { Simulation } from './fakes/simulation';
import { addSampleData } from './sampleData';

const SWITCHES = [
  ['isConsentDenied', 'Deny VPN consent'],
  ['isOffline', 'Offline'],
  ['isMetered', 'Metered network'],
  ['isLockdownOn', 'System kill switch'],
  ['isCameraDenied', 'Deny camera'],
  ['areNotificationsDenied', 'Deny notifications'],
  ['areExactAlarmsDenied', 'Deny exact alarms'],
  ['isAppListDenied', 'Deny the app list'],
] as const;

const BACKEND_OPTIONS = [
  { value: 'fake', label: 'Fake' },
  { value: 'delayed', label: 'Slow' },
  { value: 'refused', label: 'Refusing' },
  { value: 'real', label: 'Local server' },
] as const;

const FAILURE_OPTIONS: Option<ConnectionFailure | null>[] = [
  { value: null, label: 'Succeeds' },
  { value: { code: 'timeout', stage: 'port' }, label: 'Timeout' },
  {
    value: { code: 'certificate_expired', stage: 'tls' },
    label: 'Expired certificate',
  },
  { value: { code: 'no_response', stage: 'login' }, label: 'Wrong password' },
  { value: { code: 'server_offline', stage: 'traffic' }, label: 'No internet' },
];

interface SimulationPanelProps {
  simulation: Simulation;
  session: FakeSession;
}

/** Labels the tunnel as simulated, and opens the switches of the fakes. */
export function SimulationPanel({
  simulation,
  session,
}: SimulationPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const save = useSave();
  const options = useSyncExternalStore(
    simulation.subscribe,
    simulation.getOptions,
  );
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => unknown): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <Pressable
        role="button"
        testID="simulation-label"
        hitSlop={SPACING.lg}
        onPress={() => setIsOpen(true)}
        style={[
          styles.label,
          { top: insets.top, backgroundColor: colors.warning },
        ]}
      >
        <AppText variant="tab" color="onAccent" allowFontScaling={false}>
          Simulated tunnel
        </AppText>
      </Pressable>
      {isOpen && (
        <Sheet title="Simulation" onClose={() => setIsOpen(false)}>
          <AppText variant="bodySmall" color="textSecondary">
            No traffic is tunneled and nothing is encrypted.
          </AppText>
          <ButtonRow>
            <Button
              label="Add sample data"
              onPress={() => runAction(() => save(addSampleData()))}
            />
            <Button
              variant="secondary"
              label="Drop connection"
              onPress={() => runAction(session.drop)}
            />
          </ButtonRow>
          <ChipGroup
            label="Backend"
            options={BACKEND_OPTIONS}
            value={options.backendMode}
            onChange={backendMode => simulation.setOptions({ backendMode })}
          />
          <ChipGroup
            label="Next connection"
            options={FAILURE_OPTIONS}
            value={options.failure}
            onChange={failure => simulation.setOptions({ failure })}
          />
          <ListGroup>
            {SWITCHES.map(([name, title]) => (
              <SwitchRow
                key={name}
                title={title}
                isOn={options[name]}
                onChange={isOn => simulation.setOptions({ [name]: isOn })}
              />
            ))}
          </ListGroup>
          <Button
            variant="destructive"
            label="Erase all data"
            onPress={eraseDevStorage}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.capsule,
  },
});
