import { screen } from '@testing-library/react-native';

import { buildJob } from '../builders';
import { press, renderApp } from '../support/renderApp';

describe('start-up', () => {
  it('shows Retry, not the empty state, when the load fails', async () => {
    const app = await renderApp({ jobs: [buildJob()] });

    app.repository.shouldFailReads = true;
    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(/No jobs yet/)).toBeNull();
  });

  it('shows Jobs after a successful Retry', async () => {
    const app = await renderApp({ jobs: [buildJob()] });
    app.repository.shouldFailReads = true;
    await app.restartApp();

    app.repository.shouldFailReads = false;
    await press('Retry');

    expect(screen.getByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
  });
});
