import { fireEvent, screen } from '@testing-library/react-native';

import { getBoxRowId } from '@/domain/inventory/checklistRows';
import { resizeTicks } from '@/domain/inventory/ticks';
import { buildItem, buildJob, buildRateCard, buildRoom, TEST_NOW } from '@/test/builders';
import { buildJobOfVolume } from '@/test/builders/quotes';
import { readStoredJob } from '@/test/support/readStoredJobs';
import { readStoredTable } from '@/test/support/readStoredTable';
import {
  openJob,
  pressControl,
  pressButtonTwice,
  renderApp,
  typeText,
} from '@/test/support/renderApp';

describe('a count that is typed digit by digit', () => {
  const item = buildItem({ qty: 30 });
  const room = buildRoom({ items: [item], boxesMedium: 30 });
  const rowTicks = resizeTicks([], 25, new Date(TEST_NOW));
  const ticks = { [item.id]: rowTicks, [getBoxRowId(room.id, 'medium')]: rowTicks };
  const job = buildJob({ rooms: [room], ticks });

  async function openRoom() {
    const app = await renderApp({ jobs: [job] });
    await openJob();
    await pressControl(/^Living room/);
    return async () => (await readStoredJob(app.repository, job.id)).ticks;
  }

  it('keeps the ticks of the boxes', async () => {
    const readTicks = await openRoom();

    await typeText('Medium box', '3');
    await typeText('Medium box', '35');

    expect(await readTicks()).toEqual(ticks);
  });

  it('keeps the ticks of the units that an item still has', async () => {
    const readTicks = await openRoom();
    await pressControl(/^Sofa/);

    await typeText('Quantity', '2');
    await typeText('Quantity', '20');

    expect((await readTicks())[item.id]).toEqual(rowTicks.slice(0, 20));
  });
});

it('does not let Undo restore an emptied job past the free limit', async () => {
  const app = await renderApp({ jobs: [buildJob(), buildJobOfVolume(1, { customerName: '' })] });
  await openJob('Unnamed job');
  fireEvent.press(screen.getByLabelText('Delete Living room', { includeHiddenElements: true }));
  await pressControl('Back');
  await pressControl('New job');
  await typeText('Customer name', 'Okafor');

  await pressControl('Undo');

  expect(await app.repository.listJobIds()).toHaveLength(2);
});

it('issues one quote and opens one preview for a double tap on Quote', async () => {
  const app = await renderApp({ jobs: [buildJobOfVolume(20)] });
  await openJob();

  await pressButtonTwice('Quote');

  expect(app.files.renderRequests).toMatchObject([{ fileName: 'Quote-0001.pdf' }]);
  expect(await readStoredTable(app, 'lastQuoteNumber')).toBe(1);
});

it('opens no preview for a quote whose job cannot be stored', async () => {
  const app = await renderApp({ jobs: [buildJobOfVolume(20)] });
  jest.spyOn(app.repository, 'writeJob').mockRejectedValue(new Error('Storage is full'));
  await openJob();

  await pressControl('Quote');

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  expect(app.files.renderRequests).toEqual([]);
});

it('stores a rate typed as 2,55 as 2.55', async () => {
  const app = await renderApp({ rateCards: [buildRateCard()] });
  await pressControl('Settings');
  await pressControl(/^Rate cards/);
  await pressControl(/^Standard/);

  await typeText('Price per km', '2,55');

  expect(await readStoredTable(app, 'rateCards')).toMatchObject([{ perKm: 2.55 }]);
});
