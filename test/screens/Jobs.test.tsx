import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildJob, buildRateCard, buildRoom } from '@/test/builders';
import { buildIssuedQuote } from '@/test/builders/quotes';
import {
  flushUpdates,
  pressControl,
  pressButtonTwice,
  renderApp,
  typeText,
} from '@/test/support/renderApp';

const ROOMS = [buildRoom({ items: [buildItem({ qty: 20 })] })];

function queryCard(name: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${name}`) });
}

async function pressSwipeAction() {
  fireEvent.press(screen.getByLabelText('Delete Lena Hartmann', { includeHiddenElements: true }));
  await flushUpdates();
}

describe('job card', () => {
  it('shows the customer, move date, status, volume and total', async () => {
    await renderApp({
      jobs: [buildJob({ moveDate: '2027-03-31', rooms: ROOMS })],
      rateCards: [buildRateCard()],
    });

    expect(queryCard('Lena Hartmann, 31 March 2027, Draft, 20.0 m³, €600.00')).toBeOnTheScreen();
  });

  it('keeps the issued total after a rate increase', async () => {
    const { job, snapshot } = buildIssuedQuote(buildJob({ rooms: ROOMS }));

    await renderApp({
      jobs: [job],
      snapshots: [snapshot],
      rateCards: [buildRateCard({ pricePerM3: 50 })],
    });

    expect(screen.getByText('€600.00')).toBeOnTheScreen();
  });

  it('marks a quote whose validity has passed', async () => {
    const { job, snapshot } = buildIssuedQuote(buildJob({ rooms: ROOMS }));
    const app = await renderApp({ jobs: [job], snapshots: [snapshot] });

    app.clock.now = new Date('2027-03-01T10:00');
    await app.restartApp();

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('shows the loading progress', async () => {
    const item = buildItem({ qty: 4 });

    await renderApp({
      jobs: [buildJob({ rooms: [buildRoom({ items: [item] })], ticks: { [item.id]: [[0, 1]] } })],
    });

    expect(screen.getByText('1/4 loaded')).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  const jobs = [
    buildJob({ customerName: 'Tomás Rivera', destAddress: 'Dock Yard', status: 'accepted' }),
    buildJob(),
  ];

  it.each(['tomas', 'DOCK riv'])('finds a job by "%s"', async (query) => {
    await renderApp({ jobs });

    await typeText('Search name, address or quote', query);

    expect(queryCard('Tomás Rivera')).toBeOnTheScreen();
    expect(queryCard('Lena Hartmann')).toBeNull();
  });

  it('filters by status', async () => {
    await renderApp({ jobs });

    await pressControl('Draft', 'radio');

    expect(queryCard('Lena Hartmann')).toBeOnTheScreen();
    expect(queryCard('Tomás Rivera')).toBeNull();
  });

  it('reports when nothing matches', async () => {
    await renderApp({ jobs });

    await typeText('Search name, address or quote', 'zzz');

    expect(screen.getByText('No matching jobs')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('removes the job after confirmation', async () => {
    const app = await renderApp({ jobs: [buildJob()] });

    await pressSwipeAction();
    await pressControl('Delete job');

    expect(await app.repository.listJobIds()).toEqual([]);
  });

  it('keeps the job when the confirmation is cancelled', async () => {
    const app = await renderApp({ jobs: [buildJob()] });

    await pressSwipeAction();
    await pressControl('Cancel');

    expect(await app.repository.listJobIds()).toHaveLength(1);
  });
});

describe('New job', () => {
  it('discards a job that is left with nothing entered', async () => {
    const app = await renderApp();

    await pressControl('New job');
    await pressControl('Back');

    expect(screen.getByText(/No jobs yet/)).toBeOnTheScreen();
    expect(await app.repository.listJobIds()).toEqual([]);
  });

  it('opens one editor on a double tap', async () => {
    await renderApp();

    await pressButtonTwice('New job');
    await pressControl('Back');

    expect(screen.getByText(/No jobs yet/)).toBeOnTheScreen();
  });
});

describe('unreadable data', () => {
  async function launchWithUnreadableJob() {
    const app = await renderApp({ jobs: [buildJob()] });
    app.repository.jobs.set('0-damaged', '{"schemaVersion":1,"da');
    await app.restartApp();
    return app;
  }

  it('lists an unreadable job beside the others', async () => {
    await launchWithUnreadableJob();

    expect(screen.getByText('This job cannot be read')).toBeOnTheScreen();
    expect(queryCard('Lena Hartmann')).toBeOnTheScreen();
  });

  it('exports the stored text of an unreadable job', async () => {
    const { files } = await launchWithUnreadableJob();

    await pressControl('Export for support');

    expect(files.texts.get(files.sharedFiles[0]!.uri)).toContain('{"schemaVersion":1,"da');
  });

  it('replaces unreadable settings only after confirmation', async () => {
    const app = await renderApp();
    app.repository.tables.set('settings', 'damaged');
    await app.restartApp();

    await pressControl('Reset');
    expect(app.repository.tables.get('settings')).toBe('damaged');
    await pressControl('Reset settings');

    expect(await app.repository.readTable('settings')).toMatchObject({ status: 'found' });
  });
});
