import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

/** Android's cursor window: a larger value is written, and every read of it rejects. */
export const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** iOS keeps a value up to this length in its manifest, and a longer one in a file. */
const MAX_INLINE_LENGTH = 1024;

/**
 * - `reject`: no effect on disk. A rejected `setItem` still updates the read cache, as on iOS.
 * - `rejectAfter`: the whole effect, then a rejection.
 * - `kill`: the process ends during the operation.
 * - `killAfter`: the process ends after the effect and before the promise resolves.
 */
export const FAULTS = ['reject', 'rejectAfter', 'kill', 'killAfter'] as const;
export type Fault = (typeof FAULTS)[number];

interface StorageOperation {
  name: keyof KeyValueStorage;
  keys: readonly string[];
}

interface Effects<Result> {
  onRun(): Result;
  onReject?(): void;
  onKill?(): void;
}

/** AsyncStorage with the limits and failures of both platforms. One instance is one launch. */
export class FakeStorage implements KeyValueStorage {
  /** A write that takes the stored values past this size rejects, like a full database. */
  capacityBytes = Infinity;
  /** While true, each operation waits for `completeOperation`, in any order. */
  isManual = false;
  /** Decides the fault of each operation while `isManual` is false. */
  chooseFault: (operation: StorageOperation) => Fault | undefined = () => undefined;
  /** After a kill no operation has an effect or settles. */
  isKilled = false;
  /** Every operation that was requested, oldest first. */
  readonly operations: StorageOperation[] = [];

  private readonly readCache = new Map<string, string>();
  private readonly heldOperations: ((fault?: Fault) => void)[] = [];

  /** `disk` is what survives a restart. */
  constructor(readonly disk = new Map<string, string>()) {}

  get heldOperationCount() {
    return this.isKilled ? 0 : this.heldOperations.length;
  }

  completeOperation(index: number, fault?: Fault) {
    const [runOperation] = this.heldOperations.splice(index, 1);
    if (!runOperation) throw new RangeError(`No held operation at index ${index}`);
    runOperation(fault);
  }

  /** Kills this launch, and returns the storage of the next one. */
  restart() {
    this.isKilled = true;
    return new FakeStorage(this.disk);
  }

  getAllKeys() {
    return this.requestOperation('getAllKeys', [], { onRun: () => [...this.disk.keys()] });
  }

  getItem(key: string) {
    return this.requestOperation('getItem', [key], { onRun: () => this.readValue(key) });
  }

  multiGet(keys: readonly string[]) {
    const onRun = () => keys.map((key): [string, string | null] => [key, this.readValue(key)]);
    return this.requestOperation('multiGet', keys, { onRun });
  }

  setItem(key: string, value: string) {
    return this.requestOperation('setItem', [key], {
      onRun: () => this.writeValue(key, value),
      onReject: () => this.readCache.set(key, value),
      onKill: () => {
        const wasInFile = (this.disk.get(key)?.length ?? 0) > MAX_INLINE_LENGTH;
        if (wasInFile && value.length <= MAX_INLINE_LENGTH) this.disk.delete(key);
      },
    });
  }

  removeItem(key: string) {
    return this.requestOperation('removeItem', [key], { onRun: () => this.removeValues([key]) });
  }

  multiRemove(keys: readonly string[]) {
    return this.requestOperation('multiRemove', keys, {
      onRun: () => this.removeValues(keys),
      onKill: () => this.removeValues(keys.slice(0, keys.length / 2)),
    });
  }

  private readValue(key: string) {
    const value = this.readCache.get(key) ?? this.disk.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  private writeValue(key: string, value: string) {
    if (this.capacityBytes < Infinity) {
      const values = [...new Map(this.disk).set(key, value).values()];
      if (Buffer.byteLength(values.join('')) > this.capacityBytes) {
        throw new Error(`Database or disk is full: capacityBytes is ${this.capacityBytes}`);
      }
    }
    // The round trip through bytes has the cost of a real write, and shares no memory with `value`.
    this.disk.set(key, Buffer.from(value).toString());
    this.readCache.delete(key);
  }

  private removeValues(keys: readonly string[]) {
    for (const key of keys) {
      this.disk.delete(key);
      this.readCache.delete(key);
    }
  }

  private requestOperation<Result>(
    name: StorageOperation['name'],
    keys: readonly string[],
    effects: Effects<Result>,
  ) {
    const operation = { name, keys };
    this.operations.push(operation);

    return new Promise<Result>((resolve, reject) => {
      const runOperation = (fault?: Fault) => {
        if (this.isKilled) return;
        this.isKilled = fault === 'kill' || fault === 'killAfter';
        try {
          if (fault === 'kill') effects.onKill?.();
          else if (fault === 'reject') effects.onReject?.();
          else if (fault) effects.onRun();
          else return resolve(effects.onRun());
          throw new Error(`Injected fault ${fault} in ${name}`);
        } catch (error) {
          if (!this.isKilled) reject(error);
        }
      };
      if (this.isManual) this.heldOperations.push(runOperation);
      else runOperation(this.chooseFault(operation));
    });
  }
}
