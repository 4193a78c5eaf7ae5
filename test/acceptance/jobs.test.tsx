import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';

it('check 1: a fresh install shows the empty state and has no job', async () => {
  const app = await renderApp();

  expect(screen.getByText('No jobs yet – create your first quote')).toBeOnTheScreen();
  expect(await app.repository.listJobIds()).toEqual([]);
});
