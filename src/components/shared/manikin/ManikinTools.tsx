import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Sheet, Touchable } from '@/src/components/ui';
import { type FamilyName, MIN_TOUCH_SIZE } from '@/src/theme';

import { SiteList, type SiteListProps } from './SiteList';
import { useManikinPreferences } from './useManikinPreferences';
import { FloatingControls } from './view/FloatingControls';

type Props = {
  family: FamilyName;
  /** Adds the button that opens this list in a sheet. */
  siteList?: SiteListProps;
};

/** The anatomy switch and the list of sites, over the manikin's top left corner. */
export function ManikinTools({ family, siteList }: Props): ReactElement {
  const [{ showsAnatomy }, updatePreferences] = useManikinPreferences();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <FloatingControls side="left">
        <Touchable
          role="switch"
          aria-label="Anatomy"
          aria-checked={showsAnatomy}
          onPress={() => updatePreferences({ showsAnatomy: !showsAnatomy })}
          style={styles.anatomySwitch}
        >
          <Icon
            name={showsAnatomy ? 'layers' : 'layers-off-outline'}
            tone={showsAnatomy ? family : 'primary'}
          />
        </Touchable>
        {siteList && (
          <IconButton
            icon="format-list-bulleted"
            label="List of sites"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </FloatingControls>
      {siteList && (
        <Sheet visible={isListOpen} title="Listening sites" onClose={() => setIsListOpen(false)}>
          <SiteList
            {...siteList}
            onSitePress={(site) => {
              setIsListOpen(false);
              siteList.onSitePress(site);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  anatomySwitch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
