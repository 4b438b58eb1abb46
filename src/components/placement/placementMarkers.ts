import { getSitePoint } from '@/src/components/shared/manikin/view/geometry';
import type { ManikinMarker } from '@/src/components/shared/manikin/view/ZoomableManikin';
import type { AuscultationSite } from '@/src/data/api';

import type { Answer } from './round';

const WRONG_APPEARANCE = { family: 'error', shape: 'badge', icon: 'close', hasHalo: true } as const;

export function listHintMarkers(viewSites: AuscultationSite[]): ManikinMarker[] {
  return viewSites.map((site) => ({
    id: `hint-${site.id}`,
    point: getSitePoint(site),
    family: 'brand',
    shape: 'ring',
  }));
}

/** Marks the correct sites of one view green, `bestSite` largest, and a wrong tap on that view red. */
export function listAnswerMarkers(
  { sound, tap, isCorrect }: Answer,
  bestSite: AuscultationSite,
  viewSites: AuscultationSite[],
): ManikinMarker[] {
  const markers = viewSites
    .filter((site) => sound.siteIds.includes(site.id))
    .map((site): ManikinMarker => {
      const isBest = site.id === bestSite.id;
      return {
        id: `correct-${site.id}`,
        point: getSitePoint(site),
        family: 'success',
        shape: isBest ? 'badge' : 'dot',
        icon: 'check',
        hasHalo: isBest,
      };
    });
  if (isCorrect) return markers;

  const wrongSite = viewSites.find((site) => site.id === tap.site?.id);
  if (wrongSite)
    return [
      { id: `wrong-${wrongSite.id}`, point: getSitePoint(wrongSite), ...WRONG_APPEARANCE },
      ...markers,
    ];
  if (tap.miss?.view === viewSites[0].view)
    return [{ id: 'miss', point: tap.miss.point, ...WRONG_APPEARANCE }, ...markers];
  return markers;
}
