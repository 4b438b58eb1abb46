import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RegionButton } from '@/src/components/shared/manikin/examination/RegionButton';
import { ManikinTools } from '@/src/components/shared/manikin/ManikinTools';
import {
  getStartSite,
  listFramedSites,
  viewNames,
} from '@/src/components/shared/manikin/siteGroups';
import { useManikinPreferences } from '@/src/components/shared/manikin/useManikinPreferences';
import { getSitePoint } from '@/src/components/shared/manikin/view/geometry';
import {
  type ManikinMarker,
  ZoomableManikin,
} from '@/src/components/shared/manikin/view/ZoomableManikin';
import { Badge, ChipRow, EmptyState, IconButton } from '@/src/components/ui';
import type { AuscultationSite, Category } from '@/src/data/api';
import { findSetting } from '@/src/data/simulator/setup';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { CATEGORIES, categoryNames, radii, spacing, useTheme } from '@/src/theme';

import type { ScenarioEditor } from '../useScenarioEditor';
import { SitePanel } from './SitePanel';
import type { SiteSelection } from './SiteSoundSheet';

type Props = {
  editor: ScenarioEditor;
  siteId: string;
  onSelectSite: (siteId: string) => void;
  onOpenPicker: (selection: SiteSelection) => void;
};

/** A site has one speaker, so a shared site is listed once, under its last system in `CATEGORIES`. */
function getBodySystem({ categories }: AuscultationSite): Category {
  return CATEGORIES.findLast((category) => categories.includes(category)) ?? 'cardiac';
}

export function SiteEditor({ editor, siteId, onSelectSite, onOpenPicker }: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  const [{ sex, showsAnatomy }] = useManikinPreferences();
  const sites = useSoundCatalog().sites.filter(
    ({ id, manikinSex }) => manikinSex === sex && editor.siteIds.includes(id),
  );
  const site = sites.find(({ id }) => id === siteId) ?? sites.at(0);
  if (!site) {
    return (
      <EmptyState
        icon="volume-off"
        title="No listening sites"
        message="This manikin reports no site that Bellside knows. Check it, then reconnect."
      />
    );
  }

  const category = getBodySystem(site);
  const listSites = (system: Category): AuscultationSite[] =>
    sites.filter((candidate) => getBodySystem(candidate) === system);
  const systemSites = listSites(category);
  const viewSites = systemSites.filter(({ view }) => view === site.view);
  const framedSites = listFramedSites(viewSites, category, site);
  const unframedSite = viewSites.find((other) => !framedSites.includes(other));
  const oppositeSite = systemSites.find(({ view }) => view !== site.view);
  const selectSite = ({ id }: AuscultationSite): void => onSelectSite(id);
  const isUnsent = (id: string): boolean => editor.unsentChanges?.siteIds.includes(id) ?? false;

  function getMarkerAppearance(id: string): Pick<ManikinMarker, 'family' | 'icon' | 'text'> {
    if (isUnsent(id)) return { family: 'warning', icon: 'pencil' };
    const setting = findSetting(editor.setup, id);
    return setting
      ? { family: category, text: String(setting.volume) }
      : { family: 'neutral', icon: 'volume-off' };
  }

  const markers = viewSites.map((viewSite): ManikinMarker => {
    const isSelected = viewSite === site;
    return {
      id: viewSite.id,
      point: getSitePoint(viewSite),
      shape: isSelected ? 'badge' : 'dot',
      hasHalo: isSelected,
      ...getMarkerAppearance(viewSite.id),
    };
  });

  return (
    <View style={styles.editor}>
      <ChipRow
        label="Body system"
        options={CATEGORIES.filter((system) => listSites(system).length > 0).map((value) => ({
          value,
          label: categoryNames[value],
        }))}
        value={category}
        onChange={(system) => selectSite(getStartSite(listSites(system), system, site.view))}
      />
      <View style={[styles.card, { backgroundColor }]}>
        <ZoomableManikin
          sex={sex}
          view={site.view}
          family={category}
          overlays={showsAnatomy ? { organs: category, skeleton: true } : {}}
          sites={viewSites}
          framedSites={framedSites}
          markers={markers}
          onSitePress={selectSite}
          style={styles.manikin}
        >
          <ManikinTools
            family={category}
            siteList={{
              sites: systemSites,
              onSitePress: selectSite,
              renderStatus: ({ id }) =>
                isUnsent(id) ? <Badge family="warning" label="Unsent" /> : undefined,
            }}
          />
          {unframedSite && (
            <RegionButton
              site={unframedSite}
              family={category}
              onPress={() => selectSite(unframedSite)}
            />
          )}
          {oppositeSite && (
            <IconButton
              variant="primary"
              label={`Show ${viewNames[oppositeSite.view].toLowerCase()}`}
              icon="rotate-3d-variant"
              family={category}
              onPress={() => selectSite(getStartSite(systemSites, category, oppositeSite.view))}
              style={styles.turnButton}
            />
          )}
        </ZoomableManikin>
        <SitePanel
          editor={editor}
          site={site}
          category={category}
          isUnsent={isUnsent(site.id)}
          onOpenPicker={() =>
            onOpenPicker({ site, category, systemSiteIds: systemSites.map(({ id }) => id) })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, gap: spacing.sm },
  card: { flexGrow: 1, borderRadius: radii.card, overflow: 'hidden' },
  // The least height at which the side marks clear the tools.
  manikin: { minHeight: 232 },
  turnButton: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
