import { buildElement, type ElementOptions } from '@/dev/scanner/roomPlanJson';
import { convertObject } from '@/test/builders/scans';

type NameCase = [
  name: string,
  category: string,
  size: ElementOptions['size'],
  attributes: Record<string, string>,
];

const BED = buildElement('bed', { size: [1.5, 0.55, 2], centre: [2, 1] });

it.each<NameCase>([
  ['Armchair', 'sofa', [1.3, 0.9, 1], { SofaType: 'singleSeat' }],
  ['Armchair', 'sofa', [0.9, 0.8, 0.9], {}],
  ['2-seat sofa', 'sofa', [1.6, 0.8, 0.9], {}],
  ['3-seat sofa', 'sofa', [2.2, 0.8, 0.9], {}],
  ['Corner sofa section', 'sofa', [1, 0.8, 0.9], { SofaType: 'lShapedExtension' }],
  ['Dining chair', 'chair', [0.5, 0.9, 0.5], { ChairType: 'dining' }],
  ['Office chair', 'chair', [0.6, 1, 0.6], { ChairType: 'swivel' }],
  ['Stool', 'chair', [0.4, 0.7, 0.4], { ChairType: 'stool' }],
  ['Cot', 'bed', [0.7, 0.9, 1.4], {}],
  ['Single bed', 'bed', [1, 0.6, 2], {}],
  ['Bunk bed', 'bed', [1, 1.7, 2], {}],
  ['Double bed', 'bed', [1.45, 0.6, 2], {}],
  ['King bed', 'bed', [1.9, 0.6, 2.1], {}],
  ['Dining table', 'table', [1.6, 0.75, 0.9], { TableType: 'dining' }],
  ['Coffee table', 'table', [1.1, 0.45, 0.6], {}],
  ['Side table', 'table', [0.5, 0.55, 0.5], {}],
  ['Console table', 'table', [1.2, 0.8, 0.4], {}],
  ['Wardrobe', 'storage', [1.2, 2, 0.6], {}],
  ['Bookcase', 'storage', [0.8, 2, 0.3], { StorageType: 'shelf' }],
  ['Sideboard', 'storage', [1.6, 0.8, 0.45], {}],
  ['Small fridge', 'refrigerator', [0.55, 0.85, 0.6], {}],
])('returns %s for a %s of %j m', (name, category, size, attributes) => {
  expect(convertObject(buildElement(category, { size, attributes }))?.name).toBe(name);
});

it('names a small cabinet beside a bed a bedside table', () => {
  const cabinet = buildElement('storage', { size: [0.45, 0.6, 0.4], centre: [0.9, 0.2] });

  expect(convertObject(cabinet, BED)?.name).toBe('Bedside table');
});

it('names a cabinet in a bedroom a chest of drawers', () => {
  const cabinet = buildElement('storage', { size: [1.3, 0.8, 0.45], centre: [2, 3.7] });

  expect(convertObject(cabinet, BED)?.name).toBe('Chest of drawers');
});

it('names a low table under a television a TV stand', () => {
  const table = buildElement('table', { size: [1.3, 0.5, 0.45] });
  const television = buildElement('television', { size: [1.2, 0.7, 0.1], elevationM: 0.5 });

  expect(convertObject(table, television)?.name).toBe('TV stand');
});

it('names a table with an office chair a desk', () => {
  const table = buildElement('table', { size: [1.6, 0.74, 0.9] });
  const chair = buildElement('chair', {
    size: [0.6, 1, 0.6],
    centre: [0, 0.6],
    attributes: { ChairType: 'swivel' },
  });

  expect(convertObject(table, chair)?.name).toBe('Desk');
});
