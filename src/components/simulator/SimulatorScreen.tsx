import { type ReactElement, useState } from 'react';

import { EducatorGuard } from '@/src/components/shared/EducatorGuard';
import { CatalogFallback } from '@/src/components/shared/manikin/CatalogFallback';
import { Banner, IconButton, ScreenBannerContext, StackScreen } from '@/src/components/ui';
import type { Scenario } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useIsLargeText, useIsWideLayout } from '@/src/theme';

import { CommandBar } from './connection/CommandBar';
import { DeviceRow } from './connection/DeviceRow';
import { DeviceSheet } from './connection/DeviceSheet';
import { PlayingSheet } from './connection/PlayingSheet';
import { useCommands } from './connection/useCommands';
import { useSimulator } from './connection/useSimulator';
import { RateCards } from './RateCards';
import { EditScenarioSheet } from './scenarios/EditScenarioSheet';
import { SaveScenarioSheet } from './scenarios/SaveScenarioSheet';
import { ScenarioList } from './scenarios/ScenarioList';
import { SimulatorLayout } from './SimulatorLayout';
import { SiteEditor } from './sites/SiteEditor';
import { type SiteSelection, SiteSoundSheet } from './sites/SiteSoundSheet';
import { useScenarioEditor } from './useScenarioEditor';

const TITLE = 'Simulator Control';

export function SimulatorScreen(): ReactElement {
  return (
    <EducatorGuard title={TITLE}>
      <SimulatorControl />
    </EducatorGuard>
  );
}

function SimulatorControl(): ReactElement {
  const isOnline = useIsOnline();
  const isWide = useIsWideLayout();
  const catalog = useSoundCatalog();
  const simulator = useSimulator();
  const commands = useCommands(simulator);
  const editor = useScenarioEditor(simulator.state);
  // At large text sizes a footer would cover most of a phone's screen.
  const hasFooter = !useIsLargeText() && !isWide;
  const [siteId, setSiteId] = useState('aortic');
  // The sheets' state is held here because a layout change remounts the sections that open them.
  const [openSheet, setOpenSheet] = useState<'devices' | 'save' | 'playing' | null>(null);
  const [pickerSelection, setPickerSelection] = useState<SiteSelection | null>(null);
  const [editedScenario, setEditedScenario] = useState<Scenario | null>(null);
  const openDevices = (): void => setOpenSheet('devices');
  const openSave = (): void => setOpenSheet('save');
  const closeSheet = (): void => setOpenSheet(null);

  const playing = simulator.state.status === 'connected' ? simulator.state.playing : null;
  if (openSheet === 'playing' && !playing) closeSheet();

  const commandBar = (
    <CommandBar
      simulator={simulator}
      commands={commands}
      editor={editor}
      onPair={openDevices}
      onShowPlaying={() => setOpenSheet('playing')}
    />
  );
  const offlineBanner = !isOnline && (
    <Banner
      family="neutral"
      icon="cloud-off-outline"
      message="Offline. You can send, but not save."
    />
  );

  return (
    <ScreenBannerContext value={offlineBanner}>
      <StackScreen
        title={TITLE}
        width={isWide ? 'wide' : undefined}
        action={
          <IconButton
            icon="content-save-outline"
            label="Save scenario"
            disabled={!isOnline}
            onPress={openSave}
          />
        }
        footer={hasFooter && commandBar}
      >
        <SimulatorLayout
          device={<DeviceRow state={simulator.state} onPress={openDevices} />}
          scenarios={<ScenarioList editor={editor} onSave={openSave} onEdit={setEditedScenario} />}
          sounds={
            catalog.status === 'ready' ? (
              <SiteEditor
                editor={editor}
                siteId={siteId}
                onSelectSite={setSiteId}
                onOpenPicker={setPickerSelection}
              />
            ) : (
              <CatalogFallback catalog={catalog} />
            )
          }
          commands={!hasFooter && commandBar}
          rates={<RateCards editor={editor} />}
        />
        {openSheet === 'devices' && <DeviceSheet simulator={simulator} onClose={closeSheet} />}
        {openSheet === 'save' && <SaveScenarioSheet editor={editor} onClose={closeSheet} />}
        {openSheet === 'playing' && playing && (
          <PlayingSheet playing={playing} editor={editor} onClose={closeSheet} />
        )}
        {pickerSelection && (
          <SiteSoundSheet
            {...pickerSelection}
            editor={editor}
            onClose={() => setPickerSelection(null)}
          />
        )}
        {editedScenario && (
          <EditScenarioSheet scenario={editedScenario} onClose={() => setEditedScenario(null)} />
        )}
      </StackScreen>
    </ScreenBannerContext>
  );
}
