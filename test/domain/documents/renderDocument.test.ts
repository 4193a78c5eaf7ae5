import { buildItem, buildJob, buildRoom, buildSettings } from '@/test/builders';
import { buildUnusualTextCase, renderDocuments, UNUSUAL_NAMES } from '@/test/builders/documents';
import { buildJobOfVolume } from '@/test/builders/quotes';
import { readHtmlText } from '@/test/support/readHtmlText';

const JOB = buildJobOfVolume(12, {
  originAddress: 'Quay Road',
  originFloor: 2,
  packing: true,
  extraCharges: [{ id: 'piano', label: 'Piano', qty: 1, unitPrice: 350 }],
  customerNotes: 'We arrive at 8.',
  crewNotes: 'Park in the yard.',
});

describe.each(['quote', 'crewSheet', 'storageInventory'] as const)('%s', (documentName) => {
  const { job, settings } = buildUnusualTextCase();
  const html = renderDocuments(job, settings)[documentName];

  it.each(UNUSUAL_NAMES)('prints the name %j as typed', (name) => {
    expect(readHtmlText(html)).toContain(`${name} Fragile · Dismantle · Heavy ${name}`);
  });

  it("turns no user's text into markup", () => {
    expect(html.match(/<script|<\/head>/g)).toEqual(['</head>']);
  });
});

it.each(['crewSheet', 'storageInventory'] as const)('prints no price on the %s', (documentName) => {
  const settings = buildSettings({ terms: '€50 to cancel', footerNote: '€10 off' });

  expect(readHtmlText(renderDocuments(JOB, settings)[documentName])).not.toMatch(/€|350/);
});

describe('the crew sheet', () => {
  it.each([
    'Moving from Quay Road Floor 2, no lift',
    'Pieces 12 Est. weight 1,344 kg Suggested vehicle 7.5 t truck',
    'Services Packing Piano',
    'Crew notes Park in the yard. Customer notes We arrive at 8.',
  ])('prints %j', (expected) => {
    expect(readHtmlText(renderDocuments(JOB).crewSheet)).toContain(expected);
  });

  it('has a tick box for each piece', () => {
    const items = [buildItem({ qty: 2 }), buildItem({ included: false })];
    const job = buildJob({ rooms: [buildRoom({ items, boxesSmall: 3 })] });

    expect(renderDocuments(job).crewSheet.match(/class="tick"/g)).toHaveLength(5);
  });

  it('has a blank for the count of a large quantity', () => {
    expect(readHtmlText(renderDocuments(buildJobOfVolume(41)).crewSheet)).toContain('____ of 41');
  });
});

describe('the storage inventory', () => {
  const text = readHtmlText(renderDocuments(JOB).storageInventory);

  it('prints the unit size packed solid and with an aisle', () => {
    expect(text).toContain('Unit, packed solid 7 m² Unit, with an aisle 9.3 m²');
  });

  it('never prints the crew notes', () => {
    expect(text).not.toContain('Park in the yard.');
  });
});
