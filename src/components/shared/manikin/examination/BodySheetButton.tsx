import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Sheet } from '@/src/components/ui';
import { type FamilyName, radii } from '@/src/theme';

import { BodyToggles } from '../BodyToggles';

type Props = ComponentProps<typeof BodyToggles> & { family: FamilyName };

/** Opens BodyToggles in a sheet, where the screen has no room for their row. */
export function BodySheetButton({ family, onViewChange, ...bodyProps }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="rotate-3d-variant"
        label="Turn or change the manikin"
        variant="secondary"
        family={family}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet visible={isOpen} title="Manikin" onClose={() => setIsOpen(false)}>
        <BodyToggles
          {...bodyProps}
          onViewChange={(view) => {
            setIsOpen(false);
            onViewChange(view);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
});
