import { createJob } from '@/domain/job/createJob';
import { isBlankJob } from '@/domain/job/isBlankJob';
import { buildRoom, TEST_NOW } from '@/test/builders';
import type { Job } from '@/types/job';

const newJob = createJob(new Date(TEST_NOW), 'new', 'standard');

it.each<Partial<Job>>([{}, { customerName: '  ' }, { rateCardId: 'other' }])(
  'treats a new job with %j as blank',
  (fields) => {
    expect(isBlankJob({ ...newJob, ...fields })).toBe(true);
  },
);

it.each<Partial<Job>>([
  { phone: '0' },
  { distanceKm: 1 },
  { moveDate: '2027-03-31' },
  { packing: true },
  { rooms: [buildRoom()] },
  { extraCharges: [{ id: 'piano', label: 'Piano', qty: 1, unitPrice: 350 }] },
])('treats a job with the fields of case %# as not blank', (fields) => {
  expect(isBlankJob({ ...newJob, ...fields })).toBe(false);
});
