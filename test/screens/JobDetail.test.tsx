import { screen } from '@testing-library/react-native';

import {
  buildItem,
  buildJob,
  buildRateCard,
  buildRoom,
  buildSettings,
  TEST_NOW,
} from '@/test/builders';
import { buildIssuedQuote } from '@/test/builders/quotes';
import { readStoredJobs } from '@/test/support/readStoredJobs';
import { openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';
import type { Job } from '@/types/job';

const ROOMS = [buildRoom({ items: [buildItem({ qty: 20 })] })];

async function openJobDetail(overrides: Partial<Job> = {}) {
  const app = await renderApp({
    jobs: [buildJob({ rooms: ROOMS, ...overrides })],
    rateCards: [buildRateCard()],
  });
  await openJob(overrides.customerName === '' ? 'Unnamed job' : undefined);
  return app;
}

describe('Job Detail', () => {
  it('lists each room with its volume', async () => {
    await openJobDetail();

    expect(screen.getByRole('button', { name: /^Living room/ })).toHaveTextContent(/20\.00 m³/);
  });

  it('names the smallest vehicle with its fill level and the weight', async () => {
    await openJobDetail();

    expect(screen.getByRole('button', { name: /^7.5 t truck/ })).toHaveTextContent(
      /69% full · about 2,240 kg/,
    );
  });

  it('navigates to the name field, and issues nothing, when the customer name is empty', async () => {
    const app = await openJobDetail({ customerName: '' });

    await pressControl('Quote');

    expect(screen.getByText('Enter the customer’s name to make a quote')).toBeOnTheScreen();
    expect(app.repository.snapshots.size).toBe(0);
  });

  it('sets the status manually', async () => {
    const app = await openJobDetail();

    await pressControl(/^Status/);
    await pressControl(/^Accepted/, 'radio');

    expect(await readStoredJobs(app.repository)).toMatchObject([{ status: 'accepted' }]);
  });

  it('duplicates a room', async () => {
    await openJobDetail();

    await pressControl('More');
    await pressControl('Duplicate a room');
    await pressControl(/^Living room/);

    expect(screen.getByLabelText('Volume 40.0 m³')).toBeOnTheScreen();
  });

  it('duplicates a job as a draft', async () => {
    const app = await openJobDetail({ status: 'done' });

    await pressControl('More');
    await pressControl('Duplicate job');

    expect(await readStoredJobs(app.repository)).toMatchObject([
      { status: 'draft' },
      { status: 'done' },
    ]);
  });

  it('counts a duplicate against the free limit', async () => {
    const app = await renderApp({ jobs: [buildJob(), buildJob({ customerName: 'Okafor' })] });
    await openJob();

    await pressControl('More');
    await pressControl('Duplicate job');

    expect(screen.getByText('Roomtally Pro')).toBeOnTheScreen();
    expect(await app.repository.listJobIds()).toHaveLength(2);
  });

  it.each([
    ['Call', 'tel:07700900123'],
    ['Text', 'sms:07700900123'],
    ['Send e-mail', 'mailto:lena@example.com'],
  ])('opens the phone’s own app for %s', async (name, expectedUrl) => {
    const app = await openJobDetail({ phone: '07700 900123', email: 'lena@example.com' });

    await pressControl(name);

    expect(app.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('reports when no app can make a call', async () => {
    const app = await openJobDetail({ phone: '07700 900123' });
    app.links.openUrl.mockRejectedValue(new Error('No handler'));

    await pressControl('Call');

    expect(screen.getByText('No app on this device can make a call')).toBeOnTheScreen();
  });
});

describe('review card', () => {
  it('adds the box estimate in one tap', async () => {
    await openJobDetail();

    await pressControl('Add 12 boxes');

    expect(screen.getByLabelText('Pieces 32')).toBeOnTheScreen();
  });

  it('adds the saved charge for a weekend move in one tap', async () => {
    await openJobDetail({ moveDate: '2027-02-06' });

    await pressControl('Add charge');

    expect(screen.getByLabelText('Weekend, 1 × €150.00, €150.00')).toBeOnTheScreen();
  });

  it('shows the next finding after a dismissal', async () => {
    await openJobDetail();
    expect(screen.getByText('Living room has no boxes')).toBeOnTheScreen();

    await pressControl('Dismiss');

    expect(screen.queryByText('Living room has no boxes')).toBeNull();
    expect(screen.getByText('No loft, garage or garden')).toBeOnTheScreen();
  });
});

describe('charges and discount', () => {
  it('prices a saved charge and a discount', async () => {
    await openJobDetail();

    await pressControl(/^Charges and discount/);
    await pressControl('Piano');
    await typeText('Discount', '10');
    await pressControl(/^Done/);

    expect(screen.getByLabelText('Total €855.00')).toBeOnTheScreen();
  });

  it('raises the quantity when a saved charge is added again', async () => {
    await openJobDetail();

    await pressControl(/^Charges and discount/);
    await pressControl('Piano');
    await pressControl('Piano');

    expect(screen.getByLabelText('Quantity of Piano')).toHaveDisplayValue('2');
  });

  it('removes a charge', async () => {
    await openJobDetail({
      extraCharges: [{ id: 'piano', label: 'Piano', qty: 1, unitPrice: 350 }],
    });

    await pressControl(/^Charges and discount/);
    await pressControl('Remove Piano');

    expect(screen.getByRole('button', { name: 'Done · €600.00' })).toBeOnTheScreen();
  });
});

describe('outdated quote', () => {
  async function openJobAfterRateIncrease(status: Job['status'], signedAt: string | null = null) {
    const { job, snapshot } = buildIssuedQuote(buildJob({ rooms: ROOMS }));
    const app = await renderApp({
      jobs: [{ ...job, status, quotes: job.quotes.map((quote) => ({ ...quote, signedAt })) }],
      snapshots: [snapshot],
      settings: buildSettings({ nextQuoteNumber: snapshot.number + 1 }),
      rateCards: [buildRateCard({ pricePerM3: 50 })],
    });
    await openJob();
    return app;
  }

  it('shows both totals', async () => {
    await openJobAfterRateIncrease('quoted');

    expect(screen.getByText('Quoted €600.00 · now €1,000.00')).toBeOnTheScreen();
  });

  it('needs a confirmation before it updates an accepted job', async () => {
    const app = await openJobAfterRateIncrease('accepted');

    await pressControl('Update quote');

    expect(screen.getByText('Update the quote?')).toBeOnTheScreen();
    expect(app.repository.snapshots.size).toBe(1);
  });

  it('needs a confirmation before it updates a signed quote that was not marked accepted', async () => {
    await openJobAfterRateIncrease('quoted', TEST_NOW);

    await pressControl('Quote');

    expect(screen.getByText(/^The customer has signed this quote/)).toBeOnTheScreen();
  });

  it('adds a revision and leaves an accepted status unchanged', async () => {
    const app = await openJobAfterRateIncrease('accepted');

    await pressControl('Update quote');
    await pressControl('Update quote');

    expect(await readStoredJobs(app.repository)).toMatchObject([
      { status: 'accepted', quotes: [{ total: 600 }, { total: 1000, revision: 2 }] },
    ]);
  });
});
