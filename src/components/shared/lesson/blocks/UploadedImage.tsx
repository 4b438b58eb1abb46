import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Skeleton } from '@/src/components/ui';
import { cacheMedia } from '@/src/data/media/mediaCache';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch } from '@/src/hooks/useStore';
import { radii } from '@/src/theme';

type Props = { url: string; title: string };

export function UploadedImage({ url, title }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  useEffect(() => {
    if (!hasFailed) dispatch(cacheMedia(url)).then(setUri, () => setHasFailed(true));
  }, [dispatch, url, hasFailed]);

  if (hasFailed) {
    return (
      <Banner
        family="warning"
        message={
          isOnline ? 'This image didn’t load.' : 'This image isn’t downloaded. Go online to see it.'
        }
        action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }
  if (!uri) return <Skeleton height={240} radius={radii.card} />;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={title}
      contentFit="contain"
      onLoad={({ source }) => source.height > 0 && setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.card },
});
