import { t } from '@lingui/core/macro';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState, type ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import { shelvesOf } from '@/domain/items/shelves';
import { countItems } from '@/domain/labels';
import { memoizeByKey } from '@/domain/memoize';
import { sortItems } from '@/domain/search/sort';
import type { Item } from '@/domain/types';
import type { TaskControl } from '@/journal/progress';
import { saveFile } from '@/platform/files';
import { printPage } from '@/platform/print';
import { yieldToUi } from '@/platform/yield-to-ui';
import { writeCsv } from '@/spreadsheet/export/csv';
import { isStillOwned, writeInventory } from '@/spreadsheet/export/inventory';
import { writeXlsx, XLSX_TYPE } from '@/spreadsheet/export/xlsx';
import { useShownItems } from '@/state/gallery';
import { useCurrency } from '@/state/money';
import { useJournal, useServices } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/chips';
import { EmptyState } from '@/ui/empty-state';
import { BackButton, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SwitchRow } from '@/ui/toggles';
import { TaskProgress } from './task-progress';
import { useTask } from './use-task';

const FORMATS = { xlsx: { type: XLSX_TYPE, write: writeXlsx }, csv: { type: 'text/csv', write: writeCsv } };

function SpreadsheetCard({ items }: { items: readonly Item[] }): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const [format, setFormat] = useState<keyof typeof FORMATS>('csv');
  const [isBusy, setBusy] = useState(false);

  async function save() {
    const { type, write } = FORMATS[format];
    setBusy(true);
    const name = `doll-journal-${today}.${format}`;
    await attempt(yieldToUi().then(() => saveFile({ name, type, content: write(items, journal.snapshot) })));
    setBusy(false);
  }

  return (
    <Card title={t`Spreadsheet`} aside={<Text tone="muted">{countItems(items.length)}</Text>}>
      <Text tone="muted">{t`For Excel, Numbers or LibreOffice, and it can be imported again. It has no photos: only a backup is a complete copy.`}</Text>
      <ChoiceChips
        label={t`Format`}
        options={[
          { value: 'csv', label: t`CSV, one table` },
          { value: 'xlsx', label: t`XLSX, with tabs` },
        ]}
        value={format}
        onChange={setFormat}
      />
      <Button kind="primary" icon={FileDown} label={t`Export spreadsheet`} busy={isBusy} onPress={save} />
    </Card>
  );
}

function InventoryCard({ items }: { items: readonly Item[] }): ReactElement {
  const { photos } = useServices();
  const currency = useCurrency();
  const today = useToday();
  const [hidesPrices, setHidesPrices] = useState(false);
  const task = useTask();
  // So that a second print, as without prices, does not make the pictures again.
  const [embedThumbnail] = useState(() => memoizeByKey((id) => photos.embedThumbnail(id)));
  const owned = items.filter(isStillOwned);

  async function print(control: TaskControl) {
    const page = await writeInventory(owned, {
      ...control,
      currency,
      today,
      embedThumbnail,
      showPrices: !hidesPrices,
    });
    await printPage(`doll-inventory-${today}`, page);
  }

  return (
    <Card title={t`Inventory`} aside={<Text tone="muted">{countItems(owned.length)}</Text>}>
      <Text tone="muted">{t`For your insurance: what you still own, with photos, details, the price paid and the estimated value. Print it, or save it as a PDF.`}</Text>
      <SwitchRow label={t`Hide prices`} value={hidesPrices} onChange={setHidesPrices} />
      <TaskProgress label={t`Preparing the inventory`} task={task} />
      <Button
        icon={Printer}
        label={t`Print inventory`}
        disabled={owned.length === 0}
        busy={task.progress !== null}
        onPress={() => attempt(task.run(print))}
      />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { items } = useSnapshot();
  const everything = useMemo(() => {
    const { collection, wishlist, cancelled } = shelvesOf(items);
    return [collection, wishlist, cancelled].flatMap((shelf) => sortItems(shelf, 'name', 'asc'));
  }, [items]);
  const shown = useShownItems();
  const [isFiltered, setFiltered] = useState(false);
  const canFilter = shown.length > 0 && shown.length < everything.length;
  const chosen = canFilter && isFiltered ? shown : everything;
  return (
    <Screen title={t`Export or print`} leading={<BackButton />}>
      {canFilter && (
        <ChoiceChips
          label={t`Which items`}
          options={[
            { value: false, label: t`Everything` },
            { value: true, label: t`What the Gallery shows now` },
          ]}
          value={isFiltered}
          onChange={setFiltered}
        />
      )}
      {everything.length === 0 ? (
        <EmptyState
          title={t`Nothing to export yet`}
          message={t`Add an item or import a spreadsheet first.`}
        />
      ) : (
        <>
          <SpreadsheetCard items={chosen} />
          <InventoryCard items={chosen} />
        </>
      )}
    </Screen>
  );
}
