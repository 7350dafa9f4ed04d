import fc from 'fast-check';
import { ACTIONS } from './actions';
import StressSession from './StressSession';

jest.useFakeTimers();

const ACTION_COUNT_PER_SEED = 500;
const SEED_COUNT = Number(process.env.STRESS_SEED_COUNT ?? 2);
const TIMEOUT_MS = 300_000;

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choice: fc.nat(),
});

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  `${ACTION_COUNT_PER_SEED} random actions from seed %d keep every invariant`,
  async seed => {
    const consoleError = jest.spyOn(console, 'error');
    const session = new StressSession();
    await session.launchApp();

    for (const { name, choice } of fc.sample(actionArbitrary, {
      seed,
      numRuns: ACTION_COUNT_PER_SEED,
      unbiased: true,
    })) {
      await ACTIONS[name].perform(session, choice);
      await session.renderAudio(17);
      session.checkLooperControls();
      session.checkNoLoopIsLost();
    }

    await session.checkNoNoteIsStuck();
    await session.checkEveryLoopLoads();
    expect(consoleError).not.toHaveBeenCalled();
  },
  TIMEOUT_MS,
);
