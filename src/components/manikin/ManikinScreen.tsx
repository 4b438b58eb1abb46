import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CatalogFallback } from '@/src/components/shared/manikin/CatalogFallback';
import { ErrorState, TabScreen } from '@/src/components/ui';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import { FreeExamination } from './FreeExamination';
import { findNormalSounds } from './patient';
import { PracticeButton } from './PracticeButton';

export function ManikinScreen(): ReactElement {
  const catalog = useSoundCatalog();
  const entitlement = useEntitlement();
  const normalSounds = findNormalSounds(catalog.soundsById);

  function renderContent(): ReactElement {
    if (catalog.status !== 'ready' || entitlement.isLoading)
      return <CatalogFallback catalog={catalog} />;
    if (!normalSounds)
      return (
        <ErrorState message="The manikin’s normal sounds are missing." onRetry={catalog.refetch} />
      );
    return <FreeExamination catalog={catalog} normalSounds={normalSounds} />;
  }

  return (
    <TabScreen
      title="Manikin"
      width="wide"
      contentStyle={styles.content}
      action={<PracticeButton />}
    >
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
});
