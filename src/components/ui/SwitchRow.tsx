import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { type IconName, spacing, useTheme } from '@/src/theme';

import { ListRow } from './ListRow';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ title, detail, icon, value, onChange, disabled }: Props): ReactElement {
  const { colors, families } = useTheme();
  // react-native-web reads `activeThumbColor`, which React Native's types omit.
  const thumbColors = { thumbColor: colors.onSolid, activeThumbColor: colors.onSolid };
  return (
    <ListRow
      title={title}
      detail={detail}
      icon={icon}
      trailingAction={
        <Switch
          // The native Switch does not translate `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.controlBorder, true: families.brand.solid }}
          style={styles.switch}
          {...thumbColors}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center', marginHorizontal: spacing.md },
});
