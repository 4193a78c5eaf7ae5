import { buildSettings } from '@/test/builders';
import { buildIssuedQuote, buildMeasuredHouse } from '@/test/builders/quotes';
import { drawSignature } from '@/test/e2e/support/drawSignature';
import { openApp, tapControl } from '@/test/e2e/support/preview';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';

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
      await tapControl(page, /^Zoë/);
      await tapControl(page, 'Quote');
      await capture('preview');
      await tapControl(page, 'Sign quote');
      await capture('signature-empty');
      await drawSignature(page);
      await capture('signature-drawn');
      await tapControl(page, 'Sign');
      await capture('accept-dialog');
      await tapControl(page, 'Mark accepted');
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
      await tapControl(page, /^Zoë/);
      await tapControl(page, 'Quote');
      await capture('latest');
      await tapControl(page, 'Back');
      await tapControl(page, /^Quote 0007(?!-)/);
      await capture('earlier');
    },
  },
  {
    name: 'quote-state',
    async run(page, capture) {
      for (const [stateName, scenario] of Object.entries(SCENARIOS)) {
        await openApp(page, { jobs: [job], settings }, scenario);
        await tapControl(page, /^Zoë/);
        await tapControl(page, 'Quote');
        await capture(stateName);
      }
      await openApp(page, { jobs: [issuedQuote.job] });
      await tapControl(page, /^Zoë/);
      await tapControl(page, 'View quote');
      await capture('unreadable');
    },
  },
  {
    name: 'document',
    async run(page, capture) {
      await openApp(page, { jobs: [job], settings });
      await tapControl(page, /^Zoë/);
      await tapControl(page, /^Storage unit/);
      await capture('storage-inventory');
      await tapControl(page, 'Back');
      await tapControl(page, 'Checklist');
      await tapControl(page, 'More');
      await tapControl(page, /crew sheet/i);
      await capture('crew-sheet');
    },
  },
];
