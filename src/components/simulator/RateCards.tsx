import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Slider, Text } from '@/src/components/ui';
import { modelProfiles } from '@/src/data/simulator/models';
import { SETUP_RANGES, RATE_NAMES } from '@/src/data/simulator/setup';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { rateCategories, rateLabels } from './describeSetup';
import type { ScenarioEditor } from './useScenarioEditor';

type Props = { editor: ScenarioEditor };

export function RateCards({ editor }: Props): ReactElement {
  const { model, setup, playing, changeSetup } = editor;
  return (
    <>
      {RATE_NAMES.map((name) => {
        const defaultRate = modelProfiles[model][name];
        const changeRate = (rate: number): void => changeSetup({ ...setup, [name]: rate });
        return (
          <Card key={name} style={styles.card}>
            <Slider
              label={rateLabels[name]}
              family={rateCategories[name]}
              value={setup[name]}
              formatValue={(rate) => `${rate} a minute`}
              onChange={changeRate}
              {...SETUP_RANGES[name]}
            />
            <View style={styles.row}>
              {playing && playing[name] !== setup[name] ? (
                <Badge family="warning" label={`Unsent · playing ${playing[name]}`} />
              ) : (
                <Text variant="caption" tone="secondary" tabular>
                  {SETUP_RANGES[name].min} to {SETUP_RANGES[name].max}
                </Text>
              )}
              {setup[name] !== defaultRate && (
                <Button
                  label={`Reset to ${defaultRate}`}
                  variant="plain"
                  family={rateCategories[name]}
                  compact
                  onPress={() => changeRate(defaultRate)}
                />
              )}
            </View>
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
