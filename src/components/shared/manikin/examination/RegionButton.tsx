import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui';
import type { AuscultationSite } from '@/src/data/api';
import { type FamilyName, radii, spacing } from '@/src/theme';

import { isNeckSite } from '../siteGroups';

type Props = { site: AuscultationSite; family: FamilyName; onPress: () => void };

/** Leads to the region of `site`, which is outside the current frame. */
export function RegionButton({ site, family, onPress }: Props): ReactElement {
  return (
    <Button
      label={isNeckSite(site) ? 'Neck' : 'Abdomen'}
      icon={isNeckSite(site) ? 'arrow-up' : 'arrow-down'}
      family={family}
      compact
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, borderRadius: radii.pill },
});
