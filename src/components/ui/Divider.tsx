import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/src/theme';

type Props = { inset?: number };

export function Divider({ inset = 0 }: Props): ReactElement {
  return (
    <View
      style={{ height: 1, marginHorizontal: inset, backgroundColor: useTheme().colors.border }}
    />
  );
}
