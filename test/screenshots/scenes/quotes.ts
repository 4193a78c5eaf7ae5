import { buildSettings } from '../../builders';
import { buildIssuedQuote, buildMeasuredHouse } from '../../builders/quotes';
import { drawSignature } from '../../e2e/support/drawSignature';
import { openApp, tap } from '../../e2e/support/preview';
import { buildScenario } from '../../e2e/support/scenario';
import type { Scene } from '../scene';

const { job, rateCard } = buildMeasuredHouse();

const settings = buildSettings({
  companyName: 'Harbour Removals',
  companyAddress: '8 Dock Yard, Falmouth',
  companyPhone: '01632 960123',
  taxName: 'VAT',
  priceBasis: 'fixed',
  depositPct: 30,
});

const issuedQuote = buildIssuedQuote(job, settings, rateCard);

const SCENARIOS = {
  loading: buildScenario({ pdfOutcome: 'slow' }),
  failed: buildScenario({ pdfOutcome: 'fail' }),
  'save-only': buildScenario({ isSharingAvailable: false }),
};

export const QUOTE_SCENES: Scene[] = [
  {
    name: 'quote',
    isMain: true,
    async run(page, capture) {
      await openApp(page, { jobs: [job], rateCards: [rateCard], settings });
      await tap(page, /^Zoë/);
      await tap(page, 'Quote');
      await capture('preview');
      await tap(page, 'Sign quote');
      await capture('signature-empty');
      await drawSignature(page);
      await capture('signature-drawn');
      await tap(page, 'Sign');
      await capture('accept-dialog');
      await tap(page, 'Mark accepted');
      await capture('signed');
    },
  },
  {
    name: 'quote-revision',
    async run(page, capture) {
      await openApp(page, {
        jobs: [issuedQuote.job],
        snapshots: [issuedQuote.snapshot],
        rateCards: [{ ...rateCard, pricePerM3: 45 }],
        settings,
      });
      await tap(page, /^Zoë/);
      await tap(page, 'Quote');
      await capture('latest');
      await tap(page, 'Back');
      await tap(page, /^Quote 0007(?!-)/);
      await capture('earlier');
    },
  },
  {
    name: 'quote-state',
    async run(page, capture) {
      for (const [stateName, scenario] of Object.entries(SCENARIOS)) {
        await openApp(page, { jobs: [job], settings }, scenario);
        await tap(page, /^Zoë/);
        await tap(page, 'Quote');
        await capture(stateName);
      }
      await openApp(page, { jobs: [issuedQuote.job] });
      await tap(page, /^Zoë/);
      await tap(page, 'View quote');
      await capture('unreadable');
    },
  },
  {
    name: 'document',
    async run(page, capture) {
      await openApp(page, { jobs: [job], settings });
      await tap(page, /^Zoë/);
      await tap(page, /^Storage unit/);
      await capture('storage-inventory');
      await tap(page, 'Back');
      await tap(page, 'Checklist');
      await tap(page, 'More');
      await tap(page, /crew sheet/i);
      await capture('crew-sheet');
    },
  },
];
