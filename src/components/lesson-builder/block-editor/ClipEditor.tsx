import type { ReactElement } from 'react';

import { SoundClipPlayer } from '@/src/components/shared/audio';
import { listSiteOptions } from '@/src/components/shared/sounds/clipOptions';
import { CHESTPIECE_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import { ListRow, type Option, RowGroup, SelectRow } from '@/src/components/ui';
import type { ClipReference, Maneuver } from '@/src/data/api';
import { resolveClipParameters } from '@/src/data/sounds/clip';
import { maneuverNames } from '@/src/data/sounds/soundNames';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

type Props = {
  clip: ClipReference;
  onChange: (changes: Partial<ClipReference>) => void;
  onRemove: () => void;
};

/** Plays a library clip, and sets where and how it is heard. */
export function ClipEditor({ clip, onChange, onRemove }: Props): ReactElement {
  const { soundsById, sites } = useSoundCatalog();
  const sound = soundsById[clip.soundId];
  const parameters = sound && resolveClipParameters(sound, clip);
  const siteOptions = sound ? listSiteOptions(sound, sites) : [];
  const maneuverOptions: Option<Maneuver | 'none'>[] = [
    { value: 'none', label: 'None' },
    ...(sound?.simulation?.maneuvers ?? []).map((value) => ({
      value,
      label: maneuverNames[value],
    })),
  ];
  return (
    <>
      <SoundClipPlayer reference={clip} />
      <RowGroup>
        {siteOptions.length > 1 && (
          <SelectRow
            label="Listening site"
            options={siteOptions}
            value={parameters?.siteId}
            onChange={(siteId) => onChange({ siteId })}
          />
        )}
        {sound?.simulation && (
          <SelectRow
            label="Chestpiece"
            options={CHESTPIECE_OPTIONS}
            value={parameters?.chestpiece}
            onChange={(chestpiece) => onChange({ chestpiece })}
          />
        )}
        {maneuverOptions.length > 1 && (
          <SelectRow
            label="Maneuver"
            options={maneuverOptions}
            value={clip.maneuver ?? 'none'}
            onChange={(value) => onChange({ maneuver: value === 'none' ? undefined : value })}
          />
        )}
        <ListRow title="Remove this sound" destructive onPress={onRemove} />
      </RowGroup>
    </>
  );
}
