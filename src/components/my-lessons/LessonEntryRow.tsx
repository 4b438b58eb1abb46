import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openBuilder } from '@/src/components/shared/authoring/navigation';
import { Badge, IconButton, ListRow } from '@/src/components/ui';
import { lessonTypeIcons, lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { formatCount, joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import type { LessonEntry } from './lessonEntries';

type Props = { entry: LessonEntry; onMore: () => void };

function listBadges({ saved, hasUnsavedChanges }: LessonEntry): ComponentProps<typeof Badge>[] {
  const badges: ComponentProps<typeof Badge>[] = [];
  if (saved && !saved.published) badges.push({ label: 'Draft', family: 'neutral' });
  if (saved?.published && !saved.archived) badges.push({ label: 'Published', family: 'success' });
  if (hasUnsavedChanges) {
    badges.push({ label: 'Unsaved changes', family: 'warning' });
  } else if (saved?.published && saved.hasDraft) {
    badges.push({ label: 'Newer draft', family: 'neutral' });
  }
  return badges;
}

export function LessonEntryRow({ entry, onMore }: Props): ReactElement {
  const badges = listBadges(entry);
  return (
    <ListRow
      icon={lessonTypeIcons[entry.type]}
      family={entry.saved?.archived ? 'neutral' : 'brand'}
      title={entry.title}
      detail={joinDetails([lessonTypeNames[entry.type], formatCount(entry.blockCount, 'block')])}
      onPress={entry.saved?.archived ? onMore : () => openBuilder(entry.id)}
      trailingAction={
        <IconButton
          icon="dots-horizontal"
          tone="secondary"
          label={`Actions for ${entry.title}`}
          onPress={onMore}
        />
      }
    >
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
