import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { createSampleJobs } from '@/dev/samples/createSampleJobs';
import { getJobKey } from '@/lib/storage/keys';
import {
  buildItem,
  buildJob,
  buildRateCard,
  buildRoom,
  buildSettings,
  LIFETIME_ENTITLEMENT,
} from '@/test/builders';
import { buildSubscription } from '@/test/builders/entitlements';
import { buildIssuedQuote, buildJobOfVolume } from '@/test/builders/quotes';
import { getField, getText, openApp, tapControl } from '@/test/e2e/support/preview';
import { swipeLeft } from '@/test/e2e/support/rooms';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';
import type { StoredData } from '@/test/support/seedRepository';

const LONG_NAME =
  'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh & Partners International Holdings Limited';

function openBusiness(page: Page, data: StoredData = {}) {
  return openApp(page, {
    jobs: createSampleJobs(new Date(), randomUUID),
    rateCards: [
      buildRateCard({
        pricePerM3: 40,
        perKm: 1.8,
        stairCarryPerFloorPerM3: 3,
        minimumCharge: 250,
        taxPct: 20,
      }),
    ],
    settings: buildSettings({ companyName: 'Harbour Removals', taxName: 'VAT' }),
    entitlement: LIFETIME_ENTITLEMENT,
    ...data,
  });
}

async function scrollTo(page: Page, text: string | RegExp) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const JOB_SCENES: Scene[] = [
  {
    name: 'first-job',
    isMain: true,
    async run(page, capture) {
      await openApp(page);
      await capture('empty');
      await tapControl(page, 'New job');
      await capture('editor');
      await getField(page, 'Customer name').fill('Lena Hartmann');
      await tapControl(page, 'Done');
      await capture('no-rooms');
    },
  },
  {
    name: 'jobs',
    isMain: true,
    async run(page, capture) {
      await openBusiness(page);
      await capture('filled');
      await tapControl(page, /^Lena Hartmann/);
      await capture('detail');
      await scrollTo(page, 'Subtotal');
      await capture('detail-price');
      await tapControl(page, /^Charges and discount/);
      await tapControl(page, 'Piano');
      await capture('charges');
    },
  },
  {
    name: 'imperial',
    isMain: true,
    async run(page, capture) {
      await openBusiness(page, {
        settings: buildSettings({
          companyName: 'Bay Movers',
          unitSystem: 'imperial',
          currency: 'USD',
        }),
      });
      await capture('jobs');
      await tapControl(page, /^Lena Hartmann/);
      await capture('job-detail');
      await tapControl(page, /^Living/);
      await capture('room-editor');
      await tapControl(page, 'Add items');
      await capture('catalogue');
      await tapControl(page, 'Done');
      await tapControl(page, 'Back');
      await tapControl(page, 'Quote');
      await capture('quote');
    },
  },
  {
    name: 'jobs-lapsed',
    async run(page, capture) {
      await openBusiness(page, {
        entitlement: buildSubscription({ expiresAt: '2020-01-31T12:00:00.000Z' }),
      });
      await capture('list');
      await tapControl(page, 'New job');
      await capture('new-job');
    },
  },
  {
    name: 'job-swipe',
    async run(page, capture) {
      await openBusiness(page);
      await swipeLeft(page.getByRole('button', { name: /^Okafor/ }));
      await capture('job');
      await tapControl(page, /^Lena Hartmann/);
      await swipeLeft(page.getByRole('button', { name: /^Kitchen/ }).first());
      await capture('room');
      await page.getByLabel('Delete Kitchen').click();
      await capture('undo');
    },
  },
  {
    name: 'job-choices',
    async run(page, capture) {
      await openBusiness(page);
      await page.getByRole('searchbox').fill('zzz');
      await capture('no-match');
      await tapControl(page, 'Clear search');
      await tapControl(page, /^Lena Hartmann/);
      await scrollTo(page, 'Status');
      await capture('customer');
      await tapControl(page, /^Status/);
      await capture('status');
      await tapControl(page, 'Close');
      await tapControl(page, 'More');
      await capture('menu');
      await tapControl(page, 'Duplicate a room');
      await capture('duplicate-room');
      await tapControl(page, 'Close');
      await tapControl(page, 'More');
      await tapControl(page, 'Delete job');
      await capture('delete');
    },
  },
  {
    name: 'job-editor',
    isMain: true,
    async run(page, capture) {
      await openApp(page, {
        jobs: [
          buildJob({
            customerName: '',
            email: 'lena.example.com',
            originAddress: 'Flat 2\n14 Quay Road\nFalmouth',
          }),
        ],
      });
      await tapControl(page, /^Unnamed job/);
      await tapControl(page, 'Quote');
      await getField(page, 'Distance').fill('12abc');
      await capture('errors');
      // Leaving the field removes its error, which would move the next target during the tap.
      await getField(page, 'Distance').blur();
      await tapControl(page, /^Move date/);
      await capture('date');
      await tapControl(page, 'Set date');
      await scrollTo(page, 'Moving to');
      await capture('addresses');
      await scrollTo(page, 'Never printed on the quote.');
      await capture('notes');
      await tapControl(page, /^Rate card/);
      await capture('rate-card');
    },
  },
  {
    name: 'job-long-text',
    isMain: true,
    async run(page, capture) {
      const rooms = [buildRoom({ name: LONG_NAME, items: [buildItem({ qty: 999 })] })];
      const job = buildJob({
        customerName: LONG_NAME,
        originAddress: LONG_NAME,
        destAddress: LONG_NAME,
        rooms,
      });
      await openApp(page, { jobs: [job], settings: buildSettings({ companyName: LONG_NAME }) });
      await capture('list');
      await tapControl(page, /^Wolfe/);
      await capture('detail');
    },
  },
  {
    name: 'job-outdated-quote',
    async run(page, capture) {
      const { job, snapshot } = buildIssuedQuote(buildJobOfVolume(20));
      const [quote] = job.quotes;
      const expiredJob = buildJobOfVolume(8, {
        customerName: 'Okafor family',
        status: 'quoted',
        quotes: [{ ...quote!, validUntil: '2020-01-31' }],
      });
      await openApp(page, {
        jobs: [expiredJob, { ...job, status: 'accepted' }],
        snapshots: [snapshot],
      });
      await capture('expired');
      await tapControl(page, /^Lena Hartmann/);
      await capture('changed');
      await tapControl(page, 'Update quote');
      await capture('confirmation');
    },
  },
  {
    name: 'storage-faults',
    async run(page, capture) {
      await openApp(
        page,
        { jobs: [buildJobOfVolume(20)] },
        { [getJobKey('1-damaged')]: '{', boxSizes: '{' },
      );
      await capture('unreadable');
      await tapControl(page, 'Reset');
      await capture('reset');
      await openApp(page, {}, buildScenario({ storageFault: 'read' }));
      await capture('startup');
      await openApp(page, {}, buildScenario({ storageFault: 'write' }));
      await tapControl(page, 'New job');
      await getField(page, 'Customer name').fill('Lena Hartmann');
      await capture('not-saved');
    },
  },
];
