import { calculateJobVolume, countPieces } from '@/domain/inventory/volume';
import { chooseVehicle, estimateWeight } from '@/domain/transport/chooseVehicle';
import type { Job } from '@/types/job';
import type { Vehicle } from '@/types/settings';

import { buildInventoryView } from './buildInventoryView';
import { buildMoveFacts } from './buildMoveFacts';
import { buildAddressViews, buildCustomerViews } from './buildPartyViews';
import type { JobDocumentInput } from './jobDocument';
import { normalizeTexts } from './normalizeText';
import { renderDocument } from './renderDocument';
import { LIST_TEMPLATE } from './templates/documents';

function describeVehicle(volumeM3: number, vehicles: Vehicle[]): string {
  const plan = chooseVehicle(volumeM3, vehicles);
  if (!plan) return '';
  return plan.loadCount > 1 ? `${plan.vehicle.name}, ${plan.loadCount} loads` : plan.vehicle.name;
}

function listServices({ packing, extraCharges }: Job): string {
  const extraLabels = extraCharges.map(({ label }) => label);
  return normalizeTexts([packing ? 'Packing' : '', ...extraLabels]).join('\n');
}

export function renderCrewSheetHtml(input: JobDocumentInput): string {
  const { job, settings, boxSizes, formatter } = input;
  const inventory = buildInventoryView(job.rooms, { boxSizes, formatter, hasTicks: true });
  const volumeM3 = calculateJobVolume(job.rooms, boxSizes);

  const view = {
    title: 'Crew sheet',
    subtitles: [`Printed ${formatter.formatDate(input.today, 'long')}`],
    parties: [...buildCustomerViews('Customer', job), ...buildAddressViews(job)],
    facts: [
      ...buildMoveFacts(job, inventory.totalVolume, formatter),
      { label: 'Pieces', text: formatter.formatNumber(countPieces(job.rooms)) },
      { label: 'Est. weight', text: formatter.formatWeight(estimateWeight(volumeM3)) },
    ],
    notes: [
      { label: 'Suggested vehicle', text: describeVehicle(volumeM3, settings.vehicles) },
      { label: 'Services', text: listServices(job) },
      { label: 'Crew notes', text: job.crewNotes },
      { label: 'Customer notes', text: job.customerNotes },
    ],
    inventory,
  };
  return renderDocument(LIST_TEMPLATE, view, settings, input.branding);
}
