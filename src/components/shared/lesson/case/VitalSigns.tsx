import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/src/components/ui';
import type { Vitals } from '@/src/data/api';
import { type FamilyName, radii, spacing } from '@/src/theme';

type Props = { vitals: Vitals };

type Reading = { name: string; value: string; unit: string; family: FamilyName };

function listReadings(vitals: Vitals): Reading[] {
  const fahrenheit = (vitals.temperature * 9) / 5 + 32;
  return [
    {
      name: 'Heart rate',
      value: `${vitals.heartRate}`,
      unit: vitals.irregular ? 'bpm, irregular' : 'bpm, regular',
      family: 'cardiac',
    },
    {
      name: 'Blood pressure',
      value: `${vitals.systolic}/${vitals.diastolic}`,
      unit: 'mmHg',
      family: 'cardiac',
    },
    { name: 'Breathing', value: `${vitals.respRate}`, unit: 'per minute', family: 'pulmonary' },
    { name: 'SpO₂', value: `${vitals.oxygenSaturation}%`, unit: 'room air', family: 'pulmonary' },
    {
      name: 'Temp',
      value: `${vitals.temperature.toFixed(1)} °C`,
      unit: `${fahrenheit.toFixed(1)} °F`,
      family: 'bowel',
    },
  ];
}

export function VitalSigns({ vitals }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {listReadings(vitals).map(({ name, value, unit, family }) => (
        <Card key={name} accessible style={[styles.tile, family === 'cardiac' && styles.wideTile]}>
          <Text variant="captionStrong" tone={family}>
            {name}
          </Text>
          <Text variant="heading" tabular>
            {value}
          </Text>
          <Text variant="caption" tone="secondary">
            {unit}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, padding: spacing.md, borderRadius: radii.control },
  wideTile: { minWidth: 136 },
});
