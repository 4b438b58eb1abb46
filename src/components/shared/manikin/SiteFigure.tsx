import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/src/components/ui';
import type { AuscultationSite, Category } from '@/src/data/api';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing, useTheme } from '@/src/theme';

import { CatalogFallback } from './CatalogFallback';
import { describeBody, VIEWS } from './siteGroups';
import { BodyImage } from './view/BodyImage';
import {
  ARTWORK_HEIGHT,
  ARTWORK_WIDTH,
  frameSites,
  getSitePoint,
  toViewportPoint,
} from './view/geometry';
import { Marker, MARKER_BOX_SIZE } from './view/Marker';
import { SideMarks } from './view/SideMarks';

type Props = { siteIds: string[] };

/** A still picture of the given sites, numbered and named. Each view that has any gets its own. */
export function SiteFigure({ siteIds }: Props): ReactElement {
  const catalog = useSoundCatalog();
  if (catalog.status !== 'ready') return <CatalogFallback catalog={catalog} />;

  const sites = siteIds.flatMap((id) =>
    catalog.sites.filter((site) => site.id === id && site.manikinSex === 'male'),
  );
  // Selects the color and the organs.
  const sharedCategory = sites
    .at(0)
    ?.categories.find((name) => sites.every((site) => site.categories.includes(name)));
  return (
    <View style={styles.figures}>
      {VIEWS.map((view) => sites.filter((site) => site.view === view))
        .filter((viewSites) => viewSites.length > 0)
        .map((viewSites) => (
          <ViewFigure key={viewSites[0].view} sites={viewSites} category={sharedCategory} />
        ))}
    </View>
  );
}

type ViewFigureProps = { sites: AuscultationSite[]; category: Category | undefined };

function ViewFigure({ sites, category }: ViewFigureProps): ReactElement {
  const family = category ?? 'brand';
  const backgroundColor = useTheme().families[family].tint;
  const [size, handleLayout] = useLayoutSize();
  const camera = size && frameSites(sites, size);
  const { manikinSex, view } = sites[0];
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={describeBody(manikinSex, view)}
        onLayout={handleLayout}
        style={[styles.picture, { backgroundColor }]}
      >
        {camera && (
          <View
            style={[
              styles.positioned,
              {
                left: camera.x,
                top: camera.y,
                width: ARTWORK_WIDTH * camera.scale,
                height: ARTWORK_HEIGHT * camera.scale,
              },
            ]}
          >
            <BodyImage
              sex={manikinSex}
              view={view}
              overlays={{ organs: category, skeleton: true }}
            />
          </View>
        )}
        {camera &&
          sites.map((site, index) => {
            const { x, y } = toViewportPoint(getSitePoint(site), camera);
            return (
              <View
                key={site.id}
                style={[
                  styles.positioned,
                  { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2 },
                ]}
              >
                <Marker family={family} shape="dot" text={`${index + 1}`} />
              </View>
            );
          })}
        <SideMarks view={view} />
      </View>
      <View style={styles.legend}>
        {sites.map((site, index) => (
          <View key={site.id} accessible style={styles.legendRow}>
            <Text variant="label" tone={family} tabular>
              {index + 1}
            </Text>
            <View style={styles.legendText}>
              <Text variant="label">{site.shortName}</Text>
              <Text variant="caption" tone="secondary">
                {site.landmark}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { height: 320, overflow: 'hidden' },
  positioned: { position: 'absolute' },
  legend: { gap: spacing.md, padding: spacing.lg },
  legendRow: { flexDirection: 'row', gap: spacing.md },
  legendText: { flex: 1 },
});
