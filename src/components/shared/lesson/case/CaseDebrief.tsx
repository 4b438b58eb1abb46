import type { ReactElement } from 'react';

import { VideoPlayer } from '@/src/components/shared/video/VideoPlayer';
import { Card, RichText, SectionLabel, Text } from '@/src/components/ui';
import type { Patient } from '@/src/data/api';

type Props = { patient: Patient };

export function CaseDebrief({ patient }: Props): ReactElement {
  return (
    <>
      <Card family="brand" solid>
        <Text variant="overline" tone="onSolid">
          Diagnosis
        </Text>
        <Text variant="heading" tone="onSolid" role="heading" aria-level={2}>
          {patient.diagnosis}
        </Text>
        <Text tone="onSolid">{patient.teachingPoint}</Text>
      </Card>
      <Card>
        <RichText>{patient.debrief}</RichText>
      </Card>
      <SectionLabel>Watch the case</SectionLabel>
      <VideoPlayer videoId={patient.videoId} />
      {patient.echoVideoId && (
        <>
          <SectionLabel>Watch the echo</SectionLabel>
          <VideoPlayer videoId={patient.echoVideoId} />
        </>
      )}
    </>
  );
}
