import { screen } from '@testing-library/react-native';

import { buildJob } from '@/test/builders';
import {
  changeAppState,
  leaveField,
  openJob,
  pressControl,
  renderApp,
  typeText,
} from '@/test/support/renderApp';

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
    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
  });
});

describe('render error', () => {
  it('shows a recovery screen that navigates back to Jobs', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    function BrokenViewer(): never {
      throw new Error('PdfViewer failed to render');
    }
    await renderApp({ jobs: [buildJob()], services: { PdfViewer: BrokenViewer } });
    await openJob();
    await pressControl('Quote');

    await pressControl('Back to jobs');

    expect(screen.getByRole('button', { name: /^Lena Hartmann/ })).toBeOnTheScreen();
  });
});

describe('failed save', () => {
  async function failEdit() {
    const app = await renderApp({ jobs: [buildJob()] });
    await openJob();
    await pressControl('Edit job');
    app.repository.shouldFailWrites = true;
    await typeText('Customer name', 'Lena Okafor');
    await leaveField('Customer name');
    return app;
  }

  it('keeps the value and reports that it is not saved', async () => {
    await failEdit();

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Lena Okafor');
  });

  it.each([
    ['Retry', () => pressControl('Retry')],
    ['backgrounding', () => changeAppState('background')],
  ])('stores the value after %s', async (_trigger, retrySave) => {
    const app = await failEdit();

    app.repository.shouldFailWrites = false;
    await retrySave();
    await app.restartApp();

    expect(screen.getByRole('button', { name: /^Lena Okafor/ })).toBeOnTheScreen();
  });
});
