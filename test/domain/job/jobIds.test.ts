import fc from 'fast-check';

import { createJobId, sortJobIds } from '@/domain/job/jobIds';
import { idSchema } from '@/types/primitives';

const dateArbitrary = fc.date({ min: new Date(0), noInvalidDate: true });

it('sorts job ids by creation time, newest first', () => {
  const property = fc.property(
    dateArbitrary,
    dateArbitrary,
    fc.uuid(),
    fc.uuid(),
    (olderDate, newerDate, olderUuid, newerUuid) => {
      fc.pre(olderDate < newerDate);
      const olderId = createJobId(olderDate, olderUuid);
      const newerId = createJobId(newerDate, newerUuid);

      expect(sortJobIds([olderId, newerId])).toEqual([newerId, olderId]);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('creates ids that the schema accepts', () => {
  const property = fc.property(dateArbitrary, fc.uuid(), (date, uuid) => {
    expect(idSchema.safeParse(createJobId(date, uuid)).success).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
