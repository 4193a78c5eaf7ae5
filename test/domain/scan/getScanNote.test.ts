import { buildElement } from '@/dev/scanner/roomPlanJson';
import { buildBaseUnit, buildWallCabinet, convertObject } from '@/test/builders/scans';

const FITTED_UNIT = { category: 'fixture', included: false, scanNote: 'fittedUnit' };
const MAYBE_BUILT_IN = { included: true, scanNote: 'maybeBuiltIn', needsCheck: true };

const DISHWASHER = buildElement('dishwasher', { size: [0.6, 0.85, 0.6], centre: [1.9, 0.3] });
const COOKER = buildElement('oven', { size: [0.6, 0.88, 0.6], centre: [2.5, 0.3] });

function buildTallUnit(x: number, z: number) {
  return buildElement('storage', { size: [0.6, 2.1, 0.6], centre: [x, z] });
}

it.each(['toilet', 'sink', 'stairs', 'bathtub', 'fireplace'])('switches a %s off', (category) => {
  expect(convertObject(buildElement(category, { size: [1, 0.8, 0.6] }))).toMatchObject({
    category: 'fixture',
    included: false,
    scanNote: 'fixture',
  });
});

it('switches a hob off', () => {
  const hob = buildElement('stove', { size: [0.6, 0.02, 0.6], elevationM: 0.9 });

  expect(convertObject(hob)).toMatchObject({ name: 'Hob', included: false });
});

it('leaves a stove that stands on the floor on', () => {
  const stove = buildElement('stove', { size: [0.9, 0.9, 0.6] });

  expect(convertObject(stove)).toMatchObject({ name: 'Cooker', included: true });
});

it('switches off the table that is the parent of a sink', () => {
  const vanity = buildElement('table', { size: [1, 0.8, 0.5], identifier: 'vanity' });
  const sink = buildElement('sink', { size: [0.5, 0.15, 0.4], parentIdentifier: 'vanity' });

  expect(convertObject(vanity, sink)).toMatchObject(FITTED_UNIT);
});

it('switches off the cabinet around a sink that has no parent', () => {
  const vanity = buildElement('storage', { size: [1, 0.75, 0.45] });
  const sink = buildElement('sink', { size: [0.5, 0.15, 0.4], elevationM: 0.6 });

  expect(convertObject(vanity, sink)).toMatchObject(FITTED_UNIT);
});

it('switches a wall cabinet off', () => {
  expect(convertObject(buildWallCabinet([1, 0.2]))).toMatchObject({
    category: 'fixture',
    included: false,
    scanNote: 'wallMounted',
  });
});

it('leaves a cabinet that stands on a sideboard on', () => {
  const sideboard = buildElement('storage', { size: [1.4, 0.8, 0.45] });
  const cabinet = buildElement('storage', { size: [1.2, 1, 0.3], elevationM: 0.82 });

  expect(convertObject(cabinet, sideboard)).toMatchObject(MAYBE_BUILT_IN);
});

it('leaves raised shelves on', () => {
  const shelves = buildElement('storage', {
    size: [1, 1.2, 0.3],
    elevationM: 1,
    attributes: { StorageType: 'shelf' },
  });

  expect(convertObject(shelves)).toMatchObject(MAYBE_BUILT_IN);
});

it('switches off a base unit beside two appliances', () => {
  expect(convertObject(buildBaseUnit([1, 0.3]), DISHWASHER, COOKER)).toMatchObject(FITTED_UNIT);
});

it('switches off a base unit under wall cabinets', () => {
  const cabinets = [buildWallCabinet([1, 0.2]), buildWallCabinet([1.8, 0.2])];

  expect(convertObject(buildBaseUnit([1, 0.3]), ...cabinets)).toMatchObject(FITTED_UNIT);
});

it('switches an island off', () => {
  const island = buildElement('storage', { size: [2, 0.92, 1], centre: [2, 2.2] });

  expect(convertObject(island, DISHWASHER, COOKER)).toMatchObject({
    ...FITTED_UNIT,
    name: 'Kitchen island',
  });
});

it('leaves a worktop-sized cabinet beside a single appliance on', () => {
  expect(convertObject(buildBaseUnit([1.6, 0.3]), COOKER)).toMatchObject(MAYBE_BUILT_IN);
});

it('leaves a worktop-sized cabinet across the room from wall cabinets on', () => {
  const cabinets = [buildWallCabinet([1, 0.2]), buildWallCabinet([1.8, 0.2])];

  expect(convertObject(buildBaseUnit([1, 2]), ...cabinets)).toMatchObject(MAYBE_BUILT_IN);
});

it('gives a shallow sideboard in a kitchen no note', () => {
  const sideboard = buildElement('storage', { size: [1.2, 0.9, 0.42], centre: [1, 0.3] });

  expect(convertObject(sideboard, DISHWASHER, COOKER)).not.toHaveProperty('scanNote');
});

it('switches off a tall unit that adjoins the kitchen', () => {
  expect(convertObject(buildTallUnit(3.1, 0.3), DISHWASHER, COOKER)).toMatchObject(FITTED_UNIT);
});

it('leaves a wardrobe that is only near the kitchen on', () => {
  expect(convertObject(buildTallUnit(2.2, 2), DISHWASHER, COOKER)).toMatchObject(MAYBE_BUILT_IN);
});

it('marks a wardrobe that reaches the ceiling', () => {
  const wardrobe = buildElement('storage', { size: [2, 2.48, 0.6] });

  expect(convertObject(wardrobe)).toMatchObject(MAYBE_BUILT_IN);
});

it('marks a dishwasher in a fitted kitchen', () => {
  expect(convertObject(DISHWASHER, COOKER, buildWallCabinet([1, 0.2]))).toMatchObject(
    MAYBE_BUILT_IN,
  );
});
