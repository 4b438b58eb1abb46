import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui';
import type { AuscultationSite } from '@/src/data/api';
import { type FamilyName, radii, spacing } from '@/src/theme';

import { isNeckSite } from '../siteGroups';
import { useIsShortLayout } from '../useIsShortLayout';

type Props = { site: AuscultationSite; family: FamilyName; onPress: () => void };

/** Leads to the region of `site`, which is outside the current frame. */
export function RegionButton({ site, family, onPress }: Props): ReactElement {
  const icon = isNeckSite(site) ? 'arrow-up' : 'arrow-down';
  // With its icon, the button would cover a femoral site of the smaller manikin.
  const isShort = useIsShortLayout();
  return (
    <Button
      label={isNeckSite(site) ? 'Neck' : 'Abdomen'}
      icon={isShort ? undefined : icon}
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
