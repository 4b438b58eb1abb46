import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WaveformBars } from '@/src/components/shared/audio';
import { categoryArtwork } from '@/src/components/shared/sounds/categoryArtwork';
import { Card, Icon, Text, useForegroundColor } from '@/src/components/ui';
import type { Category, Sound } from '@/src/data/api';
import { selectHeardSoundIds } from '@/src/data/sounds/listeningSlice';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useAppSelector } from '@/src/hooks/useStore';
import { CATEGORIES, categoryNames, MAX_CONTROL_FONT_SCALE, spacing } from '@/src/theme';

import { useTileColumnCount } from './useTileColumnCount';

type TileProps = { category: Category; sounds: Sound[]; isSelected: boolean; onPress: () => void };

const ARTWORK_HEIGHT = 40;

function CategoryTile({ category, sounds, isSelected, onPress }: TileProps): ReactElement {
  const [artworkSize, handleLayout] = useLayoutSize();
  const tone = isSelected ? 'onSolid' : category;
  const color = useForegroundColor(tone);
  const heardSoundIds = new Set(useAppSelector(selectHeardSoundIds));
  const heardCount = sounds.filter((sound) => heardSoundIds.has(sound.id)).length;
  const progress = `${heardCount} of ${sounds.length} heard`;
  return (
    <Card
      family={category}
      solid={isSelected}
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${categoryNames[category]}, ${progress}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View onLayout={handleLayout} style={styles.artwork}>
        <WaveformBars
          levels={categoryArtwork[category]}
          width={artworkSize?.width ?? 0}
          height={ARTWORK_HEIGHT}
          color={color}
        />
      </View>
      <View style={styles.name}>
        <Text
          variant="heading"
          tone={isSelected ? 'onSolid' : 'primary'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {categoryNames[category]}
        </Text>
        {isSelected && <Icon name="check-circle" size={20} tone="onSolid" />}
      </View>
      <Text
        variant="captionStrong"
        tone={tone}
        tabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {progress}
      </Text>
    </Card>
  );
}

type Props = {
  sounds: Sound[];
  value: Category | 'all';
  onChange: (value: Category | 'all') => void;
};

/** Pressing the selected tile clears the filter. */
export function CategoryTiles({ sounds, value, onChange }: Props): ReactElement {
  const columnCount = useTileColumnCount();
  return (
    <View role="group" aria-label="Category" style={styles.grid}>
      {chunk(CATEGORIES, columnCount).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((category) => (
            <CategoryTile
              key={category}
              category={category}
              sounds={sounds.filter((sound) => sound.category === category)}
              isSelected={category === value}
              onPress={() => onChange(category === value ? 'all' : category)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: 0 },
  artwork: { height: ARTWORK_HEIGHT, marginBottom: spacing.sm, overflow: 'hidden' },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
