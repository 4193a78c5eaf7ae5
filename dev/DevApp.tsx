import AsyncStorage from '@react-native-async-storage/async-storage';
import { use, useState, useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApp } from '@/app/createApp';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import type { Services } from '@/types/services';

import { applyScenario } from './scenario/applyScenario';
import { createScenarioActions } from './scenario/createScenarioActions';
import type { ScenarioStore } from './scenario/loadScenarioStore';
import type { Scenario } from './scenario/scenario';
import { ScenarioMenu } from './scenario/ScenarioMenu';
import { ScenarioTab } from './scenario/ScenarioTab';

interface DevAppProps {
  services: Services;
  storePromise: Promise<ScenarioStore>;
}

/** The app on the scenario's services, with the scenario menu over it. */
export function DevApp({ services, storePromise }: DevAppProps): ReactNode {
  const store = use(storePromise);
  const scenario = useSyncExternalStore(store.addListener, store.getScenario);
  const [App, setApp] = useState(() => createScenarioApp());
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function createScenarioApp(): ComponentType {
    return createApp(applyScenario(services, AsyncStorage, store));
  }

  async function changeScenario(changes: Partial<Scenario>): Promise<void> {
    await store.updateScenario(changes);
    // The app checks for the sensor once per launch.
    if (store.getScenario().scanner.hasSensor !== scenario.scanner.hasSensor) {
      setApp(createScenarioApp);
    }
  }

  function restartApp(): void {
    setApp(createScenarioApp);
    setIsMenuOpen(false);
  }

  return (
    <View style={styles.root}>
      <View aria-hidden={isMenuOpen} style={styles.root}>
        <App />
      </View>
      {!scenario.isTabHidden && !isMenuOpen && <ScenarioTab onPress={() => setIsMenuOpen(true)} />}
      {isMenuOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <ThemeProvider>
            <ScenarioMenu
              scenario={scenario}
              actions={createScenarioActions(services, AsyncStorage, store)}
              files={services.files}
              onChange={changeScenario}
              onRestart={restartApp}
              onClose={() => setIsMenuOpen(false)}
            />
          </ThemeProvider>
        </SafeAreaProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
