import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import type { AuscultationSite } from '@/src/data/api';
import { spacing } from '@/src/theme';

import { viewNames, VIEWS } from './siteGroups';

export type SiteListProps = {
  sites: AuscultationSite[];
  onSitePress: (site: AuscultationSite) => void;
  /** Says in words what the site's marker shows. */
  renderStatus?: (site: AuscultationSite) => ReactElement | undefined;
};

/** The equivalent of tapping the manikin, for screen readers and keyboards. */
export function SiteList({ sites, onSitePress, renderStatus }: SiteListProps): ReactElement {
  return (
    <View style={styles.list}>
      {VIEWS.filter((view) => sites.some((site) => site.view === view)).map((view) => (
        <Fragment key={view}>
          <SectionLabel>{viewNames[view]}</SectionLabel>
          <RowGroup>
            {sites
              .filter((site) => site.view === view)
              .map((site) => (
                <ListRow
                  key={site.id}
                  title={site.shortName}
                  detail={site.landmark}
                  trailing={renderStatus?.(site)}
                  hidesChevron
                  onPress={() => onSitePress(site)}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
