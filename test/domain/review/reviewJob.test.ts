import { reviewJob } from '@/domain/review/reviewJob';
import { buildItem, buildJob, buildRateCard, buildRoom, buildSettings } from '@/test/builders';

const PIANO = buildItem({ catalogueId: 'grand-piano' });
const SATURDAY = '2027-02-06';

/** Reviews a complete job with the given changes. */
function listFindingKinds({ room = {}, job = {}, rateCard = {}, settings = {} }) {
  const rooms = [buildRoom({ type: 'garage', boxesMedium: 5, items: [buildItem()], ...room })];
  return reviewJob(
    buildJob({ distanceKm: 10, rooms, ...job }),
    buildRateCard(rateCard),
    buildSettings({ companyName: 'Harbour Removals', ...settings }),
  ).map((finding) => finding.kind);
}

describe('reviewJob', () => {
  it('finds nothing in a complete job', () => {
    expect(listFindingKinds({})).toEqual([]);
  });

  it.each([
    ['missingCharge', { room: { items: [PIANO] } }],
    ['missingCharge', { job: { moveDate: SATURDAY } }],
    ['noItems', { room: { items: [] } }],
    ['noBoxes', { room: { boxesMedium: 0 } }],
    ['uncheckedItems', { room: { items: [buildItem({ needsCheck: true })] } }],
    ['partialScan', { room: { isPartialScan: true } }],
    ['noOuterRooms', { room: { type: 'kitchen' } }],
    ['noDistance', { job: { distanceKm: 0 } }],
    ['exampleRates', { rateCard: { isExample: true } }],
    ['noCompanyName', { settings: { companyName: '' } }],
  ])('finds %s', (kind, changes) => {
    expect(listFindingKinds(changes)).toEqual([kind]);
  });

  it.each([
    ['a piano that is not moving', { room: { items: [{ ...PIANO, included: false }] } }],
    ['a Friday', { job: { moveDate: '2027-02-05' } }],
    [
      'a charge that the owner has deleted',
      { job: { moveDate: SATURDAY }, settings: { savedCharges: [] } },
    ],
    [
      'a piano charged under a longer label',
      {
        room: { items: [PIANO] },
        job: { extraCharges: [{ id: 'a', label: 'Grand piano', qty: 1, unitPrice: 500 }] },
      },
    ],
  ])('finds no missing charge for %s', (_title, changes) => {
    expect(listFindingKinds(changes)).toEqual([]);
  });

  it('omits a dismissed finding', () => {
    expect(
      listFindingKinds({ job: { distanceKm: 0, dismissedFindingIds: ['noDistance'] } }),
    ).toEqual([]);
  });
});
