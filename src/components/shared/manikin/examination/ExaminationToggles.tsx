import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import { SegmentedControl } from '@/src/components/ui';
import type { Category } from '@/src/data/api';
import { spacing, useIsLargeText } from '@/src/theme';

import { BodyToggles } from '../BodyToggles';
import { useIsShortLayout } from '../useIsShortLayout';
import { BodySheetButton } from './BodySheetButton';

type Props = ComponentProps<typeof BodyToggles> & {
  category: Category;
  onCategoryChange: (category: Category) => void;
};

/** The body system, then the manikin and its side. Without Male and Female they can share a row. */
export function ExaminationToggles({
  category,
  onCategoryChange,
  ...bodyProps
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const isShort = useIsShortLayout();
  return (
    <View style={styles.toggles}>
      <SegmentedControl
        label="Body system"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={onCategoryChange}
        style={styles.systems}
      />
      {isShort ? (
        <BodySheetButton family={category} {...bodyProps} />
      ) : (
        <View style={bodyProps.isSexFixed && !isLargeText ? styles.side : styles.fullRow}>
          <BodyToggles {...bodyProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  systems: { flexGrow: 2, flexBasis: 220 },
  side: { flexGrow: 1, flexBasis: 110 },
  fullRow: { flexBasis: '100%' },
});
