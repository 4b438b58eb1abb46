import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceCard } from '@/src/components/shared/SourceCard';
import { describeVideo } from '@/src/components/shared/video/describeVideo';
import { Badge, Card, ListRow, RichText, RowGroup, SectionLabel, Text } from '@/src/components/ui';
import type { Video } from '@/src/data/api';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { categoryIcons, spacing } from '@/src/theme';

type Props = { video: Video; isWatched: boolean };

const SIMULATION_NOTES = {
  echo: 'Simulated by Bellside. The picture is an illustration that moves with the beats you hear.',
  case: 'Simulated by Bellside. The patient is fictional.',
};

/** Everything on the video screen except the player. */
export function VideoInformation({ video, isWatched }: Props): ReactElement {
  const { soundsById } = useSoundCatalog();
  const sounds = video.soundIds.flatMap((soundId) => soundsById[soundId] ?? []);
  return (
    <>
      <View style={styles.badges}>
        <Badge label={describeVideo(video)} family={video.category} />
        {isWatched && <Badge label="Watched" family="success" icon="check" />}
      </View>
      <Text>{video.summary}</Text>
      {video.transcript.length > 0 && (
        <>
          <SectionLabel>{video.kind === 'echo' ? 'What you see' : 'Transcript'}</SectionLabel>
          <Card>
            <RichText>{video.transcript.join('\n\n')}</RichText>
          </Card>
        </>
      )}
      {sounds.length > 0 && (
        <>
          <SectionLabel>Related sounds</SectionLabel>
          <RowGroup>
            {sounds.map((sound) => (
              <ListRow
                key={sound.id}
                title={sound.title}
                icon={categoryIcons[sound.category]}
                family={sound.category}
                onPress={() => router.push(`/sounds/${sound.id}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionLabel>Source</SectionLabel>
      <SourceCard
        credit={video.credit}
        simulationNote={SIMULATION_NOTES[video.kind]}
        family={video.category}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
