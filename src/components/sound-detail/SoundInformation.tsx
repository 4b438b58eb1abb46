import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnatomyDiagram } from '@/src/components/shared/anatomy/AnatomyDiagram';
import { useLookAlikes } from '@/src/components/shared/sounds/useLookAlikes';
import { SourceCard } from '@/src/components/shared/SourceCard';
import {
  Card,
  ListRow,
  RowGroup,
  ScreenBannerContext,
  SectionLabel,
  Text,
} from '@/src/components/ui';
import type { Sound, SoundDetails } from '@/src/data/api';
import { spacing } from '@/src/theme';

import { EchoRows } from './EchoRows';
import { SpeakerHint } from './SpeakerHint';

type Props = { sound: Sound };

const SIMULATION_NOTE =
  'Simulated by Bellside. Simulated sounds are checked by measurement of their timing and pitch.';

const DETAIL_SECTIONS: [keyof SoundDetails, string][] = [
  ['character', 'What you hear'],
  ['mechanism', 'Why it happens'],
  ['significance', 'What it suggests'],
  ['differentiation', 'How to tell it apart'],
];

/** Everything on Sound Detail except the player. */
export function SoundInformation({ sound }: Props): ReactElement {
  const offlineBanner = use(ScreenBannerContext);
  const lookAlike = useLookAlikes(sound).at(0);
  const family = sound.category;
  return (
    <>
      {offlineBanner}
      <SpeakerHint />
      <Card style={styles.section}>
        <SectionLabel style={styles.cardLabel}>Listen for</SectionLabel>
        <Text>{sound.listenFor}</Text>
      </Card>
      <RowGroup>
        {sound.siteIds.length > 0 && (
          <ListRow
            title="Show on manikin"
            trailingIcon="stethoscope"
            family={family}
            onPress={() => router.dismissTo(`/manikin?soundId=${sound.id}&requestId=${nanoid()}`)}
          />
        )}
        <ListRow
          title="Compare"
          detail={lookAlike && `vs. ${lookAlike.title}`}
          trailingIcon="compare-horizontal"
          family={family}
          onPress={() => router.push(`/sounds/${sound.id}/compare`)}
        />
      </RowGroup>
      <EchoRows soundIds={sound.recording?.findingIds ?? [sound.id]} />
      <SectionLabel>About this sound</SectionLabel>
      <Card style={styles.details}>
        {DETAIL_SECTIONS.map(([field, title]) => (
          <View key={field} style={styles.section}>
            <Text variant="bodyStrong" tone={family} role="heading" aria-level={3}>
              {title}
            </Text>
            <Text>{sound.details[field]}</Text>
          </View>
        ))}
      </Card>
      <SectionLabel>Anatomy</SectionLabel>
      <Card>
        <AnatomyDiagram anatomy={sound.anatomy} />
      </Card>
      <SectionLabel>Source</SectionLabel>
      <SourceCard
        credit={sound.recording?.credit}
        simulationNote={SIMULATION_NOTE}
        family={family}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  cardLabel: { marginTop: 0 },
  details: { gap: spacing.lg },
});
