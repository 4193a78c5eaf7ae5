import { createWriteQueue, type SaveStatus } from '@/redux/persistence/createWriteQueue';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { flushPromises } from '@/test/support/launchStore';

function createSubject() {
  const storage = new FakeStorage();
  storage.isManual = true;
  const statuses: SaveStatus[] = [];
  const queue = createWriteQueue((status) => statuses.push(status));

  return {
    storage,
    statuses,
    queue,
    enqueueWrite: (key: string, value: string) =>
      queue.enqueue(key, () => storage.setItem(key, value)),
    async completeOldestWrite(fault?: 'reject') {
      storage.completeOperation(0, fault);
      await flushPromises();
    },
  };
}

it('runs one write at a time per key, and different keys together', () => {
  const { storage, enqueueWrite } = createSubject();

  enqueueWrite('a', '1');
  enqueueWrite('a', '2');
  enqueueWrite('b', '1');

  expect(storage.operations.flatMap(({ keys }) => keys)).toEqual(['a', 'b']);
});

it('writes only the newest of the pending values', async () => {
  const { storage, enqueueWrite, completeOldestWrite } = createSubject();
  for (const value of ['1', '2', '3']) enqueueWrite('a', value);

  await completeOldestWrite();
  await completeOldestWrite();

  expect(storage.disk.get('a')).toBe('3');
  expect(storage.operations).toHaveLength(2);
});

it('reports no failure of a write that a newer one replaces', async () => {
  const { statuses, enqueueWrite, completeOldestWrite } = createSubject();
  enqueueWrite('a', '1');
  enqueueWrite('a', '2');

  await completeOldestWrite('reject');
  await completeOldestWrite();

  expect(statuses).toEqual(['saving', 'saved']);
});

it('retries a failed write with the next change of any key', async () => {
  const { storage, statuses, enqueueWrite, completeOldestWrite } = createSubject();
  enqueueWrite('a', '1');
  await completeOldestWrite('reject');

  enqueueWrite('b', '1');
  await completeOldestWrite();
  await completeOldestWrite();

  expect(storage.disk.get('a')).toBe('1');
  expect(statuses).toEqual(['saving', 'failed', 'saving', 'saved']);
});

it('stays failed while another key is stored', async () => {
  const { statuses, enqueueWrite, completeOldestWrite } = createSubject();
  enqueueWrite('a', '1');
  enqueueWrite('b', '1');

  await completeOldestWrite('reject');
  await completeOldestWrite();

  expect(statuses).toEqual(['saving', 'failed']);
});

it('resolves a flush to false when a write fails', async () => {
  const { queue, enqueueWrite, completeOldestWrite } = createSubject();
  enqueueWrite('a', '1');
  const isStored = queue.flush();

  await completeOldestWrite('reject');

  expect(await isStored).toBe(false);
});

it('resolves a flush only after the pending value is stored', async () => {
  const { storage, queue, enqueueWrite, completeOldestWrite } = createSubject();
  enqueueWrite('a', '1');
  enqueueWrite('a', '2');
  const valueAtFlush = queue.flush().then(() => storage.disk.get('a'));

  await completeOldestWrite();
  await completeOldestWrite();

  expect(await valueAtFlush).toBe('2');
});
