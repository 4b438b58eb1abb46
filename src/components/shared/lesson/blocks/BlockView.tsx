import type { ReactElement } from 'react';

import { AnatomyDiagram } from '@/src/components/shared/anatomy/AnatomyDiagram';
import { SiteFigure } from '@/src/components/shared/manikin/SiteFigure';
import { VideoPlayer } from '@/src/components/shared/video/VideoPlayer';
import { Card, RichText } from '@/src/components/ui';
import type { AssessmentBlock, Block } from '@/src/data/api';

import { StepHeading } from '../StepHeading';
import { SoundClips } from './SoundClips';
import { UploadView } from './UploadView';

type Props = {
  /** An assessment's block has no `clips` and no `refId`, and its `media` has no ID. */
  block: Pick<AssessmentBlock, 'heading' | 'body' | 'anatomy' | 'siteIds' | 'media'> &
    Partial<Pick<Block, 'clips' | 'refId'>>;
};

/** Everything in a block except its question, as siblings for a column with a gap. */
export function BlockView({ block }: Props): ReactElement {
  const { heading, body, clips = [], anatomy, siteIds, refId, media } = block;
  return (
    <>
      <StepHeading>{heading}</StepHeading>
      {body !== '' && <RichText>{body}</RichText>}
      {clips.length > 0 && <SoundClips clips={clips} />}
      {anatomy && (
        <Card>
          <AnatomyDiagram anatomy={anatomy} />
        </Card>
      )}
      {siteIds.length > 0 && <SiteFigure siteIds={siteIds} />}
      {refId && <VideoPlayer videoId={refId} />}
      {media && <UploadView media={media} title={heading} />}
    </>
  );
}
