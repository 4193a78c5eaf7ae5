import type { Page } from '@playwright/test';

import { buildItem, buildJob, buildRoom } from '@/test/builders';
import { openApp, tapControl } from '@/test/e2e/support/preview';
import type { Scene } from '@/test/screenshots/scene';
import type { Job } from '@/types/job';

const MOVING_DAY_JOB = buildJob({
  customerName: 'Okafor family',
  status: 'accepted',
  phone: '07700 900456',
  originAddress: '31 Beacon Terrace, Camborne',
  originFloor: 2,
  destAddress: '9 Priory Gardens, Bodmin',
  crewNotes: 'Park in the lane behind the house.',
  rooms: [
    buildRoom({
      boxesMedium: 12,
      items: [
        buildItem({ name: '3-seat sofa', lengthCm: 210, widthCm: 90, heightCm: 85 }),
        buildItem({ name: 'Armchair', qty: 2 }),
        buildItem({ name: 'Upright piano', handling: ['heavy', 'fragile'], note: 'Keep upright' }),
      ],
    }),
    buildRoom({
      name: 'Kitchen',
      boxesSmall: 24,
      items: [buildItem({ name: 'Fridge-freezer' }), buildItem({ name: 'Dining chair', qty: 4 })],
    }),
  ],
});

const LONG_NAME = 'Antique mahogany glass-fronted display cabinet with a separate plinth';

const LONG_TEXT_JOB = buildJob({
  customerName: 'Maximiliana Featherstonehaugh-Cholmondeley and family',
  crewNotes: 'The gate is narrow, so reverse in from the main road. '.repeat(20),
  rooms: [
    buildRoom({
      name: 'Second-floor guest bedroom overlooking the walled garden',
      items: [
        buildItem({ name: 'W'.repeat(100), qty: 999 }),
        buildItem({ name: LONG_NAME, qty: 2, handling: ['fragile', 'dismantle', 'heavy'] }),
        buildItem({ note: 'Wrap the legs and keep the screws in the drawer. '.repeat(6) }),
      ],
    }),
  ],
});

async function openChecklist(page: Page, job: Job) {
  await openApp(page, { jobs: [job] });
  await tapControl(page, new RegExp(`^${job.customerName}`));
  await tapControl(page, 'Checklist');
}

async function tickRows(page: Page, names: string[]) {
  for (const name of names) await tapControl(page, name, 'checkbox');
}

export const CHECKLIST_SCENES: Scene[] = [
  {
    name: 'checklist',
    isMain: true,
    async run(page, capture) {
      await openChecklist(page, MOVING_DAY_JOB);
      await tickRows(page, ['Medium boxes, 1 of 12', 'Medium boxes, 2 of 12']);
      await tickRows(page, ['Armchair, 1 of 2', '3-seat sofa']);
      await capture('in-progress');
      await tapControl(page, /^Still to load/, 'radio');
      await tickRows(page, ['Medium boxes, all 12', 'Fridge-freezer']);
      await tapControl(page, 'Small boxes, load 10');
      await capture('still-to-load');
      await tapControl(page, /^Hide/);
      await tickRows(page, ['Armchair, all 2', 'Upright piano', 'Dining chair, all 4']);
      await tickRows(page, ['Small boxes, all 24']);
      await capture('completed');
    },
  },
  {
    name: 'checklist-menu',
    async run(page, capture) {
      await openChecklist(page, MOVING_DAY_JOB);
      await tickRows(page, ['Armchair, all 2']);
      await tapControl(page, 'More');
      await capture('sheet');
      await tapControl(page, 'Reset checklist');
      await capture('reset');
      await tapControl(page, 'Cancel');
      await tapControl(page, /^Addresses and notes/);
      await capture('addresses');
    },
  },
  {
    name: 'checklist-search',
    async run(page, capture) {
      await openChecklist(page, MOVING_DAY_JOB);
      await tapControl(page, 'Search');
      await page.keyboard.type('chair');
      await capture('matches');
      await page.keyboard.type('lift');
      await capture('no-match');
    },
  },
  {
    name: 'checklist-content',
    async run(page, capture) {
      await openChecklist(page, buildJob());
      await capture('empty');
      await openChecklist(page, LONG_TEXT_JOB);
      await capture('long-text');
    },
  },
];
