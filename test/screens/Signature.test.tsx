import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildRateCard } from '@/test/builders';
import { buildJobOfVolume } from '@/test/builders/quotes';
import { openQuote } from '@/test/support/openQuote';
import { readHtmlText } from '@/test/support/readHtmlText';
import { pressControl, renderApp } from '@/test/support/renderApp';
import type { JobStatus } from '@/types/job';

async function openSignature(status: JobStatus = 'draft') {
  const job = buildJobOfVolume(20, { status });
  const app = await renderApp({ jobs: [job], rateCards: [buildRateCard()] });
  await openQuote();
  await pressControl('Sign quote');
  return { ...app, readJob: () => app.repository.readJob(job.id) };
}

function drawStroke() {
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 20, y: 100 },
      { state: State.ACTIVE, x: 20, y: 100 },
      { x: 120, y: 60 },
      { state: State.END, x: 120, y: 60 },
    ]),
  );
}

async function drawAndSign() {
  drawStroke();
  await pressControl('Sign');
}

it('names the quote that is signed', async () => {
  await openSignature();

  expect(screen.getByText('I accept Quote 0001 for')).toBeOnTheScreen();
});

it('disables Sign while the pad is empty', async () => {
  await openSignature();

  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
});

it('clears the drawing', async () => {
  await openSignature();
  drawStroke();

  await pressControl('Clear');

  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
});

it('prints the signature and its date on the quote', async () => {
  const app = await openSignature();

  await drawAndSign();
  await pressControl('Not now');

  const html = app.files.getLastRenderedHtml();
  expect(html).toContain('L104.0 4.0');
  expect(readHtmlText(html)).toContain('11 January 2027 Customer signature');
});

it.each([
  ['Mark accepted', 'accepted'],
  ['Not now', 'quoted'],
])('after "%s" the job is %s', async (buttonName, status) => {
  const app = await openSignature();

  await drawAndSign();
  await pressControl(buttonName);

  expect(await app.readJob()).toMatchObject({ value: { status } });
});

it('returns directly to the signed quote for a job that is already accepted', async () => {
  await openSignature('accepted');

  await drawAndSign();

  expect(screen.getByText('Signed 11 Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign quote' })).toBeNull();
});

it('keeps the drawing for a retry when it cannot be stored', async () => {
  const app = await openSignature();
  app.repository.shouldFailWrites = true;
  await drawAndSign();
  app.repository.shouldFailWrites = false;

  await pressControl('Sign');

  expect(screen.getByText('Quote signed')).toBeOnTheScreen();
});

it('signs nothing when it is closed', async () => {
  const app = await openSignature();
  drawStroke();

  await pressControl('Close');

  expect(app.repository.signatures.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Sign quote' })).toBeOnTheScreen();
});
