import { createRepository } from '@/lib/storage/createRepository';
import { createAppStore } from '@/redux/createAppStore';
import { selectJobIds } from '@/redux/selectors/jobs';
import { selectStartupStatus } from '@/redux/selectors/storage';
import { openJob } from '@/redux/thunks/jobs';
import { retrySaves } from '@/redux/thunks/saves';
import { loadApp } from '@/redux/thunks/startup';
import type { AppStore, AppThunk } from '@/redux/types';
import { FakeStorage, type Fault } from '@/test/fakes/FakeStorage';
import { createStoreServices, flushPromises } from '@/test/support/launchStore';

import { StorageModel } from './StorageModel';
import { pickElement, USER_ACTIONS, type UserActionName } from './userActions';

type DeviceEvent = 'restart' | 'damageDocument' | 'fillDatabase' | 'freeDatabase';

/** An event, then the completion of some or all of the storage operations in flight. */
export interface Step {
  event: UserActionName | DeviceEvent;
  choice: number;
  /** One completion per element, with its fault or null. */
  faults: (Fault | null)[];
  shouldCompleteAll: boolean;
}

/** The real store and repository on a storage whose operations complete when a step says so. */
export class Simulation {
  private storage = new FakeStorage();
  private readonly model = new StorageModel(this.storage.disk);
  private readonly services = createStoreServices();
  private readonly thunkErrors: unknown[] = [];
  private store = this.launchApp();

  async runStep({ event, choice, faults, shouldCompleteAll }: Step) {
    const { clock } = this.services;
    clock.now = new Date(clock.now.getTime() + 60_000);
    this.runEvent(event, choice);
    await this.checkInvariants();

    for (const [index, fault] of faults.entries()) {
      if (this.storage.heldOperationCount > 0) await this.completeOperation(choice + index, fault);
    }
    if (this.storage.isKilled) this.restartApp();
    if (shouldCompleteAll) await this.completeAllOperations(choice);
  }

  /** Once the faults stop, a retry must store everything, and the next launch must find it. */
  async finishSequence() {
    this.storage.capacityBytes = Infinity;
    await this.completeAllOperations(0);
    this.dispatchThunk(retrySaves());
    await this.completeAllOperations(0);
    expect(this.store.getState().storage.saveStatus).toBe('saved');

    this.restartApp(false);
    await this.completeAllOperations(0);
    this.model.assertCleanStartup(this.store.getState());
  }

  private runEvent(event: Step['event'], choice: number) {
    if (event === 'restart') this.restartApp();
    else if (event === 'damageDocument') this.damageDocument(choice);
    else if (event === 'fillDatabase') this.storage.capacityBytes = choice * 10;
    else if (event === 'freeDatabase') this.storage.capacityBytes = Infinity;
    else if (selectStartupStatus(this.store.getState()) !== 'ready')
      this.startApp(this.store, true);
    else this.dispatchThunk(USER_ACTIONS[event](choice, this.model));
  }

  private damageDocument(choice: number) {
    const keys = [...this.storage.disk.keys()].filter((key) => !key.startsWith('archive:'));
    const key = pickElement(keys, choice);
    if (key) this.model.damageDocument(key);
    this.restartApp();
  }

  private restartApp(shouldOpenJob = true) {
    this.storage = this.storage.restart();
    this.model.recordRestart();
    this.store = this.launchApp(shouldOpenJob);
  }

  private launchApp(shouldOpenJob = true) {
    this.storage.isManual = true;
    const store = createAppStore({ ...this.services, repository: createRepository(this.storage) });
    store.subscribe(() => this.model.recordState(store.getState()));
    this.startApp(store, shouldOpenJob);
    return store;
  }

  /** Opening the newest job gives the next edits a target, as it does for a user. */
  private startApp(store: AppStore, shouldOpenJob: boolean) {
    const loadAndOpenJob: AppThunk<Promise<void>> = async (dispatch, getState) => {
      await dispatch(loadApp());
      const [jobId] = selectJobIds(getState());
      const isReady = selectStartupStatus(getState()) === 'ready';
      if (shouldOpenJob && isReady && jobId) await dispatch(openJob(jobId));
    };
    this.dispatchThunk(loadAndOpenJob, store);
  }

  private dispatchThunk(thunk: AppThunk<unknown>, store = this.store) {
    Promise.resolve(store.dispatch(thunk)).catch((error) => this.thunkErrors.push(error));
  }

  private async completeOperation(choice: number, fault: Fault | null) {
    this.storage.completeOperation(choice % this.storage.heldOperationCount, fault ?? undefined);
    await this.checkInvariants();
  }

  private async completeAllOperations(choice: number) {
    await this.checkInvariants();
    while (this.storage.heldOperationCount > 0) await this.completeOperation(choice, null);
  }

  private async checkInvariants() {
    await flushPromises();
    if (this.thunkErrors.length > 0) throw this.thunkErrors[0];
    this.model.assertInvariants(this.store.getState());
  }
}
