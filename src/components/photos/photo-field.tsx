import { plural, t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { ActivityIndicator, Linking, View } from 'react-native';
import { focusOf, withFocus } from '@/domain/focus';
import { sentences } from '@/domain/text';
import type { Id, PhotoFocus } from '@/domain/types';
import { deviceValue } from '@/journal/device-state';
import {
  acceptDroppedPictures,
  pickPictures,
  PICTURE_ORIGINS,
  recoverPictures,
  type PictureOrigin,
} from '@/platform/photos/picker';
import type { PickedPicture } from '@/platform/photos/store';
import { useJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Labelled } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { makeStyles, usePalette } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { radius } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { followRow } from '../form/follow-row';
import { useHoldSave } from '../form/record-form';
import { useKeepDraft } from '../form/use-draft';
import { attempt } from '../outcomes';
import { FocusSheet } from './focus-sheet';
import { Photo } from './photo';
import { PhotoMenu } from './photo-menu';
import { describePhoto } from './photo-viewer';
import { usePhotoIntake } from './use-photo-intake';

/** The field that last opened a picker, which gets the result if Android ended the app meanwhile. */
const PICKING_FOR = deviceValue('pickingFor', '');

const ORIGINS = {
  library: { icon: ImagePlus, label: () => t`Add photos` },
  camera: { icon: Camera, label: () => t`Take a photo` },
};

interface Props {
  name: string;
  label: string;
  most: number;
  /** Gets each picture as it was picked, with its metadata. Save waits for it. */
  onAdded?: (picture: PickedPicture) => Promise<void>;
}

/** The photos at `name` in the surrounding form. */
export function PhotoField({ name, label, most, onAdded }: Props): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const journal = useJournal();
  const { getValues, setValue } = useFormContext();
  const { value, onChange } = useController({ name }).field;
  const photoIds: Id[] = value;
  // Only a record's own photos have a cover, and only some records are shown by theirs.
  const focuses: PhotoFocus[] | undefined = useWatch({ name: 'focuses' });
  const hasCover = name === 'photoIds' && focuses !== undefined;
  const [focusing, setFocusing] = useState<Id | null>(null);
  const intake = usePhotoIntake();
  const holdSave = useHoldSave();
  const keepDraft = useKeepDraft();
  const view = useRef<View>(null);
  const [menuAt, setMenuAt] = useState<number | null>(null);
  const [isDenied, setDenied] = useState(false);
  const room = most - photoIds.length - intake.waiting;

  function take(pictures: PickedPicture[], pathNow = followRow(getValues, name)) {
    const extra = pictures.length - room;
    if (extra > 0) {
      showToast({
        message: plural(extra, {
          one: `There is room for ${most} photos, so # was left out.`,
          other: `There is room for ${most} photos, so # were left out.`,
        }),
      });
    }
    holdSave(
      intake.take(pictures.slice(0, room), (id, picture) => {
        const path = pathNow();
        if (path) setValue(path, [...getValues(path), id], { shouldDirty: true });
        return onAdded?.(picture);
      }),
    );
  }

  async function pick(origin: PictureOrigin) {
    const pathNow = followRow(getValues, name);
    await Promise.allSettled([keepDraft(), journal.write({ device: PICKING_FOR.set(name) })]);
    const pictures = await pickPictures(origin, room);
    setDenied(pictures === 'denied');
    if (pictures !== 'denied') take(pictures, pathNow);
  }

  const takeUnasked = useEffectEvent(take);
  useEffect(() => {
    if (journal.snapshot.device(PICKING_FOR) === name) void recoverPictures().then(takeUnasked);
    return acceptDroppedPictures(view.current, takeUnasked);
  }, [journal, name]);

  return (
    <View ref={view} role="group" aria-label={label}>
      <Labelled
        label={photoIds.length > 0 ? `${label} · ${photoIds.length}/${most}` : label}
        error={sentences(...intake.refusals) || undefined}
      >
        <Row wrap>
          {photoIds.map((id, index) => (
            <Touchable
              key={id}
              aria-label={describePhoto(label, index, photoIds.length)}
              style={styles.tile}
              onPress={() => setMenuAt(index)}
            >
              <Photo id={id} focus={focusOf(focuses ?? [], id)} />
            </Touchable>
          ))}
          {Array.from({ length: intake.waiting }, (_, index) => (
            <ActivityIndicator
              key={index}
              aria-label={t`Adding a photo`}
              color={accent}
              style={[styles.tile, styles.waiting]}
            />
          ))}
          {room > 0 &&
            PICTURE_ORIGINS.map((origin) => (
              <IconButton
                key={origin}
                kind="dashed"
                label={ORIGINS[origin].label()}
                icon={ORIGINS[origin].icon}
                style={styles.tile}
                onPress={() => attempt(pick(origin))}
              />
            ))}
        </Row>
        {isDenied && (
          <Banner
            tint="amber"
            title={t`The camera is not allowed`}
            detail={t`Allow it in the system settings, or choose a photo that you have.`}
          >
            <Button
              kind="plain"
              label={t`Choose from the library`}
              onPress={() => attempt(pick('library'))}
            />
            <Button
              kind="plain"
              label={t`Open system settings`}
              onPress={() => attempt(Linking.openSettings())}
            />
          </Banner>
        )}
      </Labelled>
      {menuAt !== null && (
        <PhotoMenu
          title={describePhoto(label, menuAt, photoIds.length)}
          photoIds={photoIds}
          index={menuAt}
          onChange={onChange}
          onFocus={hasCover && menuAt === 0 ? () => setFocusing(photoIds[0]!) : undefined}
          onClose={() => setMenuAt(null)}
        />
      )}
      {focusing && focuses && (
        <FocusSheet
          photoId={focusing}
          focus={focusOf(focuses, focusing)}
          onChange={(point) =>
            setValue('focuses', withFocus({ photoIds, focuses }, focusing, point), { shouldDirty: true })
          }
          onClose={() => setFocusing(null)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  tile: { width: 76, height: 76, borderRadius: radius.m, overflow: 'hidden' },
  waiting: { backgroundColor: palette.tints.neutral.ground },
}));
