import { router, useLocalSearchParams } from 'expo-router';
import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Examination } from '@/src/components/shared/manikin/examination/Examination';
import { getBestPosition } from '@/src/components/shared/manikin/examination/position';
import type { SiteStatus } from '@/src/components/shared/manikin/examination/siteStatus';
import { listSystemSites } from '@/src/components/shared/manikin/siteGroups';
import { useIsShortLayout } from '@/src/components/shared/manikin/useIsShortLayout';
import { useManikinPreferences } from '@/src/components/shared/manikin/useManikinPreferences';
import { Banner, Text } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { usePlayback } from '@/src/hooks/usePlayback';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import { FindingPicker } from './FindingPicker';
import { filterAudibleSites, getHeardSound, getSiteStatus, type Patient } from './patient';

type Props = { catalog: SoundCatalog; normalSounds: Patient['normalSounds'] };

const STATUS_NOTES: Partial<Record<SiteStatus, string>> = {
  loudest: 'Loudest here',
  radiation: 'Radiates here',
  assigned: 'This site only',
};

/**
 * Free mode. The route's `soundId` parameter holds the patient's finding. A new `requestId` returns
 * to the finding's best site even if `soundId` is unchanged.
 */
export function FreeExamination({ catalog, normalSounds }: Props): ReactElement {
  const { soundId, requestId } = useLocalSearchParams<{ soundId?: string; requestId?: string }>();
  const [{ sex }] = useManikinPreferences();
  const isLocked = useIsContentLocked();
  const isShort = useIsShortLayout();
  const playback = usePlayback({ loop: true });

  const requestedSound = soundId ? catalog.soundsById[soundId] : undefined;
  const lockedSound = requestedSound && isLocked(requestedSound) ? requestedSound : undefined;
  const finding = lockedSound ? undefined : requestedSound;

  const [position, setPosition] = useState(() => getBestPosition(finding, catalog.sites));
  const [siteSounds, setSiteSounds] = useState<Record<string, Sound>>({});
  const requestKey = `${finding?.id}:${requestId}`;
  const [appliedRequestKey, setAppliedRequestKey] = useState(requestKey);
  if (requestKey !== appliedRequestKey) {
    setAppliedRequestKey(requestKey);
    setSiteSounds({});
    if (finding) setPosition(getBestPosition(finding, catalog.sites));
  }

  const patient: Patient = { finding, siteSounds: omitBy(siteSounds, isLocked), normalSounds };
  const heard = getHeardSound(patient, position);

  function selectFinding(sound: Sound): void {
    const bestPosition = getBestPosition(sound, catalog.sites);
    router.setParams({ soundId: sound.id });
    setPosition(bestPosition);
    setSiteSounds({});
    playback.play(
      getHeardSound({ finding: sound, siteSounds: {}, normalSounds }, bestPosition).clip,
    );
  }

  function selectSiteSound(sound: Sound): void {
    const nextSiteSounds = { ...siteSounds, [position.siteId]: sound };
    setSiteSounds(nextSiteSounds);
    playback.play(getHeardSound({ ...patient, siteSounds: nextSiteSounds }, position).clip);
  }

  function resetPatient(): void {
    router.setParams({ soundId: undefined });
    setSiteSounds({});
  }

  function getNote(): string | undefined {
    if (heard.sound.recording) return 'Real patient';
    const statusNote = STATUS_NOTES[getSiteStatus(patient, position.siteId)];
    if (statusNote) return statusNote;
    if (!finding && playback.status === 'paused') return 'Tap a site to listen';
    if (heard.sound === finding) return 'Not the best site';
    return finding?.recording ? 'Simulated' : undefined;
  }

  return (
    <Examination
      playback={playback}
      position={position}
      onPositionChange={setPosition}
      listSites={(category) =>
        filterAudibleSites(patient, listSystemSites(catalog.sites, sex, category), category)
      }
      getClip={(clipPosition) => getHeardSound(patient, clipPosition).clip}
      getSiteStatus={(siteId) => getSiteStatus(patient, siteId)}
      soundTitle={heard.title}
      note={getNote()}
      banner={
        lockedSound && (
          <Banner
            icon="lock-outline"
            message={`${isShort ? 'That sound' : lockedSound.title} needs Premium.`}
            action={{ label: 'Unlock', onPress: () => router.push('/paywall') }}
          />
        )
      }
      credit={
        heard.sound.recording && (
          <Text variant="caption" tone="secondary" style={styles.credit}>
            {`${heard.sound.recording.credit.source} · ${heard.sound.recording.credit.license}`}
          </Text>
        )
      }
      action={
        <FindingPicker
          sounds={catalog.sounds}
          category={position.category}
          siteName={catalog.sitesById[position.siteId]?.shortName ?? 'This site'}
          findingId={finding?.id}
          siteSoundId={siteSounds[position.siteId]?.id}
          onFindingSelect={selectFinding}
          onSiteSoundSelect={selectSiteSound}
          onReset={finding || !isEmpty(siteSounds) ? resetPatient : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  credit: { flex: 1, paddingLeft: spacing.xs },
});
