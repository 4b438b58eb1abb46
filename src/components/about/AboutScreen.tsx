import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  BrandMark,
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonRows,
  StackScreen,
  Text,
} from '@/src/components/ui';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import { BUNDLED_CREDITS, listEchoCredits, listRecordingCredits } from './credits';
import { CreditSection } from './CreditSection';

export function AboutScreen(): ReactElement {
  const { sounds, status, refetch } = useSoundCatalog();
  return (
    <StackScreen title="About">
      <View style={styles.identity}>
        <BrandMark size={72} />
        <Text variant="heading">Bellside</Text>
        <Text variant="caption" tone="secondary">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <Banner
        family="warning"
        title="For education, not diagnosis"
        message="Bellside is a training aid, not a medical device. Don’t use it to make decisions about a patient’s care."
      />

      <SectionLabel>Good to know</SectionLabel>
      <RowGroup>
        <ListRow
          title="Simulated and real sounds"
          detail="Each sound says which it is. Simulated sounds are synthesized by Bellside; real ones come from the public collections below."
        />
        <ListRow
          title="How the content was made"
          detail="An AI model wrote the descriptions, lessons and cases, and drew the diagrams and animations. No clinician has reviewed them."
        />
        <ListRow
          title="Your privacy"
          detail="No ads and no tracking. Your educators see your work in their classes, and other learners never do."
        />
      </RowGroup>

      {status === 'loading' && <SkeletonRows rowCount={3} />}
      {status === 'error' && (
        <Banner
          family="error"
          message="The credits for recordings and echoes didn’t load."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      <CreditSection label="Patient recordings" credits={listRecordingCredits(sounds)} />
      <CreditSection label="Real echocardiograms" credits={listEchoCredits(sounds)} />
      <CreditSection label="Artwork and type" credits={BUNDLED_CREDITS} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
