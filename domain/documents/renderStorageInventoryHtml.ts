import { calculateJobVolume, countPieces } from '@/domain/inventory/volume';
import {
  chooseStorageUnit,
  describeStorageUnit,
  UNIT_HEIGHT_M,
} from '@/domain/transport/chooseStorageUnit';

import { buildInventoryView } from './buildInventoryView';
import { buildCustomerViews } from './buildPartyViews';
import type { JobDocumentInput } from './jobDocument';
import { renderDocument } from './renderDocument';
import { LIST_TEMPLATE } from './templates/documents';

export function renderStorageInventoryHtml(input: JobDocumentInput): string {
  const { job, settings, boxSizes, formatter } = input;
  const inventory = buildInventoryView(job.rooms, { boxSizes, formatter, hasTicks: false });
  const volumeM3 = calculateJobVolume(job.rooms, boxSizes);
  const solidUnit = chooseStorageUnit(volumeM3, 'solid');
  const aisleUnit = chooseStorageUnit(volumeM3, 'aisle');

  const view = {
    title: 'Storage inventory',
    subtitles: [`Printed ${formatter.formatDate(input.today, 'long')}`],
    parties: buildCustomerViews('Prepared for', job),
    facts: [
      { label: 'Volume', text: inventory.totalVolume },
      { label: 'Pieces', text: formatter.formatNumber(countPieces(job.rooms)) },
      { label: 'Unit, packed solid', text: describeStorageUnit(solidUnit, formatter) },
      { label: 'Unit, with an aisle', text: describeStorageUnit(aisleUnit, formatter) },
    ],
    notes: [
      {
        label: 'Floor space',
        text:
          `The goods take about ${formatter.formatArea(solidUnit.requiredAreaM2)} packed solid, ` +
          `or ${formatter.formatArea(aisleUnit.requiredAreaM2)} with an aisle, ` +
          `in a unit ${formatter.formatHeight(UNIT_HEIGHT_M)} high. ` +
          'Each unit above is the next standard size up.',
      },
    ],
    inventory,
  };
  return renderDocument(LIST_TEMPLATE, view, settings, input.branding);
}
