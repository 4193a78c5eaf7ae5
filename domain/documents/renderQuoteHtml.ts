import { calculatePercentage } from '@/domain/pricing/calculatePrice';
import { describePriceLine } from '@/domain/pricing/describePriceLine';
import { getTaxLabel } from '@/domain/pricing/getTaxLabel';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import type { QuoteSnapshot, Signature } from '@/types/quote';
import type { PrintedSettings } from '@/types/settings';
import { createFormatter } from '@/utils/createFormatter';

import { buildInventoryView } from './buildInventoryView';
import { buildMoveFacts } from './buildMoveFacts';
import { buildAddressViews, buildCustomerViews } from './buildPartyViews';
import { normalizeText, normalizeTexts } from './normalizeText';
import { renderDocument, type Branding } from './renderDocument';
import { QUOTE_TEMPLATE } from './templates/documents';

const PRICE_BASIS_TEXTS: Record<PrintedSettings['priceBasis'], string> = {
  unstated: '',
  fixed: 'This is a fixed price for the goods and services listed.',
  estimate: 'This price is an estimate.',
};

/** Renders one revision. Only `signature` and `branding` can differ between two renders. */
export function renderQuoteHtml(
  snapshot: QuoteSnapshot,
  signature: Signature | null,
  branding: Branding,
): string {
  const { job, settings, rooms, boxSizes, taxPct, price } = snapshot.content;
  const { currency, unitSystem, depositPct } = settings;
  const formatter = createFormatter({ languageTag: snapshot.languageTag, unitSystem, currency });
  const { formatDate, formatMoney, formatPercent } = formatter;
  const inventory = buildInventoryView(rooms, { boxSizes, formatter, hasTicks: false });
  const total = formatMoney(price.total);

  const view = {
    title: formatQuoteTitle(snapshot),
    subtitles: [
      `Issued ${formatDate(snapshot.issuedOn, 'long')}`,
      `Valid until ${formatDate(snapshot.validUntil, 'long')}`,
    ],
    parties: [...buildCustomerViews('Prepared for', job), ...buildAddressViews(job)],
    facts: [
      ...buildMoveFacts(job, inventory.totalVolume, formatter),
      { label: 'Total', text: total },
    ],
    priceLines: price.lines.map((line) => ({
      label: line.label,
      detail: describePriceLine(line, price.lines, formatter),
      amount: formatMoney(line.amount),
    })),
    subtotal: formatMoney(price.subtotal),
    tax: taxPct > 0 && {
      label: getTaxLabel(settings.taxName),
      detail: formatPercent(taxPct),
      amount: formatMoney(price.tax),
    },
    total,
    deposit: depositPct > 0 && {
      detail: `${formatPercent(depositPct)} of the total`,
      amount: formatMoney(calculatePercentage(price.total, depositPct, currency)),
    },
    notes: [
      { label: 'Notes', text: job.customerNotes },
      {
        label: 'Terms',
        text: normalizeTexts([PRICE_BASIS_TEXTS[settings.priceBasis], settings.terms]).join('\n'),
      },
    ],
    signature: signature && { ...signature, signedOn: formatDate(signature.signedOn, 'long') },
    footerNote: normalizeText(settings.footerNote),
    inventoryTitle: 'Inventory',
    inventory,
  };
  return renderDocument(QUOTE_TEMPLATE, view, settings, branding);
}
