import { DEFAULT_BOX_SIZES, DEFAULT_SETTINGS } from '@/data/defaults';
import { summarizeJob } from '@/domain/job/summarizeJob';
import { priceJobSummary } from '@/domain/pricing/priceJob';
import { buildMeasuredHouse } from '@/test/builders/quotes';

it('prices the measured house from its summary alone', () => {
  const { job, rateCard } = buildMeasuredHouse();

  const result = priceJobSummary(summarizeJob(job), rateCard, DEFAULT_BOX_SIZES, DEFAULT_SETTINGS);

  expect(result.volumeM3).toBeCloseTo(47.8, 1);
  expect(result.price).toMatchObject({ subtotal: 2100.4, tax: 420.08, total: 2520.48 });
});
