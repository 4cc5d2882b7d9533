import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Side } from '@/domain/merge/difference';
import { Button } from '@/ui/button';
import { SideBySide } from '@/ui/layout';

interface Props {
  deviceName: string;
  onChoose: (side: Side) => void;
}

/** Decides many differences at once. */
export function SideButtons({ deviceName, onChoose }: Props): ReactElement {
  return (
    <SideBySide>
      <Button label={t`All from here`} onPress={() => onChoose('here')} />
      <Button label={t`All from ${deviceName}`} onPress={() => onChoose('there')} />
    </SideBySide>
  );
}
