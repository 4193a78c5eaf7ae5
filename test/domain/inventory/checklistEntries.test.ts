import {
  getRowName,
  listChecklistEntries,
  listLoadedRowIds,
} from '@/domain/inventory/checklistEntries';
import { buildItem, buildRoom } from '@/test/builders';

const ROOMS = [
  buildRoom({
    name: 'Living room',
    boxesSmall: 1,
    boxesMedium: 4,
    items: [
      buildItem({ id: 'table', name: 'Café table', qty: 2 }),
      buildItem({ name: 'Fireplace', included: false }),
    ],
  }),
  buildRoom({ name: 'Hall' }),
  buildRoom({
    name: 'Study',
    items: [buildItem({ id: 'piano', name: 'Piano', handling: ['heavy'], note: 'Keep upright' })],
  }),
];

function listNames(query: string, hiddenRowIds: string[] = []) {
  return listChecklistEntries(ROOMS, query, new Set(hiddenRowIds)).map((entry) =>
    entry.type === 'room' ? `# ${entry.name}` : getRowName(entry.row),
  );
}

it('lists included items, then boxes, and omits an empty room', () => {
  expect(listNames('')).toEqual([
    '# Living room',
    'Café table',
    'Small box',
    'Medium boxes',
    '# Study',
    'Piano',
  ]);
});

it.each([
  ['a name, ignoring case and accents', ' CAFE ', ['# Living room', 'Café table']],
  ['a room and a name together', 'medium living', ['# Living room', 'Medium boxes']],
  ['a handling flag', 'heavy', ['# Study', 'Piano']],
  ['a note', 'upright', ['# Study', 'Piano']],
])('searches by %s', (_name, query, expectedNames) => {
  expect(listNames(query)).toEqual(expectedNames);
});

it('omits a room whose rows are all hidden', () => {
  expect(listNames('', ['piano'])).not.toContain('# Study');
});

it('does not list a partly ticked row as loaded', () => {
  const loadedRowIds = listLoadedRowIds({
    rooms: ROOMS,
    ticks: { table: [[0, 0]], piano: [[0, 0]] },
  });

  expect(loadedRowIds).toEqual(['piano']);
});
