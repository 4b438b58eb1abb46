import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/src/components/ui';
import type { AuscultationSite, ManikinSex, ManikinView } from '@/src/data/api';
import { spacing, useIsLargeText } from '@/src/theme';

import { sexNames, viewNames, VIEWS } from './siteGroups';
import { useManikinPreferences } from './useManikinPreferences';

type Props = {
  /** Front and Back are enabled only if these sites span both views. */
  sites: AuscultationSite[];
  view: ManikinView;
  onViewChange: (view: ManikinView) => void;
  /** Hides Male and Female, for a patient whose sex is given. */
  isSexFixed?: boolean;
};

const SEXES: ManikinSex[] = ['male', 'female'];
const SEX_OPTIONS = SEXES.map((value) => ({ value, label: sexNames[value] }));
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: viewNames[value] }));

export function BodyToggles({ sites, view, onViewChange, isSexFixed }: Props): ReactElement {
  const [preferences, updatePreferences] = useManikinPreferences();
  const toggleStyle = useIsLargeText() ? styles.largeToggle : styles.toggle;
  return (
    <View style={styles.row}>
      {!isSexFixed && (
        <SegmentedControl
          label="Manikin"
          options={SEX_OPTIONS}
          value={preferences.sex}
          onChange={(sex) => updatePreferences({ sex })}
          style={toggleStyle}
        />
      )}
      <SegmentedControl
        label="Side"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(value) => value !== view && onViewChange(value)}
        disabled={sites.every((site) => site.view === view)}
        style={toggleStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  toggle: { flex: 1 },
  largeToggle: { flexGrow: 1 },
});
