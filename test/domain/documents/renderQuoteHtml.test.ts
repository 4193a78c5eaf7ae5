import { renderQuoteHtml } from '@/domain/documents/renderQuoteHtml';
import { buildItem, buildJob, buildRateCard, buildRoom, buildSettings } from '@/test/builders';
import { FREE_BRANDING, renderDocuments } from '@/test/builders/documents';
import { buildSignature } from '@/test/builders/quoteDocuments';
import {
  buildIssuedQuote,
  buildJobOfVolume,
  buildNumberedRooms,
  SIGNATURE_DRAWING,
} from '@/test/builders/quotes';
import { readHtmlText } from '@/test/support/readHtmlText';
import type { FloorPlan } from '@/types/floorPlan';
import type { Job } from '@/types/job';
import type { Settings } from '@/types/settings';

function readQuote(job: Partial<Job>, settings: Partial<Settings> = {}, taxPct = 0) {
  const rateCard = buildRateCard({ taxPct });
  const { quote } = renderDocuments(buildJobOfVolume(20, job), buildSettings(settings), rateCard);
  return readHtmlText(quote);
}

it('prints nothing for an empty field', () => {
  expect(readQuote({ customerNotes: ' \n ' })).toBe(
    'Quote 0007 Issued 11 January 2027 Valid until 10 February 2027 ' +
      'Prepared for Lena Hartmann Volume 20.0 m³ Total €600.00 ' +
      'Price Moving 20.0 m³ × €30.00 €600.00 Subtotal €600.00 Total €600.00 ' +
      'Acceptance of Quote 0007 Customer signature Date Company signature Date ' +
      'Volumes are estimates, not certified measurements. Made with Roomtally ' +
      'Inventory Quote 0007 Living room 20.00 m³ Item Size Qty Volume ' +
      'Sofa 200 × 100 × 50 cm 20 20.00 m³ Total volume 20.0 m³',
  );
});

it.each<[Partial<Job>, string]>([
  [{ phone: '07700 900123', email: 'lena@example.com' }, '07700 900123 lena@example.com'],
  [{ originAddress: 'Quay Road', originFloor: 2 }, 'Moving from Quay Road Floor 2, no lift'],
  [{ destAddress: 'Orchard Way' }, 'Moving to Orchard Way Ground floor'],
  [{ destFloor: -1, destLift: true }, 'Moving to Basement 1, lift'],
  [{ moveDate: '2027-03-31' }, 'Move date Wed 31 March 2027'],
  [{ distanceKm: 12.5 }, 'Distance 12.5 km'],
  [{ customerNotes: 'We arrive at 8.' }, 'Notes We arrive at 8.'],
])('prints the job fields %j', (job, expected) => {
  expect(readQuote(job)).toContain(expected);
});

it.each<[Partial<Settings>, string]>([
  [{ companyName: 'Harbour' }, 'For Harbour Date'],
  [{ companyPhone: '01632', companyEmail: 'a@example.com' }, '01632 · a@example.com'],
  [{ companyTaxNumber: 'GB 123' }, 'Tax or registration no. GB 123'],
  [{ taxName: '' }, 'Tax 20% €120.00'],
  [{ taxName: 'VAT' }, 'VAT 20% €120.00'],
  [{ depositPct: 30 }, 'Deposit 30% of the total €216.00'],
  [{ priceBasis: 'fixed' }, 'Terms This is a fixed price'],
  [{ priceBasis: 'estimate', terms: 'Cash.' }, 'Terms This price is an estimate. Cash.'],
  [{ footerNote: 'Thank you.' }, 'Thank you. Volumes are estimates'],
  [{ unitSystem: 'imperial' }, 'Sofa 78.7 × 39.4 × 19.7 in 20 706.3 cu ft Total volume 706 cu ft'],
])('prints the settings %j', (settings, expected) => {
  expect(readQuote({}, settings, 20)).toContain(expected);
});

it('never prints the crew notes', () => {
  expect(readQuote({ crewNotes: 'Difficult dog' })).not.toContain('Difficult dog');
});

it('prints the handling flags and note of an item', () => {
  const items = [buildItem({ handling: ['heavy', 'fragile'], note: 'Glass top' })];

  expect(readQuote({ rooms: [buildRoom({ items })] })).toContain('Sofa Fragile · Heavy Glass top');
});

it('lists switched-off items by name under Not moving', () => {
  const items = ['Sink', 'Toilet', 'Sink'].map((name) => buildItem({ name, included: false }));

  expect(readQuote({ rooms: [buildRoom({ items })] })).toContain(
    'No items Not moving: Sink × 2, Toilet',
  );
});

it('continues a long room in a new table with its own header', () => {
  expect(readQuote({ rooms: buildNumberedRooms(1, 40) })).toContain(
    'Room 1 continued Item Size Qty Volume Item 29 ',
  );
});

it('draws included and switched-off pieces on the plan, and no deleted ones', () => {
  const items = [buildItem({ id: 'on' }), buildItem({ id: 'off', included: false })];
  const corners: FloorPlan['outline'] = [
    [0, 0],
    [100, 0],
    [100, 100],
  ];
  const pieces = ['on', 'off', 'deleted'].map((itemId) => ({ itemId, corners }));
  const segments = { walls: [], doors: [], windows: [] };
  const floorPlan = { widthCm: 100, depthCm: 100, outline: corners, pieces, ...segments };

  const { quote } = renderDocuments(buildJob({ rooms: [buildRoom({ items, floorPlan })] }));

  expect(quote.match(/class="piece[^"]*"/g)).toEqual(['class="piece"', 'class="piece-off"']);
});

it('prints the drawn signature with its date', () => {
  const { job, snapshot } = buildIssuedQuote(buildJob());
  const signature = { ...buildSignature(job, snapshot.id), signedOn: '2027-01-12' };

  const html = renderQuoteHtml(snapshot, signature, FREE_BRANDING);

  expect(html).toContain(SIGNATURE_DRAWING.path);
  expect(readHtmlText(html)).toContain('12 January 2027 Customer signature');
});
