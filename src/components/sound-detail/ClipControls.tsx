import random from 'lodash/random';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRateControl, listSiteOptions } from '@/src/components/shared/sounds/clipOptions';
import { CHESTPIECE_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import {
  Icon,
  type Option,
  OptionSheet,
  SegmentedControl,
  Text,
  Touchable,
} from '@/src/components/ui';
import type { Maneuver, Sound } from '@/src/data/api';
import type { ClipParameters } from '@/src/data/sounds/clip';
import { maneuverNames } from '@/src/data/sounds/soundNames';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { type IconName, radii, spacing, useTheme } from '@/src/theme';

import { RateSheet } from './RateSheet';

type Props = {
  sound: Sound;
  /** With the sound's defaults filled in. */
  parameters: ClipParameters;
  onChange: (changes: ClipParameters) => void;
};

const MAX_SEED = 999_999;

/** The controls that change what is heard. Each appears only if it applies to `sound`. */
export function ClipControls({ sound, parameters, onChange }: Props): ReactElement | null {
  const backgroundColor = useTheme().families[sound.category].shade;
  const siteOptions = listSiteOptions(sound, useSoundCatalog().sites);
  const [openSheet, setOpenSheet] = useState<'site' | 'maneuver' | 'rate'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  if (!sound.simulation) {
    if (siteOptions.length < 2) return null;
    const shortOptions = siteOptions.map(({ value, label }) => ({
      value,
      label: label.replace(/ area$/, ''),
    }));
    return (
      <SegmentedControl
        label="Site"
        options={shortOptions}
        value={parameters.siteId}
        onChange={(siteId) => onChange({ siteId })}
        solidFamily={sound.category}
      />
    );
  }

  const rate = getRateControl(sound);
  const { maneuvers } = sound.simulation;
  const maneuverOptions: Option<Maneuver | 'none'>[] = [
    { value: 'none', label: 'At rest' },
    ...maneuvers.map((value) => ({ value, label: maneuverNames[value] })),
  ];

  const renderButton = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Icon name={icon} size={20} tone="onSolid" />
      <Text variant="micro" tone="onSolid" align="center">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Chestpiece"
        options={CHESTPIECE_OPTIONS}
        value={parameters.chestpiece}
        onChange={(chestpiece) => onChange({ chestpiece })}
        solidFamily={sound.category}
      />
      <View style={styles.buttons}>
        {renderButton('target', 'Site', () => setOpenSheet('site'))}
        {maneuvers.length > 0 &&
          renderButton('human-handsup', 'Maneuver', () => setOpenSheet('maneuver'))}
        {rate &&
          rate.min < rate.max &&
          renderButton('speedometer', 'Rate', () => setOpenSheet('rate'))}
        {renderButton('account-switch-outline', 'New patient', () =>
          onChange({ seed: random(1, MAX_SEED) }),
        )}
      </View>
      <OptionSheet
        visible={openSheet === 'site'}
        onClose={closeSheet}
        label="Listening site"
        options={siteOptions}
        value={parameters.siteId}
        onChange={(siteId) => onChange({ siteId })}
      />
      <OptionSheet
        visible={openSheet === 'maneuver'}
        onClose={closeSheet}
        label="Maneuver"
        options={maneuverOptions}
        value={parameters.maneuver ?? 'none'}
        onChange={(value) => onChange({ maneuver: value === 'none' ? undefined : value })}
      />
      {rate && (
        <RateSheet
          visible={openSheet === 'rate'}
          rate={rate}
          value={parameters[rate.parameter] ?? rate.default}
          family={sound.category}
          onChange={(value) => onChange({ [rate.parameter]: value })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});
