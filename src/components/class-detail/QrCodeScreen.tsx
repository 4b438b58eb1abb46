import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryContent } from '@/src/components/shared/QueryContent';
import { Badge, Banner, Skeleton, StackScreen, Text } from '@/src/components/ui';
import { type Class, useGetClassQuery } from '@/src/data/api';
import { useLiveClass } from '@/src/hooks/useLiveClass';
import { formatJoinCode } from '@/src/services/joinInput';
import { columnWidths, PAGE_MARGIN, radii, spacing } from '@/src/theme';

import { JoinQrCode } from './JoinQrCode';

const HEADER_HEIGHT = 110;
const CAPTION_HEIGHT = 200;
const CAPTION_WIDTH = 360;

function getJoinWarning({ archived, licenseEnded, joinOpen }: Class): string | undefined {
  if (licenseEnded) return 'Your license has ended, so this code won’t work until it’s renewed.';
  if (archived) return 'This class is archived, so this code won’t work until you restore it.';
  return joinOpen
    ? undefined
    : 'Joining is closed, so this code won’t work until you open it again.';
}

/** The class's QR code, as large as the screen allows, for a projector. */
export function QrCodeScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const query = useGetClassQuery({ classId });
  const { width, height } = useWindowDimensions();
  useLiveClass(classId, query.refetch);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const isLandscape = width > height;
  const contentWidth = Math.min(width, columnWidths.wide) - 2 * PAGE_MARGIN;
  const size = isLandscape
    ? Math.min(contentWidth - CAPTION_WIDTH - spacing.xl, height - HEADER_HEIGHT)
    : Math.min(contentWidth, height - HEADER_HEIGHT - CAPTION_HEIGHT);

  const warning = query.data && getJoinWarning(query.data);
  const skeleton = (
    <View accessible role="progressbar" aria-label="Loading" style={styles.content}>
      <Skeleton width={size} height={size} radius={radii.card} />
    </View>
  );

  return (
    <StackScreen title={query.data?.name ?? 'Class'} modal width="wide">
      <QueryContent query={query} errorTitle="The QR code didn’t load" skeleton={skeleton}>
        {({ joinUrl, joinCode, studentCount, licenseEnded }) => (
          <>
            {warning && <Banner family={licenseEnded ? 'error' : 'warning'} message={warning} />}
            <View style={[styles.content, isLandscape && styles.landscape]}>
              <JoinQrCode url={joinUrl} size={size} />
              <View style={styles.caption}>
                <Text tone="secondary" align="center">
                  {'Scan with your phone’s camera,\nor enter the code at'}
                </Text>
                <Text variant={isLandscape ? 'heading' : 'bodyStrong'} tone="brand" align="center">
                  {new URL(joinUrl).host}/join
                </Text>
                <Text
                  variant={contentWidth < CAPTION_WIDTH - spacing.xl ? 'title' : 'display'}
                  align="center"
                  selectable
                >
                  {formatJoinCode(joinCode)}
                </Text>
                <View aria-live="polite">
                  <Badge
                    label={`${studentCount} joined`}
                    icon="account-group-outline"
                    family="brand"
                  />
                </View>
              </View>
            </View>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  landscape: { flexDirection: 'row' },
  caption: { maxWidth: CAPTION_WIDTH, alignItems: 'center', gap: spacing.sm },
});
