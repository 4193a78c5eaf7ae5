import { copyJob } from '@/domain/job/copyJob';
import { buildItem, buildJob, buildRoom, createUuid, TEST_NOW } from '@/test/builders';
import { buildIssuedQuote } from '@/test/builders/quotes';

describe('copyJob', () => {
  const item = buildItem();
  const { job } = buildIssuedQuote(
    buildJob({ rooms: [buildRoom({ items: [item] })], ticks: { [item.id]: [[0, 1]] } }),
  );
  const copy = copyJob(job, new Date(TEST_NOW), createUuid);

  it('copies the inventory under new ids', () => {
    expect(copy.rooms[0]?.items).toEqual([{ ...item, id: expect.not.stringMatching(item.id) }]);
  });

  it('starts as a draft without quotes or ticks', () => {
    expect([copy.status, copy.quotes, copy.ticks]).toEqual(['draft', [], {}]);
  });
});
