import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaSource } from '../api/client';
import { radius, themedStyles } from '../theme';
import { Icon } from './Icon';

/**
 * An uploaded picture by `id`, or a local one by `uri`: a square of `size`, or as wide as its
 * place. `signedIn` sends the token, which return and ticket photos need.
 */
export function Picture({ size, style, ...picture }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size ?? '100%' }, style]}>
      <Content {...picture} />
    </View>
  );
}

// Kept from being drawn again, because on the web expo-image measures the page each time.
const Content = memo(function Content({ id, uri, thumb, signedIn, label = '', fit = 'cover' }) {
  const [failed, setFailed] = useState(null);
  useEffect(() => {
    if (failed) return onlineManager.subscribe((online) => online && setFailed(null));
  }, [failed]);
  // On the web, a source with headers is fetched again whenever it is a new object.
  const source = useMemo(
    () => (uri ? { uri } : id && mediaSource(id, { thumb, signedIn })),
    [uri, id, thumb, signedIn],
  );
  if (!source || failed === source.uri)
    return <Icon name="image-outline" size={24} color="quiet" />;
  return (
    <Image
      source={source}
      alt={label}
      accessibilityLabel={label}
      // On disk, a private photo would outlast the session.
      cachePolicy={signedIn ? 'memory' : undefined}
      contentFit={fit}
      recyclingKey={source.uri}
      onError={() => setFailed(source.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.neutralTint,
  },
}));
