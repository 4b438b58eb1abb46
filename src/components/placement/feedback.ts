import lowerFirst from 'lodash/lowerFirst';

import type { AuscultationSite } from '@/src/data/api';

import type { Answer } from './round';

type Feedback = { title: string; message: string };

const AORTIC_ROOT_NOTE = 'A murmur that is loudest on the right suggests a dilated aortic root.';
const BREAST_NOTE = 'Ask her to lift the breast, and listen beneath it.';

/** Returns the site's name as it reads inside a sentence. */
function getSitePhrase(site: AuscultationSite): string {
  return site.id === 'erbs-point'
    ? site.name
    : `the ${lowerFirst(site.name.replace(/ \(.*\)$/, ''))}`;
}

function getTitle({ tap, isCorrect }: Answer): string {
  if (!tap.site) return 'That is not a listening site';
  return `${isCorrect ? 'Correct:' : 'That was'} ${getSitePhrase(tap.site)}`;
}

function describeBestSite({ sound, tap, isCorrect }: Answer, bestSite: AuscultationSite): string {
  if (isCorrect) return `${bestSite.landmark}.`;
  const isRadiationSite = tap.site && sound.radiationSiteIds.includes(tap.site.id);
  const opening = isRadiationSite ? 'You can hear it here, but it is loudest at' : 'Listen at';
  return `${opening} ${getSitePhrase(bestSite)}: ${lowerFirst(bestSite.landmark)}.`;
}

/** `bestSite` is the correct site to describe: for a correct answer, the tapped one. */
export function getFeedback(answer: Answer, bestSite: AuscultationSite): Feedback {
  const sentences = [describeBestSite(answer, bestSite)];
  if (answer.sound.id === 'aortic-regurgitation' && answer.tap.site?.id === 'aortic')
    sentences.push(AORTIC_ROOT_NOTE);
  if (bestSite.id === 'mitral' && bestSite.manikinSex === 'female') sentences.push(BREAST_NOTE);
  return { title: getTitle(answer), message: sentences.join(' ') };
}
