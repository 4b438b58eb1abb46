import { assignSound, compareSetups } from '../setup';

const aortic = { siteId: 'aortic', soundId: 'normal-heart', volume: 6 };
const mitral = { siteId: 'mitral', soundId: 's3-gallop', volume: 7 };
const setup = { heartRate: 72, respRate: 14, settings: [aortic, mitral] };

test('the order of the settings is not a change', () => {
  expect(compareSetups(setup, { ...setup, settings: [mitral, aortic] }).count).toBe(0);
});

test('a rate, a volume and a silenced site are one change each', () => {
  const next = { ...setup, respRate: 20, settings: [{ ...mitral, volume: 8 }] };

  expect(compareSetups(setup, next)).toEqual({
    rateNames: ['respRate'],
    siteIds: ['mitral', 'aortic'],
    count: 3,
  });
});

test('assigning a sound replaces the setting of that site alone', () => {
  expect(assignSound(setup, ['aortic'], mitral).settings).toEqual([
    mitral,
    { siteId: 'aortic', soundId: 's3-gallop', volume: 7 },
  ]);
});
