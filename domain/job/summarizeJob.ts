import { countLoadedUnits, getChecklistRows } from '@/domain/inventory/checklistRows';
import { calculateItemsVolume, countPieces } from '@/domain/inventory/volume';
import type { Job, JobSummary } from '@/types/job';
import type { BoxCounts } from '@/types/room';

function sumBoxes(job: Job, field: keyof BoxCounts): number {
  return job.rooms.reduce((boxCount, room) => boxCount + room[field], 0);
}

export function summarizeJob(job: Job): JobSummary {
  return {
    id: job.id,
    customerName: job.customerName,
    originAddress: job.originAddress,
    destAddress: job.destAddress,
    moveDate: job.moveDate,
    rateCardId: job.rateCardId,
    status: job.status,
    distanceKm: job.distanceKm,
    originFloor: job.originFloor,
    originLift: job.originLift,
    destFloor: job.destFloor,
    destLift: job.destLift,
    packing: job.packing,
    extraCharges: job.extraCharges,
    discountPct: job.discountPct,
    itemsVolumeM3: calculateItemsVolume(job.rooms.flatMap((room) => room.items)),
    boxesSmall: sumBoxes(job, 'boxesSmall'),
    boxesMedium: sumBoxes(job, 'boxesMedium'),
    boxesLarge: sumBoxes(job, 'boxesLarge'),
    pieceCount: countPieces(job.rooms),
    loadedCount: countLoadedUnits(job.rooms.flatMap(getChecklistRows), job.ticks),
    latestQuote: job.quotes.at(-1) ?? null,
  };
}
