import { t } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import { useReducer, useRef, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import { attempt } from '@/components/outcomes';
import { composeCard, MAX_CARD_PHOTOS, privatePartsOf } from '@/domain/cards/card';
import type { CardChoices, CardSource, PrivatePart } from '@/domain/cards/card';
import { capture } from '@/platform/capture';
import { saveElsewhere } from '@/platform/files/save-elsewhere';
import { canSharePictures, sharePicture } from '@/platform/share';
import { useMoney, usePricesHidden } from '@/state/money';
import { Button, IconButton } from '@/ui/button';
import { MultipleChips, toggled } from '@/ui/chips';
import { Card } from '@/ui/card';
import { Labelled } from '@/ui/labelled';
import { useShowMore } from '@/ui/long-lists';
import { useIsWide } from '@/ui/room';
import { BackButton, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { TwoColumns, WIDE_PAGE } from '@/ui/two-columns';
import { PhotoChoice } from '@/components/photos/photo-choice';
import { LoadingContext } from './picture/card-photo';
import { CardPicture, HEADINGS } from './picture/card-picture';

interface LinesProps {
  label: string;
  names: string[];
  chosen: number[];
  onChange: (chosen: number[]) => void;
}

function LineChoice({ label, names, chosen, onChange }: LinesProps): ReactElement | null {
  const [shown, more] = useShowMore(names, 16, 32);
  if (names.length === 0) return null;
  const options = shown.map((name, value) => ({ value, label: name }));
  return (
    <Labelled label={label}>
      <MultipleChips label={label} options={options} values={chosen} onChange={onChange} />
      {more}
    </Labelled>
  );
}

interface Props {
  source: CardSource;
  choices: CardChoices;
  onChange: (change: Partial<CardChoices>) => void;
  /** While the card is not fit to leave. */
  isHeld?: boolean;
  /** The choices that only this kind of card has. On a phone they come first, so that they stay in place. */
  children?: ReactNode;
}

/** Shows a card as it will be shared, beside the choices of what is on it. */
export function CardComposer({ source, choices, onChange, isHeld, children }: Props): ReactElement {
  const { kind, photos, traits, credits } = source;
  const money = useMoney();
  const arePricesHidden = usePricesHidden();
  const card = composeCard(source, choices, arePricesHidden ? null : money);
  const privateParts = privatePartsOf(source, arePricesHidden);
  const isWide = useIsWide();
  const picture = useRef<View>(null);
  const [loading, countLoading] = useReducer((count: number, change: number) => count + change, 0);

  const name = `doll-journal-${kind}.jpg`;
  const share = async () => sharePicture(name, await capture(picture.current!));
  async function save() {
    const jpeg = await capture(picture.current!);
    if (await saveElsewhere(name, 'image/jpeg', (append) => append([jpeg])))
      showToast({ message: t`Picture saved` });
  }
  const disabled = loading > 0 || isHeld;
  const saving = { label: t`Save picture`, icon: Download, disabled, onPress: () => attempt(save()) };
  const actions = canSharePictures() ? (
    <>
      <IconButton {...saving} kind="outline" />
      <Button
        kind="primary"
        label={t`Share`}
        icon={Share}
        disabled={disabled}
        onPress={() => attempt(share())}
      />
    </>
  ) : (
    <Button {...saving} kind="primary" />
  );

  const privateLabels: Record<PrivatePart, string> = {
    words: kind === 'character' ? t`Show its profile` : t`Show what you wrote`,
    stores: t`Show stores`,
    prices: t`Show prices`,
  };
  const controls = (
    <>
      {isWide && children}
      {photos.length > 0 && (
        <PhotoChoice
          label={kind === 'year' ? t`Favourite photos` : t`Photos`}
          photos={photos}
          chosen={card.photos.map(({ id }) => id)}
          most={MAX_CARD_PHOTOS[kind]}
          onChange={(photoIds) => onChange({ photoIds })}
        />
      )}
      <LineChoice
        label={t`Traits`}
        names={traits.map(({ label, value }) => label || value)}
        chosen={choices.traits}
        onChange={(chosen) => onChange({ traits: chosen })}
      />
      <LineChoice
        label={t`Items`}
        names={credits.map((credit) => credit.name)}
        chosen={choices.credits}
        onChange={(chosen) => onChange({ credits: chosen })}
      />
      {privateParts.length > 0 && (
        <Card tight title={t`Private unless you turn it on`}>
          {privateParts.map((part) => (
            <SwitchRow
              key={part}
              label={privateLabels[part]}
              value={choices.revealed.includes(part)}
              onChange={() => onChange({ revealed: toggled(choices.revealed, part) })}
            />
          ))}
        </Card>
      )}
    </>
  );
  const preview = (
    <LoadingContext value={countLoading}>
      <CardPicture ref={picture} card={card} />
    </LoadingContext>
  );
  return (
    <Screen title={HEADINGS[kind]()} leading={<BackButton />} actions={actions} maxWidth={WIDE_PAGE}>
      {!isWide && children}
      <TwoColumns first={preview} second={controls} />
    </Screen>
  );
}
