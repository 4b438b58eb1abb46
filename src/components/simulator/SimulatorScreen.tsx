import { type ReactElement, useState } from 'react';

import { CatalogFallback } from '@/src/components/shared/manikin/CatalogFallback';
import {
  Banner,
  EmptyState,
  IconButton,
  ScreenBannerContext,
  StackScreen,
} from '@/src/components/ui';
import { selectIsEducator } from '@/src/data/session/sessionSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppSelector } from '@/src/hooks/useStore';
import { useIsLargeText, useIsWideLayout } from '@/src/theme';

import { CommandBar } from './connection/CommandBar';
import { DeviceRow } from './connection/DeviceRow';
import { DeviceSheet } from './connection/DeviceSheet';
import { useCommands } from './connection/useCommands';
import { useSimulator } from './connection/useSimulator';
import { RateCards } from './RateCards';
import { SaveScenarioSheet } from './scenarios/SaveScenarioSheet';
import { ScenarioList } from './scenarios/ScenarioList';
import { SimulatorLayout } from './SimulatorLayout';
import { SiteEditor } from './sites/SiteEditor';
import { useScenarioEditor } from './useScenarioEditor';

const TITLE = 'Simulator Control';

export function SimulatorScreen(): ReactElement {
  if (useAppSelector(selectIsEducator)) return <SimulatorControl />;
  return (
    <StackScreen title={TITLE}>
      <EmptyState
        icon="lock-outline"
        title="For educators"
        message="Ask your school’s Bellside admin to invite you as an educator."
      />
    </StackScreen>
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
  const [openSheet, setOpenSheet] = useState<'devices' | 'save' | null>(null);
  const openDevices = (): void => setOpenSheet('devices');
  const openSave = (): void => setOpenSheet('save');
  const closeSheet = (): void => setOpenSheet(null);

  const commandBar = (
    <CommandBar simulator={simulator} commands={commands} editor={editor} onPair={openDevices} />
  );
  const offlineBanner = !isOnline && (
    <Banner
      family="warning"
      icon="cloud-off-outline"
      message="No internet. You can send, but not save."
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
          scenarios={<ScenarioList editor={editor} onSave={openSave} />}
          sounds={
            catalog.status === 'ready' ? (
              <SiteEditor editor={editor} siteId={siteId} onSelectSite={setSiteId} />
            ) : (
              <CatalogFallback catalog={catalog} />
            )
          }
          commands={!hasFooter && commandBar}
          rates={<RateCards editor={editor} />}
        />
        {openSheet === 'devices' && <DeviceSheet simulator={simulator} onClose={closeSheet} />}
        {openSheet === 'save' && <SaveScenarioSheet editor={editor} onClose={closeSheet} />}
      </StackScreen>
    </ScreenBannerContext>
  );
}
