import { screen } from '@testing-library/react-native';

import type { FakeBillingState } from '@/dev/FakeBilling';
import { buildJob, LIFETIME_ENTITLEMENT, toTimestamp } from '@/test/builders';
import { buildBilling, buildSubscription } from '@/test/builders/entitlements';
import { readStoredJobs } from '@/test/support/readStoredJobs';
import {
  advanceTime,
  changeAppState,
  openJob,
  pressControl,
  pressButtonTwice,
  renderApp,
  typeText,
} from '@/test/support/renderApp';
import type { Entitlement } from '@/types/billing';

const LAPSED_SUBSCRIPTION = buildSubscription({ expiresAt: toTimestamp('2027-01-01T10:00') });

function renderAtJobLimit(storeState: Partial<FakeBillingState> = {}, entitlement?: Entitlement) {
  const jobs = [buildJob(), buildJob({ customerName: 'Tom Reilly' })];
  return renderApp({ jobs, entitlement, services: { billing: buildBilling(storeState) } });
}

async function openUpgrade(storeState?: Partial<FakeBillingState>, entitlement?: Entitlement) {
  const app = await renderAtJobLimit(storeState, entitlement);
  await pressControl('New job');
  return app;
}

async function openUpgradeAsPro(entitlement: Entitlement) {
  await renderAtJobLimit({ entitlement }, entitlement);
  await pressControl('Settings');
  await pressControl(/Roomtally Pro/);
}

describe('offers', () => {
  it('names the limit that opened it', async () => {
    await openUpgrade();

    expect(screen.getByText('Free keeps 2 jobs')).toBeOnTheScreen();
  });

  it('shows each plan with the price of the store', async () => {
    await openUpgrade();

    expect(screen.getAllByRole('radio').map((plan) => plan.props.accessibilityLabel)).toEqual([
      'Yearly, €79.99, Billed once a year',
      'Monthly, €9.99, Billed every month',
      'Lifetime, €199.00, Pay once',
    ]);
  });

  it('loads the offers on retry after a timeout', async () => {
    const { billing } = await openUpgrade({ outcome: 'hang' });
    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

    billing.state.outcome = 'succeed';
    await pressControl('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('reports that purchases are unavailable in a build without a store', async () => {
    await openUpgrade({ outcome: 'unavailable' });

    expect(screen.getByText('Purchases are not available in this build')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it.each([
    ['Terms', 'Cancelling and refunds'],
    ['Privacy', 'Nothing is collected'],
  ])('opens the %s page', async (linkName, expectedHeading) => {
    await openUpgrade();

    await pressControl(linkName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('allows a third job after a purchase', async () => {
    await openUpgrade();

    await pressControl('Continue');
    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
    await pressControl('Done');
    await pressControl('New job');

    expect(screen.getByLabelText('Customer name')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The store declined'],
  ] as const)('stays on Free after %s', async (outcome, expectedMessage) => {
    await openUpgrade({ outcome });

    await pressControl('Continue');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(/^You are on Free/)).toBeOnTheScreen();
  });

  it('does not report success for a refused renewal of a lapsed plan', async () => {
    await openUpgrade({ outcome: 'fail' }, LAPSED_SUBSCRIPTION);

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Continue');

    expect(screen.getByText('The store declined')).toBeOnTheScreen();
  });

  it('replaces the timeout message when the purchase succeeds later', async () => {
    await openUpgrade({ outcome: 'timeOut' });
    await pressControl('Continue');
    await advanceTime(10_000);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Needs a connection')).toBeNull();
  });

  it('sends one purchase for a double tap', async () => {
    const { billing } = await openUpgrade({ outcome: 'timeOut' });
    const purchase = jest.spyOn(billing, 'purchase');

    await pressButtonTwice('Continue');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('reports that there is nothing to restore', async () => {
    await openUpgrade();

    await pressControl('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('current plan', () => {
  it('shows the renewal date and only the other plans to a subscriber', async () => {
    await openUpgradeAsPro(buildSubscription());

    expect(screen.getByText('Paid until 11 February 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Monthly/ })).toBeNull();
  });

  it('shows the end of the grace period', async () => {
    await openUpgradeAsPro(buildSubscription({ expiresAt: toTimestamp('2027-01-10T10:00') }));

    expect(screen.getByText('Go online by 13 January 2027 to keep Pro.')).toBeOnTheScreen();
  });

  it('offers no plan to a lifetime owner', async () => {
    await openUpgradeAsPro(LIFETIME_ENTITLEMENT);

    expect(screen.getByText('Yours for life')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('refresh and lapse', () => {
  it('applies the entitlement of the store at launch', async () => {
    await renderAtJobLimit({ entitlement: LIFETIME_ENTITLEMENT });

    await pressControl('New job');

    expect(screen.getByLabelText('Customer name')).toBeOnTheScreen();
  });

  it('applies the entitlement of the store on return to the foreground', async () => {
    const { billing } = await openUpgrade();
    billing.state.entitlement = LIFETIME_ENTITLEMENT;

    await changeAppState('active');

    expect(screen.getByText('Pro is active · Lifetime')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-14T10:00:00.000', 'New job'],
    ['2027-02-14T10:00:00.001', 'Roomtally Pro'],
  ])('offline at %s, New job opens "%s"', async (now, expectedHeading) => {
    const { clock } = await renderAtJobLimit({ outcome: 'offline' }, buildSubscription());
    clock.now = new Date(now);

    await pressControl('New job');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('explains a lapse', async () => {
    await openUpgrade({ outcome: 'offline' }, LAPSED_SUBSCRIPTION);

    expect(screen.getByText('Your Pro plan has ended')).toBeOnTheScreen();
  });

  it('keeps existing jobs editable after a lapse', async () => {
    const app = await renderAtJobLimit({ outcome: 'offline' }, LAPSED_SUBSCRIPTION);

    await openJob();
    await pressControl('Edit job');
    await typeText('Customer name', 'Lena Okafor');

    expect(await readStoredJobs(app.repository)).toMatchObject([
      {},
      { customerName: 'Lena Okafor' },
    ]);
  });
});
