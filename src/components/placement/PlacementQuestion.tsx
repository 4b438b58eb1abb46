import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BodyToggles } from '@/src/components/shared/manikin/BodyToggles';
import { RegionButton } from '@/src/components/shared/manikin/examination/RegionButton';
import { ManikinLayout } from '@/src/components/shared/manikin/ManikinLayout';
import { ManikinNote } from '@/src/components/shared/manikin/ManikinNote';
import { ManikinTools } from '@/src/components/shared/manikin/ManikinTools';
import {
  getStartSite,
  listFramedSites,
  listSystemSites,
} from '@/src/components/shared/manikin/siteGroups';
import { SiteList } from '@/src/components/shared/manikin/SiteList';
import { useManikinPreferences } from '@/src/components/shared/manikin/useManikinPreferences';
import { ZoomableManikin } from '@/src/components/shared/manikin/view/ZoomableManikin';
import { SwitchRow, Text } from '@/src/components/ui';
import type { AuscultationSite, ManikinView, Sound } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import { usePlayback } from '@/src/hooks/usePlayback';
import { spacing, useIsSidebarLayout } from '@/src/theme';

import { FeedbackPanel } from './FeedbackPanel';
import { listAnswerMarkers, listHintMarkers } from './placementMarkers';
import { type Answer, gradeTap, type Tap } from './round';

type Props = {
  sound: Sound;
  /** Every site of both manikins. */
  allSites: AuscultationSite[];
  answer: Answer | undefined;
  isLast: boolean;
  onAnswer: (answer: Answer) => void;
  onNext: () => void;
};

/** The current sound of a round. Its initial view and frame are independent of the answer. */
export function PlacementQuestion({
  sound,
  allSites,
  answer,
  isLast,
  onAnswer,
  onNext,
}: Props): ReactElement {
  const [{ sex, showsAnatomy, showsPlacementHints }, updatePreferences] = useManikinPreferences();
  const [view, setView] = useState<ManikinView>('anterior');
  const [regionSite, setRegionSite] = useState<AuscultationSite>();
  const playback = usePlayback({ loop: true });
  const hasSidebar = useIsSidebarLayout();

  const sites = listSystemSites(allSites, sex, sound.category);
  const viewSites = sites.filter((site) => site.view === view);
  const primarySite = sites.find(({ id }) => id === sound.siteIds[0]) ?? sites[0];
  const getBestSite = ({ tap, isCorrect }: Answer): AuscultationSite =>
    (isCorrect && tap.site) || primarySite;
  const anchorSite = regionSite ?? getStartSite(sites, sound.category, 'anterior');
  const framedSites = listFramedSites(viewSites, sound.category, anchorSite);
  const unframedSite = viewSites.find((site) => !framedSites.includes(site));

  function handleTap(tap: Tap): void {
    if (answer) return;
    const newAnswer = gradeTap(sound, tap);
    const bestSite = getBestSite(newAnswer);
    void notificationAsync(
      newAnswer.isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
    playback.play(getClip(sound, { siteId: bestSite.id }));
    setView(bestSite.view);
    setRegionSite(bestSite);
    onAnswer(newAnswer);
  }

  function handleNext(): void {
    playback.stop();
    setView('anterior');
    setRegionSite(undefined);
    onNext();
  }

  const siteList = answer
    ? undefined
    : { sites, onSitePress: (site: AuscultationSite) => handleTap({ site }) };
  const hintMarkers = showsPlacementHints ? listHintMarkers(viewSites) : [];

  return (
    <ManikinLayout
      controls={
        <>
          <View accessible role="heading" aria-level={2} style={styles.prompt}>
            <Text tone="secondary">Where is this heard best?</Text>
            <Text variant="heading" testID="placement-sound">
              {sound.title}
            </Text>
          </View>
          <BodyToggles sites={sites} view={view} onViewChange={setView} />
        </>
      }
      manikin={
        <ZoomableManikin
          sex={sex}
          view={view}
          family="brand"
          overlays={{
            skeleton: showsAnatomy,
            organs: showsAnatomy && answer ? sound.category : undefined,
          }}
          sites={viewSites}
          framedSites={framedSites}
          frameKey={answer ? 'answered' : 'open'}
          markers={answer ? listAnswerMarkers(answer, getBestSite(answer), viewSites) : hintMarkers}
          onSitePress={(site) => handleTap({ site })}
          onMiss={(point) => handleTap({ miss: { view, point } })}
        >
          <ManikinTools family="brand" siteList={hasSidebar ? undefined : siteList} />
          {!answer && <ManikinNote text="Your first tap counts" family="brand" />}
          {unframedSite && (
            <RegionButton
              site={unframedSite}
              family="brand"
              onPress={() => setRegionSite(unframedSite)}
            />
          )}
        </ZoomableManikin>
      }
      panel={
        answer ? (
          <FeedbackPanel
            answer={answer}
            bestSite={getBestSite(answer)}
            playback={playback}
            isLast={isLast}
            onNext={handleNext}
          />
        ) : (
          <View style={styles.hintRow}>
            <SwitchRow
              title="Show hints"
              detail="Mark every listening site"
              value={showsPlacementHints}
              onChange={(value) => updatePreferences({ showsPlacementHints: value })}
            />
          </View>
        )
      }
      sidebar={siteList && <SiteList {...siteList} />}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { paddingBottom: spacing.xs },
  // The row brings its own padding.
  hintRow: { margin: -spacing.md },
});
