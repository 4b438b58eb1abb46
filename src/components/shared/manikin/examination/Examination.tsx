import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHESTPIECE_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import { Badge, SegmentedControl } from '@/src/components/ui';
import type { AuscultationSite, Category, ManikinView } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';
import type { Playback } from '@/src/hooks/usePlayback';
import { spacing, useIsLargeText, useIsSidebarLayout } from '@/src/theme';

import { ManikinLayout } from '../ManikinLayout';
import { ManikinNote } from '../ManikinNote';
import { ManikinTools } from '../ManikinTools';
import { getStartSite, listFramedSites } from '../siteGroups';
import { SiteList, type SiteListProps } from '../SiteList';
import { useManikinPreferences } from '../useManikinPreferences';
import { getSitePoint } from '../view/geometry';
import { ZoomableManikin } from '../view/ZoomableManikin';
import { ExaminationToggles } from './ExaminationToggles';
import { type Position, SYSTEM_CHESTPIECES } from './position';
import { RegionButton } from './RegionButton';
import { SitePlayer } from './SitePlayer';
import { type SiteStatus, statusAppearances } from './siteStatus';
import { usePreloadedClips } from './usePreloadedClips';

type Props = {
  playback: Playback;
  position: Position;
  onPositionChange: (position: Position) => void;
  isSexFixed?: boolean;
  /** Returns at least one site, of the manikin that is shown. */
  listSites: (category: Category) => AuscultationSite[];
  getClip: (position: Position) => Clip;
  getSiteStatus: (siteId: string) => SiteStatus;
  /** Names the current sound. Without it the waveform has no labels either. */
  soundTitle?: string;
  /** A few words over the manikin's bottom left corner. */
  note?: string;
  /** A banner above the controls. On a short phone the manikin shrinks to make room for it. */
  banner?: ReactNode;
  /** Shown above the toggles. */
  extraControls?: ReactNode;
  /** Shown beside Bell and Diaphragm. */
  action?: ReactNode;
  /** A real recording's credit. It replaces Bell and Diaphragm, which a recording lacks. */
  credit?: ReactNode;
};

/** A patient's clips share one beat and breath schedule. */
const KEEP_POSITION = { keepPosition: true };

/** A stethoscope on a patient: the manikin, its controls and the player. */
export function Examination({
  playback,
  position,
  onPositionChange,
  isSexFixed,
  listSites,
  getClip,
  getSiteStatus,
  soundTitle,
  note,
  banner,
  extraControls,
  action,
  credit,
}: Props): ReactElement {
  const [{ showsAnatomy }] = useManikinPreferences();
  const hasSidebar = useIsSidebarLayout();
  const isLargeText = useIsLargeText();
  const { category } = position;
  const sites = listSites(category);
  const site = sites.find(({ id }) => id === position.siteId) ?? sites[0];
  const viewSites = sites.filter(({ view }) => view === site.view);
  const framedSites = listFramedSites(viewSites, category, site);
  const unframedSite = viewSites.find((viewSite) => !framedSites.includes(viewSite));

  const clip = getClip({ ...position, siteId: site.id });
  const { audioUrl, soundId } = clip;
  const { select } = playback;
  useEffect(() => select({ audioUrl, soundId }, KEEP_POSITION), [select, audioUrl, soundId]);
  usePreloadedClips(
    playback.preload,
    framedSites.map(({ id }) => getClip({ ...position, siteId: id })),
  );

  function selectSite({ id }: AuscultationSite): void {
    onPositionChange({ ...position, siteId: id });
  }

  function playSite(nextSite: AuscultationSite): void {
    playback.play(getClip({ ...position, siteId: nextSite.id }), KEEP_POSITION);
    selectSite(nextSite);
  }

  function changeView(view: ManikinView): void {
    selectSite(getStartSite(sites, category, view));
  }

  function changeCategory(nextCategory: Category): void {
    if (nextCategory === category) return;
    const startSite = getStartSite(listSites(nextCategory), nextCategory, site.view);
    const chestpieces = SYSTEM_CHESTPIECES[nextCategory];
    const chestpiece = chestpieces.includes(position.chestpiece)
      ? position.chestpiece
      : chestpieces[0];
    onPositionChange({ category: nextCategory, siteId: startSite.id, chestpiece });
  }

  function renderStatus({ id }: AuscultationSite): ReactElement | undefined {
    if (id === site.id) return <Badge label="Here" icon="stethoscope" family={category} />;
    const { label } = statusAppearances[getSiteStatus(id)];
    return label ? <Badge label={label} /> : undefined;
  }

  const siteList: SiteListProps = { sites, onSitePress: playSite, renderStatus };
  const markers = viewSites.map((viewSite) => ({
    id: viewSite.id,
    point: getSitePoint(viewSite),
    family: category,
    ...statusAppearances[getSiteStatus(viewSite.id)].marker,
  }));

  return (
    <ManikinLayout
      banner={banner}
      controls={
        <>
          {extraControls}
          <ExaminationToggles
            category={category}
            onCategoryChange={changeCategory}
            sites={sites}
            view={site.view}
            isSexFixed={isSexFixed}
            onViewChange={changeView}
          />
        </>
      }
      manikin={
        <ZoomableManikin
          sex={site.manikinSex}
          view={site.view}
          family={category}
          overlays={showsAnatomy ? { organs: category, skeleton: true } : {}}
          sites={viewSites}
          framedSites={framedSites}
          markers={markers}
          stethoscopeSite={site}
          onSitePress={playSite}
        >
          <ManikinTools family={category} siteList={hasSidebar ? undefined : siteList} />
          {note && <ManikinNote text={note} family={category} />}
          {unframedSite && (
            <RegionButton
              site={unframedSite}
              family={category}
              onPress={() => selectSite(unframedSite)}
            />
          )}
        </ZoomableManikin>
      }
      panel={
        <>
          <SitePlayer
            playback={playback}
            clip={clip}
            site={site}
            framedSites={framedSites}
            category={category}
            soundTitle={soundTitle}
          />
          <View style={styles.actions}>
            {credit ?? (
              <SegmentedControl
                label="Chestpiece"
                options={CHESTPIECE_OPTIONS}
                value={position.chestpiece}
                onChange={(chestpiece) => onPositionChange({ ...position, chestpiece })}
                style={[styles.chestpiece, isLargeText && styles.fullRow]}
              />
            )}
            {action}
          </View>
        </>
      }
      sidebar={<SiteList {...siteList} />}
    />
  );
}

const styles = StyleSheet.create({
  fullRow: { flexBasis: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  chestpiece: { flexGrow: 1, flexBasis: 176 },
});
