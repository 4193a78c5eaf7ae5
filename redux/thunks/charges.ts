import type { AppThunk } from '@/redux/types';
import type { ExtraCharge } from '@/types/price';

import { editJob } from './editJob';

/** Adds one unit of a charge. A named charge that the job already has gets a higher quantity. */
export function addCharge(
  jobId: string,
  { label, unitPrice }: Pick<ExtraCharge, 'label' | 'unitPrice'>,
): AppThunk<boolean> {
  return (dispatch, _getState, { createId }) =>
    dispatch(
      editJob(jobId, ({ extraCharges }) => {
        const sameCharge = extraCharges.find((charge) => label !== '' && charge.label === label);
        if (sameCharge) sameCharge.qty = Number((sameCharge.qty + 1).toFixed(2));
        else extraCharges.push({ id: createId(), label, qty: 1, unitPrice });
      }),
    );
}

export function updateCharge(
  jobId: string,
  chargeId: string,
  changes: Partial<Omit<ExtraCharge, 'id'>>,
): AppThunk<boolean> {
  return editJob(jobId, ({ extraCharges }) => {
    const charge = extraCharges.find(({ id }) => id === chargeId);
    if (charge) Object.assign(charge, changes);
  });
}

export function removeCharge(jobId: string, chargeId: string): AppThunk<boolean> {
  return editJob(jobId, (job) => {
    job.extraCharges = job.extraCharges.filter(({ id }) => id !== chargeId);
  });
}
