import { ROOM_TYPES } from '@/data/roomTypes';
import { buildItem, buildJob, buildRoom, buildSettings } from '@/test/builders';
import { buildScannedRoom } from '@/test/builders/rooms';
import { getField, openApp, tapControl } from '@/test/e2e/support/preview';
import { openRoom, swipeLeft } from '@/test/e2e/support/rooms';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';

const LONG_NAME = 'Victorian mahogany breakfront bookcase with glazed doors and a carved cornice';

const ANNOTATED_ITEMS = [
  buildItem({
    name: LONG_NAME,
    category: 'storage',
    lengthCm: 312.5,
    widthCm: 60.5,
    heightCm: 245,
    qty: 999,
    handling: ['fragile', 'dismantle', 'heavy'],
    note: 'The top lifts off. Wrap the glass doors separately and keep the keys with the customer.',
  }),
  buildItem({ name: 'Wardrobe', category: 'wardrobe', scanNote: 'maybeBuiltIn', needsCheck: true }),
  buildItem({
    name: 'Wall cabinet',
    category: 'fixture',
    scanNote: 'wallMounted',
    included: false,
  }),
  buildItem(),
];

export const ROOM_SCENES: Scene[] = [
  {
    name: 'catalogue',
    isMain: true,
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob()] });
      await tapControl(page, /^Lena Hartmann/);
      await tapControl(page, 'Add room');
      await tapControl(page, 'Bedroom', 'radio');
      await capture('add-room');
      await tapControl(page, 'Manual');
      for (const name of ['Double bed', '2-door wardrobe', 'Bedside table', 'Bedside table']) {
        await tapControl(page, new RegExp(`^Add ${name}`));
      }
      await capture('filled');
      await tapControl(page, /^Add \d+ boxes/);
      await tapControl(page, 'Next room');
      await capture('next-room');
    },
  },
  {
    name: 'catalogue-tab',
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob({ rooms: [buildRoom()] })] });
      await openRoom(page);
      await tapControl(page, 'Add items');
      for (const [roomType, { label }] of Object.entries(ROOM_TYPES)) {
        await tapControl(page, label, 'radio');
        await capture(roomType);
      }
    },
  },
  {
    name: 'catalogue-states',
    async run(page, capture) {
      const settings = buildSettings({
        customPieces: [
          buildItem({ name: 'Harp', category: 'other' }),
          buildItem({ name: LONG_NAME }),
        ],
      });
      await openApp(page, {
        jobs: [buildJob({ rooms: [buildRoom({ boxesMedium: 12 })] })],
        settings,
      });
      await openRoom(page);
      await tapControl(page, 'Add items');
      await tapControl(page, 'Recent', 'radio');
      await capture('recent-empty');
      await tapControl(page, 'My items', 'radio');
      await capture('my-items');
      await tapControl(page, 'Delete Harp from my catalogue');
      await capture('delete-entry');
      await tapControl(page, 'Cancel');
      await tapControl(page, 'Search');
      await page.getByRole('searchbox').last().fill('couch');
      await capture('search');
      await page.getByRole('searchbox').last().fill('Tuba');
      await capture('no-match');
    },
  },
  {
    name: 'add-room-without-sensor',
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob()] }, buildScenario({ scanner: { hasSensor: false } }));
      await tapControl(page, /^Lena Hartmann/);
      await tapControl(page, 'Add room');
      await capture('sheet');
      await tapControl(page, 'Manual');
      await tapControl(page, 'Next room');
      await capture('next-room');
    },
  },
  {
    name: 'room-editor',
    isMain: true,
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob({ rooms: [buildScannedRoom()] })] });
      await openRoom(page);
      await capture('scanned');
      await tapControl(page, /^On the plan: Toilet/);
      await capture('selected');
      await tapControl(page, 'Increase Large box');
      await capture('boxes');
      await tapControl(page, 'Edit room');
      await capture('details');
    },
  },
  {
    name: 'room-editor-states',
    async run(page, capture) {
      const rooms = [
        buildRoom(),
        buildRoom({ name: LONG_NAME, source: 'scan', isPartialScan: true, items: ANNOTATED_ITEMS }),
      ];
      await openApp(page, { jobs: [buildJob({ rooms })] });
      await openRoom(page);
      await capture('empty');
      await tapControl(page, 'Back');
      await tapControl(page, /^Victorian/);
      await capture('long-text');
      await swipeLeft(page.getByRole('button', { name: /^Wardrobe/ }));
      await capture('swiped');
      await page.getByLabel('Delete Wardrobe').click();
      await capture('undo');
      await tapControl(page, 'Back');
      await tapControl(page, 'Add room');
      await tapControl(page, 'Scan');
      await tapControl(page, 'Finish');
      await page.getByRole('button', { name: 'Hide' }).waitFor();
      await capture('after-scan');
    },
  },
  {
    name: 'item-editor',
    isMain: true,
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob({ rooms: [buildRoom({ items: ANNOTATED_ITEMS })] })] });
      await openRoom(page);
      await tapControl(page, /^Victorian/);
      await capture('stored');
      await tapControl(page, 'Move down');
      await capture('actions');
      await tapControl(page, 'Done');
      await tapControl(page, 'Add items');
      await tapControl(page, 'Custom item');
      await getField(page, 'Item name').fill('Harp');
      await getField(page, 'Length').fill('1200');
      await tapControl(page, 'Add item');
      await capture('errors');
      await tapControl(page, 'Back');
      await capture('discard');
    },
  },
];
