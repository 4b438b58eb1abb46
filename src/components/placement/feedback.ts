import lowerFirst from 'lodash/lowerFirst';

import type { AuscultationSite } from '@/src/data/api';

import type { Answer } from './round';

export type Feedback = { title: string; message: string };

const AORTIC_ROOT_NOTE = 'A murmur that is loudest on the right suggests a dilated aortic root.';

/** Returns the site's name as it reads inside a sentence. */
function getSitePhrase(site: AuscultationSite): string {
  return site.id === 'erbs-point'
    ? site.name
    : `the ${lowerFirst(site.name.replace(/ \(.*\)$/, ''))}`;
}

/** `bestSite` is the correct site to describe: for a correct answer, the tapped one. */
export function getFeedback(
  { sound, tap, isCorrect }: Answer,
  bestSite: AuscultationSite,
): Feedback {
  if (isCorrect)
    return { title: `Correct: ${getSitePhrase(bestSite)}`, message: `${bestSite.landmark}.` };

  const location = `${getSitePhrase(bestSite)}: ${lowerFirst(bestSite.landmark)}.`;
  if (!tap.site) return { title: 'That is not a listening site', message: `Listen at ${location}` };

  const sentences = [
    sound.radiationSiteIds.includes(tap.site.id)
      ? `You can hear it here, but it is loudest at ${location}`
      : `Listen at ${location}`,
  ];
  if (sound.id === 'aortic-regurgitation' && tap.site.id === 'aortic')
    sentences.push(AORTIC_ROOT_NOTE);
  return { title: `That was ${getSitePhrase(tap.site)}`, message: sentences.join(' ') };
}
