import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Id } from '@/domain/types';
import { radius } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { PORTRAIT } from './cover';
import { MoreBadge } from './more-badge';
import { Photo } from './photo';
import { describePhoto, PhotoViewer } from './photo-viewer';

/** The first of some photos, as wide as its parent. A tap opens them all. */
export function PhotoThumbs({ photoIds, label }: { photoIds: readonly Id[]; label: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={describePhoto(label, 0, photoIds.length)}
        style={styles.frame}
        onPress={() => setOpen(true)}
      >
        <Photo id={photoIds[0]!} />
        <MoreBadge count={photoIds.length - 1} />
      </Touchable>
      {isOpen && <PhotoViewer label={label} photoIds={photoIds} first={0} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PORTRAIT, borderRadius: radius.m, overflow: 'hidden' },
});
