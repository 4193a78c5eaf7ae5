import { configureStore } from '@reduxjs/toolkit';

import { createLaunchId } from '@/domain/backup/versionVectors';
import type { Services } from '@/types/services';

import { createPersistenceListener } from './persistence/createPersistenceListener';
import { createWriteQueue } from './persistence/createWriteQueue';
import { rootReducer } from './rootReducer';
import { setSaveStatus } from './slices/storage';
import type { AppStore, ThunkContext } from './types';

/** Returns the store of one launch. Dispatch `loadApp()` to fill it. */
export function createAppStore(services: Services): AppStore {
  const writeQueue = createWriteQueue((status) => store.dispatch(setSaveStatus(status)));
  const launchId = createLaunchId(services.createId());
  const context: ThunkContext = { ...services, writeQueue, launchId };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every listed job on each action. Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceListener(context)),
  });
  return store;
}
