import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/src/components/ui';
import { type FamilyName, type IconName, radii, spacing, useTheme } from '@/src/theme';

export type ChoiceGrade = 'correct' | 'missed' | 'incorrect' | 'unselected';

type Props = {
  label: string;
  isSelected: boolean;
  allowsMultiple: boolean;
  /** Set once the question is answered, which locks the row. */
  grade?: ChoiceGrade;
  onPress: () => void;
};

type Mark = { family: FamilyName; icon: IconName; description: string };

const gradeMarks: Record<ChoiceGrade, Mark | undefined> = {
  correct: { family: 'success', icon: 'check-circle', description: 'your answer, correct' },
  missed: { family: 'success', icon: 'check-circle-outline', description: 'correct answer' },
  incorrect: { family: 'error', icon: 'close-circle', description: 'your answer, incorrect' },
  unselected: undefined,
};

function getSelectionIcon(isSelected: boolean, allowsMultiple: boolean): IconName {
  if (allowsMultiple) return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return isSelected ? 'radiobox-marked' : 'radiobox-blank';
}

export function ChoiceRow({
  label,
  isSelected,
  allowsMultiple,
  grade,
  onPress,
}: Props): ReactElement {
  const { colors, families } = useTheme();
  const mark = grade && gradeMarks[grade];
  const family = mark?.family ?? (isSelected ? 'brand' : undefined);
  const rowStyle = [
    styles.row,
    { backgroundColor: colors.surface, borderColor: colors.surface },
    family && { backgroundColor: families[family].tint, borderColor: families[family].foreground },
  ];

  if (grade) {
    return (
      <View
        accessible
        aria-label={mark ? `${label}, ${mark.description}` : label}
        role="listitem"
        style={rowStyle}
      >
        <View style={styles.text}>
          <Text variant="bodyStrong" tone={mark ? 'primary' : 'secondary'}>
            {label}
          </Text>
          {grade === 'missed' && allowsMultiple && (
            <Text variant="caption" tone="success">
              You missed this one
            </Text>
          )}
        </View>
        <View style={styles.mark}>{mark && <Icon name={mark.icon} tone={mark.family} />}</View>
      </View>
    );
  }
  return (
    <Touchable
      role={allowsMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={rowStyle}
    >
      <Text variant="bodyStrong" style={styles.text}>
        {label}
      </Text>
      <Icon
        name={getSelectionIcon(isSelected, allowsMultiple)}
        color={isSelected ? families.brand.foreground : colors.controlBorder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  mark: { width: 24 },
});
