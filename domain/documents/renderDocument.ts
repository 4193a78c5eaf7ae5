import Mustache from 'mustache';

import type { PrintedSettings } from '@/types/settings';

import type { InventoryView } from './buildInventoryView';
import type { PartyView } from './buildPartyViews';
import { normalizeText, normalizeTexts } from './normalizeText';
import { LAYOUT_TEMPLATE } from './templates/documents';
import { PARTIALS } from './templates/partials';
import { STYLES } from './templates/styles';

/** What follows the entitlement when a document is rendered, and is never part of a snapshot. */
export interface Branding {
  logoBase64: string | null;
  hasFooterLine: boolean;
}

interface LabelledText {
  label: string;
  text: string;
}

export interface DocumentView {
  title: string;
  subtitles: string[];
  parties: PartyView[];
  facts: LabelledText[];
  notes: LabelledText[];
  inventory: InventoryView;
}

function omitEmpty(entries: LabelledText[]): LabelledText[] {
  return entries
    .map(({ label, text }) => ({ label, text: normalizeText(text) }))
    .filter(({ text }) => text !== '');
}

/** Renders `template` into a complete HTML document. Mustache escapes every value of `view`. */
export function renderDocument<View extends DocumentView>(
  template: string,
  view: View,
  settings: PrintedSettings,
  branding: Branding,
): string {
  const taxNumber = normalizeText(settings.companyTaxNumber);
  const completeView = {
    ...view,
    ...branding,
    styles: STYLES,
    facts: omitEmpty(view.facts),
    notes: omitEmpty(view.notes),
    companyName: normalizeText(settings.companyName),
    companyLines: normalizeTexts([
      settings.companyAddress,
      normalizeTexts([settings.companyPhone, settings.companyEmail]).join(' · '),
      taxNumber && `Tax or registration no. ${taxNumber}`,
    ]),
  };
  return Mustache.render(LAYOUT_TEMPLATE, completeView, { ...PARTIALS, body: template });
}
