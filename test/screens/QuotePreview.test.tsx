import { screen } from '@testing-library/react-native';

import { buildRateCard, buildSettings, LIFETIME_ENTITLEMENT, TEST_NOW } from '@/test/builders';
import { buildIssuedQuote, buildJobOfVolume, LOGO_BASE64 } from '@/test/builders/quotes';
import { openQuote } from '@/test/support/openQuote';
import { readHtmlText } from '@/test/support/readHtmlText';
import { openJob, pressControl, pressButtonTwice, renderApp } from '@/test/support/renderApp';
import type { StoredData } from '@/test/support/seedRepository';

const { job: QUOTED_JOB, snapshot: SNAPSHOT } = buildIssuedQuote(buildJobOfVolume(20));

function renderDraftJob(data: StoredData = {}) {
  return renderApp({ jobs: [buildJobOfVolume(20)], rateCards: [buildRateCard()], ...data });
}

function renderQuotedJob(data: StoredData = {}) {
  return renderDraftJob({ jobs: [QUOTED_JOB], snapshots: [SNAPSHOT], ...data });
}

describe('Quote Preview', () => {
  it('shows the number and validity of the quote', async () => {
    await renderDraftJob();

    await openQuote();

    expect(screen.getByRole('heading', { name: 'Quote 0001' })).toBeOnTheScreen();
    expect(screen.getByText('Valid until 10 Feb 2027')).toBeOnTheScreen();
  });

  it('shares the PDF once for a double tap', async () => {
    const app = await renderDraftJob();
    await openQuote();

    await pressButtonTwice('Share');

    expect(app.files.sharedFiles).toMatchObject([{ name: 'Quote-0001.pdf', kind: 'pdf' }]);
  });

  it('offers only Save when sharing is unavailable', async () => {
    const app = await renderDraftJob();
    app.files.isSharingAvailable = false;
    await openQuote();

    await pressControl('Save');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    expect(screen.getByText('Saved Quote-0001.pdf')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const app = await renderDraftJob();
    jest.spyOn(app.files, 'saveFile').mockRejectedValue(new Error('Directory is read-only'));
    await openQuote();

    await pressControl('Save');

    expect(screen.getByText('Could not save the file, try again')).toBeOnTheScreen();
  });

  it('disables its actions until the PDF exists', async () => {
    const app = await renderDraftJob();
    jest.spyOn(app.files, 'renderPdf').mockReturnValue(new Promise(() => {}));
    await openJob();

    await pressControl('Quote');

    for (const name of ['Save', 'Share', 'Sign quote']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  it('retries a failed render with the same number', async () => {
    const app = await renderDraftJob();
    jest.spyOn(app.files, 'renderPdf').mockRejectedValueOnce(new Error('Render timed out'));
    await openJob();
    await pressControl('Quote');

    await pressControl('Retry');

    expect(screen.getByLabelText('PDF pages')).toBeOnTheScreen();
    expect(app.files.renderRequests).toMatchObject([{ fileName: 'Quote-0001.pdf' }]);
  });

  it('renders the same document for an unchanged job on a later day', async () => {
    const app = await renderDraftJob();
    await openQuote();
    app.clock.now = new Date('2027-01-20T10:00');
    await app.restartApp();

    await openQuote();

    const [firstRequest] = app.files.renderRequests;
    expect(app.files.renderRequests).toEqual([firstRequest, firstRequest]);
  });

  it('prints an issued quote with its own currency, units and paper size', async () => {
    const app = await renderQuotedJob({
      settings: buildSettings({ currency: 'USD', unitSystem: 'imperial', paperSize: 'letter' }),
    });
    await openJob();

    await pressControl('View quote');

    expect(app.files.renderRequests).toMatchObject([{ paperSize: 'a4' }]);
    expect(readHtmlText(app.files.getLastRenderedHtml())).toContain('20.0 m³ Total €600.00');
  });

  it('omits the logo once Pro has lapsed', async () => {
    const app = await renderQuotedJob({
      settings: buildSettings({ logoFileName: 'logo.png' }),
      entitlement: { ...LIFETIME_ENTITLEMENT, expiresAt: '2027-01-01T00:00:00.000Z' },
    });
    app.files.logos.set('logo.png', LOGO_BASE64);

    await openQuote();

    expect(app.files.getLastRenderedHtml()).not.toContain('<img');
  });

  it('reports when the quote has expired', async () => {
    const app = await renderQuotedJob();
    app.clock.now = new Date('2027-03-01T10:00');
    await openJob();

    await pressControl('View quote');

    expect(screen.getByText('Expired 10 Feb 2027')).toBeOnTheScreen();
  });

  it('shows an error for an unreadable snapshot', async () => {
    await renderQuotedJob({ snapshots: [] });
    await openJob();

    await pressControl('View quote');

    expect(screen.getByText(/^This quote could not be read/)).toBeOnTheScreen();
  });

  it('reports when a signature is unreadable', async () => {
    const quotes = QUOTED_JOB.quotes.map((quote) => ({ ...quote, signedAt: TEST_NOW }));
    await renderQuotedJob({ jobs: [{ ...QUOTED_JOB, quotes }] });

    await openQuote();

    expect(screen.getByText(/signature could not be read/)).toBeOnTheScreen();
  });
});

describe('an earlier revision', () => {
  async function openFirstOfTwoRevisions() {
    const app = await renderQuotedJob({ rateCards: [buildRateCard({ pricePerM3: 50 })] });
    await openJob();
    await pressControl('Update quote');
    await pressControl('Back');
    await pressControl(/^Quote 0007(?!-)/);
    return app;
  }

  it('keeps its total after a rate increase', async () => {
    const app = await openFirstOfTwoRevisions();

    expect(readHtmlText(app.files.getLastRenderedHtml())).toContain('Total €600.00');
  });

  it('is marked as earlier and cannot be signed', async () => {
    await openFirstOfTwoRevisions();

    expect(screen.getByText('Revision 1 of 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign quote' })).toBeNull();
  });

  it('navigates to the latest revision', async () => {
    const app = await openFirstOfTwoRevisions();

    await pressControl('View latest');
    await pressControl('Share');

    expect(app.files.sharedFiles).toMatchObject([{ name: 'Quote-0007-r2.pdf' }]);
  });
});

describe('Document Preview', () => {
  it('shares the storage inventory without issuing a quote', async () => {
    const app = await renderDraftJob();
    await openJob();

    await pressControl(/^Storage unit/);
    await pressControl('Share');

    expect(app.files.sharedFiles).toMatchObject([{ name: 'Storage-inventory-2027-01-11.pdf' }]);
    expect(app.repository.snapshots.size).toBe(0);
  });

  it('names the crew sheet by the move date', async () => {
    const app = await renderDraftJob({ jobs: [buildJobOfVolume(2, { moveDate: '2027-03-31' })] });
    await openJob();
    await pressControl('Checklist');
    await pressControl('More');

    await pressControl(/crew sheet/i);
    await pressControl('Share');

    expect(app.files.sharedFiles).toMatchObject([{ name: 'Crew-sheet-2027-03-31.pdf' }]);
  });
});
