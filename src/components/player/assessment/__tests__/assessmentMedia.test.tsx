import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { buildDetail } from '@/src/testing/lessonFixtures';
import {
  advanceTime,
  assessment,
  ATTEMPT_ROUTE,
  buildBlock,
  MINUTE_MS,
  startAssessment,
} from '@/src/testing/renderAssessment';

describe('with four questions', () => {
  const blocks = ['q1', 'q2', 'q3', 'q4'].map(buildBlock);
  const urls = blocks.flatMap(({ audioUrls }) => audioUrls);
  const detail = buildDetail(assessment, { assessmentBlocks: blocks, remainingMs: 10 * MINUTE_MS });
  const routes = { 'POST /attempts/start': detail, [ATTEMPT_ROUTE]: detail };
  const listCachedUrls = (store) => Object.keys(selectCachedFiles(store.getState()));

  test('downloads the audio of the current and the next question at once', async () => {
    const { store } = await startAssessment(routes);
    await flushFrames();

    expect(listCachedUrls(store)).toEqual(urls.slice(0, 2));
  });

  test('downloads one more file after 30 s', async () => {
    const { store } = await startAssessment(routes);

    await advanceTime(30_000);

    expect(listCachedUrls(store)).toEqual(urls.slice(0, 3));
  });

  test('a step change does not restart the prefetch interval', async () => {
    const { store } = await startAssessment(routes);
    await advanceTime(20_000);
    await pressControl('Skip');

    await advanceTime(10_000);

    expect(listCachedUrls(store)).toEqual(urls);
  });

  test('a failed prefetch is retried after the later files', async () => {
    const { store } = await startAssessment(routes);
    await flushFrames();
    fakeDownload.mockRejectedValueOnce(new Error('Connection reset'));

    await advanceTime(30_000);
    await advanceTime(30_000);
    await advanceTime(30_000);

    expect(listCachedUrls(store)).toEqual([urls[0], urls[1], urls[3], urls[2]]);
  });
});

test('deletes its audio from the device when it ends', async () => {
  const { store } = await startAssessment();
  await advanceTime(30_000);
  expect(Object.keys(selectCachedFiles(store.getState()))).toHaveLength(2);

  await advanceTime(20_000);

  expect(selectCachedFiles(store.getState())).toEqual({});
});
