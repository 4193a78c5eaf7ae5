import fc from 'fast-check';

import { FAULTS } from '@/test/fakes/FakeStorage';

import { Simulation, type Step } from './Simulation';
import { USER_ACTIONS, type UserActionName } from './userActions';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const MAX_STEP_COUNT = 80;
const TIMEOUT_PER_SEQUENCE_MS = 2000;

/** Repeats raise the probability of the actions that the others depend on. */
const EVENTS: Step['event'][] = [
  ...(Object.keys(USER_ACTIONS) as UserActionName[]),
  ...Array<UserActionName>(4).fill('issueQuote'),
  ...Array<UserActionName>(2).fill('createJob'),
  'addRoom',
  'openJob',
  'signQuote',
  'restart',
  'damageDocument',
  'fillDatabase',
  'freeDatabase',
  'freeDatabase',
];

const faultArbitrary = fc.oneof(
  { weight: 16, arbitrary: fc.constant(null) },
  { weight: 2, arbitrary: fc.constant('reject' as const) },
  { weight: 3, arbitrary: fc.constantFrom(...FAULTS) },
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  event: fc.constantFrom(...EVENTS),
  choice: fc.nat(1000),
  faults: fc.array(faultArbitrary, { maxLength: 5 }),
  shouldCompleteAll: fc.boolean(),
});

it(
  `keeps every storage invariant through ${SEQUENCE_COUNT} sequences of actions, faults and restarts`,
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = new Simulation();
      for (const step of steps) await simulation.runStep(step);
      await simulation.finishSequence();
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
