import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Id } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { useFocusReturn } from '@/ui/focus';
import { Layer } from '@/ui/layer';
import { Row } from '@/ui/layout';
import { DARK, space } from '@/ui/tokens';
import { KEY_STEPS, TurnButton } from './paging';
import { Photo } from './photo';
import { NO_ZOOM, toggledZoom, Zoomable } from './zoomable';

export function describePhoto(label: string, index: number, count: number): string {
  const number = index + 1;
  return t`${label}: photo ${number} of ${count}`;
}

interface Props {
  label: string;
  photoIds: readonly Id[];
  first: number;
  onClose: () => void;
}

/** The full-screen zoom. */
export function PhotoViewer({ label, photoIds, first, onClose }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const [zoom, setZoom] = useState(NO_ZOOM);
  useFocusReturn();
  const count = photoIds.length;
  const isZoomed = zoom.scale > 1;
  const turn = (step: number | undefined) => {
    if (!step) return;
    setIndex((index + step + count) % count);
    setZoom(NO_ZOOM);
  };
  const keys = { onKeyDown: ({ key }: KeyboardEvent) => turn(KEY_STEPS[key]) };
  return (
    <Layer label={describePhoto(label, index, count)} onClose={onClose}>
      <View
        {...keys}
        style={[
          styles.viewer,
          {
            paddingTop: top + space.l,
            paddingBottom: bottom + space.l,
            paddingHorizontal: Math.max(left, right) + space.l,
          },
        ]}
      >
        <Zoomable zoom={zoom} onZoom={setZoom} onSwipe={turn}>
          <Photo id={photoIds[index]!} size="full" fit="contain" />
        </Zoomable>
        <Row spread pointerEvents="box-none">
          <IconButton kind="outline" label={t`Close`} icon={X} onPress={onClose} />
          <IconButton
            kind="outline"
            label={isZoomed ? t`Zoom out` : t`Zoom in`}
            icon={isZoomed ? ZoomOut : ZoomIn}
            onPress={() => setZoom(toggledZoom)}
          />
        </Row>
        {count > 1 && (
          <Row spread pointerEvents="box-none">
            <TurnButton kind="outline" step={-1} onTurn={turn} />
            <Badge tint="neutral" label={`${index + 1} / ${count}`} />
            <TurnButton kind="outline" step={1} onTurn={turn} />
          </Row>
        )}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: DARK.page,
  },
});
