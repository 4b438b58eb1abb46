import compact from 'lodash/compact';
import lowerCase from 'lodash/lowerCase';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';

import { AnatomyDiagram } from '@/src/components/shared/anatomy/AnatomyDiagram';
import { drawings } from '@/src/components/shared/anatomy/diagrams';
import {
  Button,
  Card,
  ListRow,
  type Option,
  RowGroup,
  SelectRow,
  Sheet,
  TextField,
} from '@/src/components/ui';
import type { Anatomy, Diagram } from '@/src/data/api';
import { LESSON_LIMITS } from '@/src/data/authoring/lessonContent';

import { CheckRow } from './CheckRow';

type Props = { anatomy: Anatomy; onChange: (anatomy: Anatomy | undefined) => void };

const DIAGRAM_OPTIONS: Option<Diagram>[] = [
  { value: 'heart-section', label: 'Heart' },
  { value: 'airways', label: 'Lungs and airways' },
  { value: 'bowel', label: 'Bowel' },
  { value: 'artery-stenosis', label: 'Narrowed artery' },
];

const getStructureName = (id: string): string => upperFirst(lowerCase(id));

export function DiagramEditor({ anatomy, onChange }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedIds = anatomy.structureIds;
  const structureIds = uniq(compact(drawings[anatomy.diagram].paths.map(({ id }) => id))).sort();
  return (
    <>
      <Card>
        <AnatomyDiagram anatomy={anatomy} />
      </Card>
      <RowGroup>
        <SelectRow
          label="Diagram"
          options={DIAGRAM_OPTIONS}
          value={anatomy.diagram}
          onChange={(diagram) =>
            diagram !== anatomy.diagram && onChange({ ...anatomy, diagram, structureIds: [] })
          }
        />
        <ListRow
          title="Highlight"
          detail={selectedIds.map(getStructureName).join(', ') || 'Nothing yet'}
          onPress={() => setIsChoosing(true)}
        />
        <ListRow title="Remove this diagram" destructive onPress={() => onChange(undefined)} />
      </RowGroup>
      <TextField
        label="Caption (optional)"
        value={anatomy.caption}
        maxLength={LESSON_LIMITS.caption}
        onChangeText={(caption) => onChange({ ...anatomy, caption })}
      />
      <Sheet
        visible={isChoosing}
        title="Highlight"
        onClose={() => setIsChoosing(false)}
        footer={<Button label="Show the diagram" onPress={() => setIsChoosing(false)} />}
      >
        <RowGroup>
          {structureIds.map((id) => (
            <CheckRow
              key={id}
              title={getStructureName(id)}
              isChecked={selectedIds.includes(id)}
              onToggle={() => onChange({ ...anatomy, structureIds: xor(selectedIds, [id]) })}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
