import type { MarkerAppearance } from '../view/Marker';

/** What is known about a site. `unmarked` tells the learner nothing. */
export type SiteStatus = 'unmarked' | 'heard' | 'loudest' | 'radiation' | 'finding' | 'assigned';

type StatusAppearance = { label?: string; marker: Omit<MarkerAppearance, 'family'> };

export const statusAppearances: Record<SiteStatus, StatusAppearance> = {
  unmarked: { marker: { shape: 'ring' } },
  heard: { label: 'Heard', marker: { shape: 'dot', icon: 'check' } },
  loudest: { label: 'Loudest', marker: { shape: 'dot', icon: 'volume-high', hasHalo: true } },
  radiation: { label: 'Radiates', marker: { shape: 'dot', icon: 'volume-medium' } },
  finding: { label: 'Finding', marker: { shape: 'dot', icon: 'volume-high', hasHalo: true } },
  assigned: { label: 'Your pick', marker: { shape: 'dot', icon: 'pin' } },
};
