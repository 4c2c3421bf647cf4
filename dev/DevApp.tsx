import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '../App';
import { useAppDispatch, useAppSelector } from '../src/hooks/useStore';
import type { Services } from '../src/services/services';
import type { AppDispatch } from '../src/store';
import { setUpBrowserPreview } from './browserPreview';
import { createDevServices } from './devServices';
import { devStorage } from './devStorage';
import { createFakePlatform, type FakePlatform } from './fakes/fakePlatform';
import { createSimulation, type Simulation } from './fakes/simulation';
import { addSampleData } from './sampleData';
import { SimulationPanel } from './SimulationPanel';

/** What the debugger console and the screenshot scenes can control. */
export interface DevControls {
  simulation: Simulation;
  platform: FakePlatform;
  services: Services;
  dispatch: AppDispatch;
  addSampleData: () => Promise<void>;
}

declare global {
  var homeport: DevControls;
}

type DevRuntime = Pick<DevControls, 'simulation' | 'platform' | 'services'>;

function createRuntime(): DevRuntime {
  if (Platform.OS === 'web') {
    setUpBrowserPreview();
  }
  const simulation = createSimulation();
  const platform = { ...createFakePlatform(simulation), ...devStorage };
  const services = createDevServices(platform, simulation);
  return { simulation, platform, services };
}

function DevTools({ simulation, platform, services }: DevRuntime): ReactNode {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(state => state.startup === 'ready');
  useEffect(() => {
    globalThis.homeport = {
      simulation,
      platform,
      services,
      dispatch,
      addSampleData: () => dispatch(addSampleData()),
    };
  }, [dispatch, platform, services, simulation]);
  return (
    isReady && (
      <SimulationPanel
        simulation={simulation}
        session={platform.nativeCore.session}
      />
    )
  );
}

export function DevApp(): ReactNode {
  // State survives Fast Refresh, as the App's store does.
  const [runtime] = useState(createRuntime);
  const { services } = runtime;
  // react-native-web resolves `start` and `end` from the nearest `dir`.
  const directionProps = {
    dir: services.system.isRightToLeft() ? 'rtl' : 'ltr',
  };
  return (
    <View {...directionProps} style={styles.root}>
      <App services={services}>
        <DevTools {...runtime} />
      </App>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
