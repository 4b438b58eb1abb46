import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { Text } from './Text';

type Props = { children: string };

const BULLET_PREFIX = '- ';
// A block ends at a blank line, before a bullet line and after a bullet line.
const BLOCK_PATTERN = /^- .*|^.*\S.*(?:\n(?!- ).*\S.*)*/gm;
const BOLD_PATTERN = /\*\*(.+?)\*\*/;

function renderSpans(text: string): ReactNode[] {
  // `split` puts the capture group's matches at the odd indexes.
  return text.split(BOLD_PATTERN).map((span, index) =>
    index % 2 === 0 ? (
      span
    ) : (
      <Text key={index} variant="bodyStrong" style={styles.text}>
        {span}
      </Text>
    ),
  );
}

/** Renders paragraphs, "- " bullets and **bold**. All other markup stays text. */
export function RichText({ children }: Props): ReactElement {
  const blocks = children.match(BLOCK_PATTERN) ?? [];
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) =>
        block.startsWith(BULLET_PREFIX) ? (
          <View key={index} style={styles.bullet}>
            <Text tone="secondary" aria-hidden style={styles.text}>
              •
            </Text>
            <Text style={[styles.text, styles.bulletText]}>
              {renderSpans(block.slice(BULLET_PREFIX.length))}
            </Text>
          </View>
        ) : (
          <Text key={index} style={styles.text}>
            {renderSpans(block)}
          </Text>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  text: { lineHeight: 24 },
  bullet: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.xs },
  bulletText: { flex: 1 },
});
