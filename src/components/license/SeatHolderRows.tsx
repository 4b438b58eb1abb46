import type { ReactElement } from 'react';

import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { ListRow, RowGroup } from '@/src/components/ui';
import { useFreeSeatMutation, type SeatHolder } from '@/src/data/api';

import { describeMember } from './describeMember';
import { EditAction } from './EditAction';

type Props = { holders: SeatHolder[] };

const CLASS_EFFECT =
  'They lose full access and are removed from your institution’s classes, until an educator invites them again. Their results are kept.';
const CODE_EFFECT =
  'They lose full access. To stop them from taking a seat again, also get a new license code.';

export function SeatHolderRows({ holders }: Props): ReactElement {
  const [freeSeat] = useFreeSeatMutation();
  const { requestConfirmation, dialog } = useConfirmation();

  function confirmRelease({ id, displayName, classCount }: SeatHolder): void {
    requestConfirmation({
      title: `Free ${displayName}’s seat?`,
      message: classCount > 0 ? CLASS_EFFECT : CODE_EFFECT,
      confirmLabel: 'Free seat',
      successMessage: 'Seat freed',
      runAction: () => freeSeat({ userId: id }).unwrap(),
    });
  }

  return (
    <>
      <RowGroup>
        {holders.map((holder) => (
          <ListRow
            key={holder.id}
            title={holder.displayName}
            detail={describeMember(holder)}
            trailingAction={
              <EditAction
                icon="minus-circle-outline"
                label={`Free ${holder.displayName}’s seat`}
                onPress={() => confirmRelease(holder)}
              />
            }
          />
        ))}
      </RowGroup>
      {dialog}
    </>
  );
}
