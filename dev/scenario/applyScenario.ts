import { FakeBilling } from '@/dev/FakeBilling';
import { createFakeRoomScanner } from '@/dev/scanner/FakeRoomScanner';
import { waitForDuration } from '@/dev/waitForDuration';
import { createRepository } from '@/lib/storage/createRepository';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { PermissionStatus } from '@/types/scanner';
import type { Services } from '@/types/services';

import type { ScenarioStore } from './loadScenarioStore';
import type { Scenario } from './scenario';

const SLOW_RENDER_DELAY_MS = 8000;

function injectFaults(storage: KeyValueStorage, getScenario: () => Scenario): KeyValueStorage {
  async function runOperation<Result>(
    kind: 'read' | 'write',
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const { storageFault } = getScenario();
    if (storageFault === kind) throw new Error(`storageFault is "${kind}"`);
    if (storageFault === 'hang' && kind === 'read') return new Promise(() => {});
    return operation();
  }

  return {
    getAllKeys: () => runOperation('read', () => storage.getAllKeys()),
    getItem: (key) => runOperation('read', () => storage.getItem(key)),
    multiGet: (keys) => runOperation('read', () => storage.multiGet(keys)),
    setItem: (key, value) => runOperation('write', () => storage.setItem(key, value)),
    removeItem: (key) => runOperation('write', () => storage.removeItem(key)),
    multiRemove: (keys) => runOperation('write', () => storage.multiRemove(keys)),
  };
}

/** Returns `services` with adapters that read the scenario on every call. */
export function applyScenario(
  services: Omit<Services, 'repository' | 'billing' | 'roomScanner'>,
  storage: KeyValueStorage,
  { getScenario, updateScenario }: ScenarioStore,
): Services {
  async function getPermission(method: 'getStatus' | 'request'): Promise<PermissionStatus> {
    const { cameraPermission } = getScenario();
    return cameraPermission === 'default' ? services.cameraPermission[method]() : cameraPermission;
  }

  return {
    ...services,
    repository: createRepository(injectFaults(storage, getScenario)),
    billing: new FakeBilling(services.clock, {
      get outcome() {
        return getScenario().billingOutcome;
      },
      get entitlement() {
        return getScenario().storeEntitlement;
      },
      set entitlement(storeEntitlement) {
        updateScenario({ storeEntitlement });
      },
    }),
    roomScanner: createFakeRoomScanner(() => getScenario().scanner),
    cameraPermission: {
      getStatus: () => getPermission('getStatus'),
      request: () => getPermission('request'),
    },
    pdfRenderer: {
      async renderPdf(request) {
        const { pdfOutcome } = getScenario();
        if (pdfOutcome === 'fail') throw new Error('pdfOutcome is "fail"');
        if (pdfOutcome === 'slow') await waitForDuration(SLOW_RENDER_DELAY_MS);
        return services.pdfRenderer.renderPdf(request);
      },
    },
    sharing: {
      isAvailable: async () => getScenario().isSharingAvailable && services.sharing.isAvailable(),
      shareFile: (file) => services.sharing.shareFile(file),
    },
  };
}
