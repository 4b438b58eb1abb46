import type { AuscultationSite, Category, ManikinSex, ManikinView } from '@/src/data/api';

export const VIEWS: ManikinView[] = ['anterior', 'posterior'];

export const viewNames: Record<ManikinView, string> = { anterior: 'Front', posterior: 'Back' };
export const sexNames: Record<ManikinSex, string> = { male: 'Male', female: 'Female' };

/** Where an examination customarily starts, on the front and then on the back. */
const START_SITE_IDS: Record<Category, string[]> = {
  cardiac: ['aortic', 'lung-posterior-upper-left'],
  pulmonary: ['lung-anterior-upper-right', 'lung-posterior-apex-right'],
  bowel: ['abdomen-rlq'],
  bruit: ['carotid-right', 'flank-right'],
};

/** The `y` between the neck's and the abdomen's arteries. */
const NECK_LIMIT_Y = 0.3;

export function describeBody(sex: ManikinSex, view: ManikinView): string {
  return `${sexNames[sex]} manikin, ${viewNames[view].toLowerCase()}`;
}

/** Returns one body system's sites on one manikin, in both views. */
export function listSystemSites(
  sites: AuscultationSite[],
  sex: ManikinSex,
  category: Category,
): AuscultationSite[] {
  return sites.filter((site) => site.manikinSex === sex && site.categories.includes(category));
}

/** Returns where to start among `sites`: in `view` if it has any of them. `sites` must not be empty. */
export function getStartSite(
  sites: AuscultationSite[],
  category: Category,
  view: ManikinView,
): AuscultationSite {
  const viewSites = sites.filter((site) => site.view === view);
  const candidates = viewSites.length > 0 ? viewSites : sites;
  return candidates.find((site) => START_SITE_IDS[category].includes(site.id)) ?? candidates[0];
}

export function isNeckSite(site: AuscultationSite): boolean {
  return site.y < NECK_LIMIT_Y;
}

/**
 * Returns the sites of one view that share a frame with `anchor`. The arteries span the whole torso,
 * where their markers would overlap, so the neck and the abdomen are framed separately.
 */
export function listFramedSites(
  viewSites: AuscultationSite[],
  category: Category,
  anchor: AuscultationSite,
): AuscultationSite[] {
  if (category !== 'bruit' || viewSites[0]?.view !== anchor.view) return viewSites;
  return viewSites.filter((site) => isNeckSite(site) === isNeckSite(anchor));
}
