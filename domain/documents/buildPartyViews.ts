import { describeFloorAccess } from '@/domain/job/describeFloorAccess';
import type { QuoteContent } from '@/types/quote';

import { normalizeText, normalizeTexts } from './normalizeText';

export interface PartyView {
  label: string;
  name: string;
  lines: string[];
}

type PrintedJob = QuoteContent['job'];

/** Returns no view when nothing was entered for the customer. */
export function buildCustomerViews(label: string, job: PrintedJob): PartyView[] {
  const name = normalizeText(job.customerName);
  const lines = normalizeTexts([job.phone, job.email]);
  return name === '' && lines.length === 0 ? [] : [{ label, name, lines }];
}

/** Returns a view for each end of the move that has an address or a floor. */
export function buildAddressViews(job: PrintedJob): PartyView[] {
  const addresses = [
    {
      label: 'Moving from',
      address: job.originAddress,
      floor: job.originFloor,
      hasLift: job.originLift,
    },
    { label: 'Moving to', address: job.destAddress, floor: job.destFloor, hasLift: job.destLift },
  ];
  return addresses
    .filter(({ address, floor }) => address.trim() !== '' || floor !== 0)
    .map(({ label, address, floor, hasLift }) => ({
      label,
      name: '',
      lines: normalizeTexts([address, describeFloorAccess(floor, hasLift)]),
    }));
}
