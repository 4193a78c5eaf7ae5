import { FREE_ENTITLEMENT } from '@/data/defaults';
import { canAddJob, canEditRateCard, getAccess } from '@/domain/entitlement/getAccess';
import { getPlanStatus } from '@/domain/entitlement/getPlanStatus';
import { buildRateCard, LIFETIME_ENTITLEMENT, TEST_NOW } from '@/test/builders';
import { buildSubscription } from '@/test/builders/entitlements';

const SUBSCRIPTION = buildSubscription({ expiresAt: '2027-02-01T10:00:00.000Z' });
const LAST_GRACE_INSTANT = '2027-02-04T10:00:00.000Z';
const FIRST_LAPSED_INSTANT = '2027-02-04T10:00:00.001Z';

describe('getAccess', () => {
  it('keeps Pro until exactly 3 days after expiresAt', () => {
    expect(getAccess(SUBSCRIPTION, new Date(LAST_GRACE_INSTANT)).isPro).toBe(true);
  });

  it('ends Pro 1 ms after the grace period', () => {
    expect(getAccess(SUBSCRIPTION, new Date(FIRST_LAPSED_INSTANT)).isPro).toBe(false);
  });

  it('gives no grace period once the store has reported the end of Pro', () => {
    expect(getAccess({ ...SUBSCRIPTION, isPro: false }, new Date(TEST_NOW)).isPro).toBe(false);
  });

  it('never expires a lifetime purchase', () => {
    expect(getAccess(LIFETIME_ENTITLEMENT, new Date('2127-01-01')).isPro).toBe(true);
  });
});

describe.each([
  ['Free', FREE_ENTITLEMENT],
  ['lapsed Pro', SUBSCRIPTION],
])('%s', (_name, entitlement) => {
  const access = getAccess(entitlement, new Date(FIRST_LAPSED_INSTANT));

  it('blocks a new job from a count of 2', () => {
    expect([1, 2, 5].map((jobCount) => canAddJob(access, jobCount))).toEqual([true, false, false]);
  });

  it('omits the logo and prints the footer line', () => {
    expect(access).toMatchObject({ printsLogo: false, printsFooterLine: true });
  });

  it('allows editing only the default rate card', () => {
    expect(canEditRateCard(access, buildRateCard({ isDefault: true }))).toBe(true);
    expect(canEditRateCard(access, buildRateCard({ isDefault: false }))).toBe(false);
  });

  it('forbids managing rate cards', () => {
    expect(access.canManageRateCards).toBe(false);
  });
});

describe('Pro', () => {
  const access = getAccess(SUBSCRIPTION, new Date(TEST_NOW));

  it('has no job limit', () => {
    expect(canAddJob(access, 1000)).toBe(true);
  });

  it('prints the logo and no footer line', () => {
    expect(access).toMatchObject({ printsLogo: true, printsFooterLine: false });
  });

  it('allows editing every rate card', () => {
    expect(canEditRateCard(access, buildRateCard({ isDefault: false }))).toBe(true);
  });
});

describe('getPlanStatus', () => {
  it.each([
    ['free', FREE_ENTITLEMENT, TEST_NOW],
    ['lifetime', LIFETIME_ENTITLEMENT, TEST_NOW],
    ['subscribed', SUBSCRIPTION, '2027-02-01T10:00:00.000Z'],
    ['gracePeriod', SUBSCRIPTION, '2027-02-01T10:00:00.001Z'],
    ['gracePeriod', SUBSCRIPTION, LAST_GRACE_INSTANT],
    ['lapsed', SUBSCRIPTION, FIRST_LAPSED_INSTANT],
  ])('returns %s (case %#)', (expectedKind, entitlement, now) => {
    expect(getPlanStatus(entitlement, new Date(now)).kind).toBe(expectedKind);
  });
});
