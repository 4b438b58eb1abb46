import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/src/components/ui';
import type { AuscultationSite } from '@/src/data/api';
import { type FamilyName, radii, spacing, useTheme } from '@/src/theme';

import { isNeckSite } from '../siteGroups';

type Props = {
  note: string | undefined;
  family: FamilyName;
  /** A site of this view that is outside the frame. Adds a button that moves there. */
  unframedSite: AuscultationSite | undefined;
  onSiteChange: (site: AuscultationSite) => void;
};

/** What floats over the manikin's bottom corners. */
export function ManikinFooter({ note, family, unframedSite, onSiteChange }: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  return (
    <>
      {note && (
        <View style={[styles.note, { backgroundColor }]}>
          <Text variant="captionStrong" tone={family} maxFontSizeMultiplier={1.4} tabular>
            {note}
          </Text>
        </View>
      )}
      {unframedSite && (
        <Button
          label={isNeckSite(unframedSite) ? 'Neck' : 'Abdomen'}
          icon={isNeckSite(unframedSite) ? 'arrow-up' : 'arrow-down'}
          family={family}
          compact
          onPress={() => onSiteChange(unframedSite)}
          style={styles.regionButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  regionButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
