import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, RowGroup, SectionLabel, Text, Touchable } from '@/src/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import type { TitledCredit } from './credits';

type Props = { label: string; credits: TitledCredit[] };

function renderLink(label: string, url: string, subject: string): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={`${label}: ${subject}`}
      onPress={() => openURL(url)}
      style={styles.link}
    >
      <Text variant="captionStrong" tone="brand" style={styles.linkLabel}>
        {label}
      </Text>
      <Icon name="open-in-new" size={14} tone="brand" />
    </Touchable>
  );
}

export function CreditSection({ label, credits }: Props): ReactElement | null {
  if (credits.length === 0) return null;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {credits.map(({ title, text, sourceUrl, license, licenseUrl }) => (
          <ListRow key={text} title={title} detail={text}>
            <View style={styles.links}>
              {renderLink('Source', sourceUrl, title)}
              {renderLink(license, licenseUrl, title)}
            </View>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
  linkLabel: { flexShrink: 1 },
});
