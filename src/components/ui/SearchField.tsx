import type { ReactElement } from 'react';

import { MAX_CONTROL_FONT_SCALE, useTheme } from '@/src/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: Props): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      borderColor={useTheme().colors.surface}
      leading={<Icon name="magnify" size={22} tone="secondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            tone="secondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
