import { reviewJob } from '@/domain/review/reviewJob';

import { buildItem, buildJob, buildRateCard, buildRoom, buildSettings } from '../../builders';

/** Reviews a complete job with the given changes. */
function listFindings({ room = {}, job = {}, rateCard = {}, settings = {} }) {
  const rooms = [buildRoom({ type: 'garage', boxesMedium: 5, items: [buildItem()], ...room })];
  return reviewJob(
    buildJob({ distanceKm: 10, rooms, ...job }),
    buildRateCard(rateCard),
    buildSettings({ companyName: 'Harbour Removals', ...settings }),
  ).map((finding) => finding.kind);
}

describe('reviewJob', () => {
  it('finds nothing in a complete job', () => {
    expect(listFindings({})).toEqual([]);
  });

  it.each([
    ['noItems', { room: { items: [] } }],
    ['noBoxes', { room: { boxesMedium: 0 } }],
    ['uncheckedItems', { room: { items: [buildItem({ needsCheck: true })] } }],
    ['partialScan', { room: { isPartialScan: true } }],
    ['noOuterRooms', { room: { type: 'kitchen' } }],
    ['noDistance', { job: { distanceKm: 0 } }],
    ['exampleRates', { rateCard: { isExample: true } }],
    ['noCompanyName', { settings: { companyName: '' } }],
  ])('finds %s', (kind, changes) => {
    expect(listFindings(changes)).toEqual([kind]);
  });

  it('leaves out a dismissed finding', () => {
    expect(listFindings({ job: { distanceKm: 0, dismissedFindingIds: ['noDistance'] } })).toEqual(
      [],
    );
  });
});
