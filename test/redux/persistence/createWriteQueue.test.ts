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
    enqueue: (key: string, value: string) => queue.enqueue(key, () => storage.setItem(key, value)),
    async completeOldest(fault?: 'reject') {
      storage.completeOperation(0, fault);
      await flushPromises();
    },
  };
}

it('runs one write at a time per key, and different keys together', () => {
  const { storage, enqueue } = createSubject();

  enqueue('a', '1');
  enqueue('a', '2');
  enqueue('b', '1');

  expect(storage.operations.flatMap(({ keys }) => keys)).toEqual(['a', 'b']);
});

it('writes only the newest of the values that wait', async () => {
  const { storage, enqueue, completeOldest } = createSubject();
  for (const value of ['1', '2', '3']) enqueue('a', value);

  await completeOldest();
  await completeOldest();

  expect(storage.disk.get('a')).toBe('3');
  expect(storage.operations).toHaveLength(2);
});

it('reports no failure of a write that a newer one replaces', async () => {
  const { statuses, enqueue, completeOldest } = createSubject();
  enqueue('a', '1');
  enqueue('a', '2');

  await completeOldest('reject');
  await completeOldest();

  expect(statuses).toEqual(['saving', 'saved']);
});

it('retries a failed write with the next change of any key', async () => {
  const { storage, statuses, enqueue, completeOldest } = createSubject();
  enqueue('a', '1');
  await completeOldest('reject');

  enqueue('b', '1');
  await completeOldest();
  await completeOldest();

  expect(storage.disk.get('a')).toBe('1');
  expect(statuses).toEqual(['saving', 'failed', 'saving', 'saved']);
});

it('stays failed while another key is stored', async () => {
  const { statuses, enqueue, completeOldest } = createSubject();
  enqueue('a', '1');
  enqueue('b', '1');

  await completeOldest('reject');
  await completeOldest();

  expect(statuses).toEqual(['saving', 'failed']);
});

it('resolves a flush to false when a write fails', async () => {
  const { queue, enqueue, completeOldest } = createSubject();
  enqueue('a', '1');
  const isStored = queue.flush();

  await completeOldest('reject');

  expect(await isStored).toBe(false);
});

it('resolves a flush only after the waiting value is stored', async () => {
  const { storage, queue, enqueue, completeOldest } = createSubject();
  enqueue('a', '1');
  enqueue('a', '2');
  const valueAtFlush = queue.flush().then(() => storage.disk.get('a'));

  await completeOldest();
  await completeOldest();

  expect(await valueAtFlush).toBe('2');
});
