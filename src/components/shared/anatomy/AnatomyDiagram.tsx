import upperFirst from 'lodash/upperFirst';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '@/src/components/ui';
import type { Anatomy } from '@/src/data/api';
import { radii, spacing, useTheme } from '@/src/theme';

import { DIAGRAM_VIEW_BOX, drawings } from './diagrams';

type Props = { anatomy: Anatomy };

const OUTLINE_WIDTH = 5;

/** A diagram with `anatomy.structureIds` highlighted, their names and the caption. */
export function AnatomyDiagram({ anatomy }: Props): ReactElement {
  const { highlight, highlightOutline } = useTheme().colors;
  // On the web, gradient IDs are global, and one inside a hidden screen does not paint.
  const idPrefix = useId().replace(/\W/g, '');
  const { gradients, paths } = drawings[anatomy.diagram];
  const isHighlighted = (id: string | undefined): boolean =>
    id !== undefined && anatomy.structureIds.includes(id);
  const structureNames = upperFirst(anatomy.structureIds.join(', ').replaceAll('-', ' '));

  return (
    <View style={styles.figure}>
      <View
        accessible
        role="img"
        aria-label={`Diagram. Highlighted: ${structureNames}`}
        style={styles.drawing}
      >
        <Svg width="100%" height="100%" viewBox={DIAGRAM_VIEW_BOX}>
          <Defs>
            {gradients.map(({ id, stops, ...vector }) => (
              <LinearGradient key={id} id={idPrefix + id} {...vector}>
                {stops.map((stop) => (
                  <Stop key={stop.offset} {...stop} />
                ))}
              </LinearGradient>
            ))}
          </Defs>
          <G strokeLinecap="round" strokeLinejoin="round">
            {paths.map(({ id, fill, ...path }, index) => {
              if (!isHighlighted(id))
                return (
                  <Path key={index} {...path} fill={fill.replace('url(#', `url(#${idPrefix}`)} />
                );
              // Painting in the original order keeps the structures in front of this one visible.
              if (fill !== 'none')
                return (
                  <Path
                    key={index}
                    d={path.d}
                    fill={highlight}
                    stroke={highlightOutline}
                    strokeWidth={OUTLINE_WIDTH}
                  />
                );
              const lineWidth = Number(path.strokeWidth) + 2;
              return (
                <G key={index} fill="none">
                  <Path
                    d={path.d}
                    stroke={highlightOutline}
                    strokeWidth={lineWidth + OUTLINE_WIDTH}
                  />
                  <Path d={path.d} stroke={highlight} strokeWidth={lineWidth} />
                </G>
              );
            })}
          </G>
        </Svg>
      </View>
      {structureNames !== '' && (
        <View style={styles.legend}>
          <View
            style={[styles.swatch, { backgroundColor: highlight, borderColor: highlightOutline }]}
          />
          <Text variant="label" style={styles.names}>
            {structureNames}
          </Text>
        </View>
      )}
      <Text tone="secondary">{anatomy.caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm },
  drawing: {
    width: '100%',
    maxWidth: 300,
    aspectRatio: 1,
    alignSelf: 'center',
    marginBottom: spacing.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 14, height: 14, borderWidth: 2, borderRadius: radii.pill },
  names: { flex: 1 },
});
