import {
  type AuscultationSite,
  type Sound,
  useListSitesQuery,
  useListSoundsQuery,
} from '@/src/data/api';
import {
  selectSites,
  selectSitesById,
  selectSounds,
  selectSoundsById,
} from '@/src/data/sounds/soundCatalogSlice';

import { type CatalogStatus, getCatalogStatus } from './catalogStatus';
import { useAppSelector } from './useStore';

export type SoundCatalog = {
  sounds: Sound[];
  soundsById: Partial<Record<string, Sound>>;
  sites: AuscultationSite[];
  sitesById: Partial<Record<string, AuscultationSite>>;
  status: CatalogStatus;
  error: unknown;
  refetch: () => void;
};

const EMPTY_LIST: never[] = [];

/** Returns the stored sounds and sites, and refreshes them from the server. */
export function useSoundCatalog(): SoundCatalog {
  const soundsQuery = useListSoundsQuery();
  const sitesQuery = useListSitesQuery();
  const sounds = useAppSelector(selectSounds);
  const sites = useAppSelector(selectSites);
  const error = soundsQuery.error ?? sitesQuery.error;
  return {
    sounds: sounds ?? EMPTY_LIST,
    soundsById: useAppSelector(selectSoundsById),
    sites: sites ?? EMPTY_LIST,
    sitesById: useAppSelector(selectSitesById),
    status: getCatalogStatus(sounds !== null && sites !== null, [soundsQuery, sitesQuery]),
    error,
    refetch: () => {
      void soundsQuery.refetch();
      void sitesQuery.refetch();
    },
  };
}

export function useSound(soundId: string | null | undefined): Sound | undefined {
  const { soundsById } = useSoundCatalog();
  return soundId ? soundsById[soundId] : undefined;
}
