import { buildSite, buildSound } from '@/src/testing/soundFixtures';

import { getFeedback } from '../feedback';
import { createRound, gradeTap } from '../round';

const buildSounds = (count: number) =>
  Array.from({ length: count }, (_, index) => buildSound(`sound-${index}`));
const aortic = buildSite('aortic', 'Aortic area');
const mitral = buildSite('mitral', 'Mitral area (apex)', { landmark: 'Below the breast' });
const erbsPoint = buildSite('erbs-point', "Erb's point");

describe('createRound', () => {
  test('draws 10 different sounds', () => {
    expect(new Set(createRound(buildSounds(30))).size).toBe(10);
  });

  test('fills a round from fewer sounds', () => {
    expect(createRound(buildSounds(3))).toHaveLength(10);
  });

  test('starts with the requested sound', () => {
    expect(createRound(buildSounds(30), 'sound-17')[0].id).toBe('sound-17');
  });
});

describe('feedback', () => {
  test('accepts any primary site', () => {
    expect(
      gradeTap(buildSound('s3', { siteIds: ['aortic', 'mitral'] }), { site: mitral }).isCorrect,
    ).toBe(true);
  });

  test('names the tapped site and gives the landmark of the correct one', () => {
    expect(getFeedback(gradeTap(buildSound('s3'), { site: aortic }), mitral)).toEqual({
      title: 'That was the aortic area',
      message: 'Listen at the mitral area: below the breast.',
    });
  });

  test('says that a radiation site is audible but not loudest', () => {
    const answer = gradeTap(buildSound('s3', { radiationSiteIds: ['aortic'] }), { site: aortic });

    expect(getFeedback(answer, mitral).message).toBe(
      'You can hear it here, but it is loudest at the mitral area: below the breast.',
    );
  });

  test('mentions the aortic root for aortic regurgitation at the aortic area', () => {
    const answer = gradeTap(buildSound('aortic-regurgitation', { siteIds: ['erbs-point'] }), {
      site: aortic,
    });

    expect(getFeedback(answer, erbsPoint).message).toBe(
      "Listen at Erb's point: beside the sternum. A murmur that is loudest on the right suggests a dilated aortic root.",
    );
  });

  test('explains how to reach the mitral area of the female manikin', () => {
    const site = { ...mitral, manikinSex: 'female' as const };

    expect(getFeedback(gradeTap(buildSound('s3'), { site }), site)).toEqual({
      title: 'Correct: the mitral area',
      message: 'Below the breast. Ask her to lift the breast, and listen beneath it.',
    });
  });
});
