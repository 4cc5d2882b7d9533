import { t } from '@lingui/core/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cropAround, USUAL_FOCUS, type Point } from '@/domain/focus';
import type { Id } from '@/domain/types';
import { logged } from '@/platform/log';
import type { PhotoSize } from '@/platform/photos/store';
import { useServices } from '@/state/services';
import { Icon } from '@/ui/icon';
import { Picture, type PictureProps } from '@/ui/picture';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { space } from '@/ui/tokens';

/** Undefined while it is being found, and null if the photo has no file. */
function usePhotoAddress(id: Id, size: PhotoSize): string | null | undefined {
  const { journal, photos } = useServices();
  const [found, setFound] = useState<{ id: Id; uri: string | null }>();
  const atHand = photos.peek(id, size);
  const isMissing = found?.id === id && found.uri === null;
  useEffect(() => {
    if (atHand) return;
    const search = new AbortController();
    const settle = (uri: string | null) => search.signal.aborted || setFound({ id, uri });
    const look = () =>
      photos
        .locate(id, size, search.signal)
        .catch(logged('finding a photo'))
        .then((uri) => settle(uri ?? null));
    // One that is missing may still come from a backup, and the journal is written to when it does.
    const stopWaiting = isMissing ? journal.subscribe(look) : void look();
    return () => {
      // With a reason, since the default one records a stack trace.
      search.abort('no longer shown');
      stopWaiting?.();
    };
  }, [journal, photos, id, size, atHand, isMissing]);
  return atHand ?? (isMissing ? null : undefined);
}

interface Props extends Pick<PictureProps, 'blur' | 'onAspect'> {
  id: Id;
  size?: PhotoSize;
  fit?: PictureProps['fit'];
  /** What a crop keeps. */
  focus?: Point;
  /** Shown if the photo has no file, or one that cannot be drawn. */
  missing?: ReactElement;
}

/** Fills its parent. */
export function Photo({
  id,
  size = 'thumbnail',
  fit = 'cover',
  focus = USUAL_FOCUS,
  missing,
  ...picture
}: Props): ReactElement {
  const uri = usePhotoAddress(id, size);
  const { ground } = usePalette().tints.neutral;
  const isCropped = fit === 'cover';
  const [damagedUri, setDamagedUri] = useState<string | null>(null);
  if (uri !== null && uri !== damagedUri)
    return (
      <Picture
        {...picture}
        uri={uri}
        fit={fit}
        position={isCropped ? cropAround(focus) : undefined}
        ground={isCropped ? ground : undefined}
        onError={() => setDamagedUri(uri ?? null)}
      />
    );
  return (
    <View style={[StyleSheet.absoluteFill, styles.missing, { backgroundColor: ground }]}>
      {missing && <View style={StyleSheet.absoluteFill}>{missing}</View>}
      <View testID="missing-photo" style={missing && styles.corner}>
        <Icon glyph={ImageOff} tone="muted" size={missing && 16} />
      </View>
      {size === 'full' && !missing && (
        <Text variant="small" tone="muted">
          {uri ? t`This photo cannot be shown` : t`This photo has not arrived on this device`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', gap: space.s },
  corner: { position: 'absolute', right: space.s, bottom: space.s },
});
