import type { Page } from '@playwright/test';

import type { Scenario } from '@/dev/scenario/scenario';
import { buildJob, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { buildSubscription } from '@/test/builders/entitlements';
import { getText, openApp, tapControl } from '@/test/e2e/support/preview';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';
import type { Entitlement } from '@/types/billing';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildSubscriptionEndingIn(dayCount: number) {
  return buildSubscription({ expiresAt: new Date(Date.now() + dayCount * DAY_MS).toISOString() });
}

async function openAtJobLimit(page: Page, billingOutcome: Scenario['billingOutcome']) {
  await openApp(page, { jobs: [buildJob(), buildJob()] }, buildScenario({ billingOutcome }));
  await tapControl(page, 'New job');
}

async function openFromSettings(page: Page, entitlement: Entitlement) {
  await openApp(page, { entitlement });
  await tapControl(page, 'Settings');
  await tapControl(page, /^(Roomtally Pro|Free plan)/);
}

export const UPGRADE_SCENES: Scene[] = [
  {
    name: 'upgrade',
    isMain: true,
    async run(page, capture) {
      await openAtJobLimit(page, 'succeed');
      await capture('job-limit');
      await tapControl(page, 'Restore');
      await capture('nothing-to-restore');
      await tapControl(page, 'Continue');
      await capture('success');
    },
  },
  {
    name: 'upgrade-purchase',
    async run(page, capture) {
      for (const billingOutcome of ['cancel', 'fail'] as const) {
        await openAtJobLimit(page, billingOutcome);
        await tapControl(page, 'Continue');
        await capture(billingOutcome);
      }
      await openAtJobLimit(page, 'timeOut');
      await tapControl(page, 'Continue');
      await capture('pending');
      await getText(page, 'Needs a connection').waitFor();
      await capture('timeout');
    },
  },
  {
    name: 'upgrade-offers',
    async run(page, capture) {
      for (const billingOutcome of ['hang', 'offline', 'unavailable'] as const) {
        await openAtJobLimit(page, billingOutcome);
        await capture(billingOutcome);
      }
    },
  },
  {
    name: 'upgrade-plan',
    async run(page, capture) {
      const entitlements = {
        subscribed: buildSubscriptionEndingIn(20),
        'grace-period': buildSubscriptionEndingIn(-1),
        lapsed: buildSubscriptionEndingIn(-4),
        lifetime: LIFETIME_ENTITLEMENT,
      };
      for (const [stateName, entitlement] of Object.entries(entitlements)) {
        await openFromSettings(page, entitlement);
        await capture(stateName);
      }
    },
  },
  {
    name: 'legal',
    async run(page, capture) {
      await openAtJobLimit(page, 'succeed');
      await tapControl(page, 'Terms');
      await capture('terms');
      await tapControl(page, 'Back');
      await tapControl(page, 'Privacy');
      await capture('privacy');
    },
  },
];
