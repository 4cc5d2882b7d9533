import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useDeviceValue } from '@/components/device-value';
import type { Grouping } from '@/domain/search/groups';
import { deviceValue, type DeviceValue } from '@/journal/device-state';
import { useArrangement } from '@/state/arrangement';
import { PRICES_HIDDEN } from '@/state/money';
import { optionsOf } from '@/ui/chips';
import { ChoiceField } from '@/ui/choice-field';
import { Column } from '@/ui/layout';
import { SwitchRow } from '@/ui/toggles';

// Each device has its own, since what suits a phone does not suit a desk.
export const SMALL_TILES: DeviceValue<boolean> = deviceValue('smallTiles', false);
export const GROUPING: DeviceValue<Grouping | 'none'> = deviceValue<Grouping | 'none'>('grouping', 'none');

const GROUPING_LABELS = {
  none: () => t({ message: 'None', context: 'grouping' }),
  category: () => t`Category`,
  character: () => t`Character`,
  place: () => t`Place`,
};

export function ViewOptions(): ReactElement {
  const [hidesPrices, setHidesPrices] = useDeviceValue(PRICES_HIDDEN);
  const [isSmall, setSmall] = useDeviceValue(SMALL_TILES);
  const [grouping, setGrouping] = useDeviceValue(GROUPING);
  const isGrid = useArrangement('viewMode') === 'grid';
  return (
    <Column gap="s">
      <SwitchRow label={t`Hide prices`} value={hidesPrices} onChange={setHidesPrices} />
      {isGrid && <SwitchRow label={t`Small tiles`} value={isSmall} onChange={setSmall} />}
      <ChoiceField
        label={t`Group by`}
        options={optionsOf(GROUPING_LABELS)}
        value={grouping}
        onChange={setGrouping}
      />
    </Column>
  );
}
