import { screen } from '@testing-library/react-native';

import { buildJob } from '@/test/builders';
import { buildBilling } from '@/test/builders/entitlements';
import { pressControl, renderApp } from '@/test/support/renderApp';

async function openUpgrade() {
  await pressControl('Settings');
  await pressControl(/^Free plan/);
}

it('check 2: a free user with 2 jobs gets the Upgrade prompt, and no job is created', async () => {
  const app = await renderApp({
    jobs: [buildJob(), buildJob()],
    services: { billing: buildBilling() },
  });

  await pressControl('New job');

  expect(screen.getByRole('heading', { name: 'Roomtally Pro' })).toBeOnTheScreen();
  expect(screen.getByText('You are on Free · 2 of 2 jobs used')).toBeOnTheScreen();
  expect(await app.repository.listJobIds()).toHaveLength(2);
});

it('check 12: Restore activates a lifetime purchase after a reinstall', async () => {
  const billing = buildBilling();
  await renderApp({ services: { billing } });
  await openUpgrade();
  await pressControl(/^Lifetime/, 'radio');
  await pressControl('Continue');
  screen.unmount();

  // The new app has an empty repository, and its refresh at launch fails.
  billing.state.outcome = 'fail';
  await renderApp({ services: { billing } });
  await openUpgrade();
  expect(screen.getByText(/^You are on Free/)).toBeOnTheScreen();

  billing.state.outcome = 'succeed';
  await pressControl('Restore');

  expect(screen.getByText('Pro is active · Lifetime')).toBeOnTheScreen();
});
