import { t } from '@lingui/core/macro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import { useArrangement } from '@/state/arrangement';
import { saveChoice } from '@/state/choices';
import { useJournal } from '@/state/services';
import { IconButton } from '@/ui/button';

const NEXT_VIEW = {
  grid: { viewMode: 'list', icon: LayoutList, label: () => t`Show as a list` },
  list: { viewMode: 'table', icon: Table, label: () => t`Show as a table` },
  table: { viewMode: 'grid', icon: LayoutGrid, label: () => t`Show as a grid` },
} as const;

export function ViewToggle(): ReactElement {
  const { viewMode, icon, label } = NEXT_VIEW[useArrangement('viewMode')];
  const journal = useJournal();
  // It steps through the views, so a quick second tap is meant and need not wait for the disk.
  const step = () => void attempt(saveChoice(journal, { settings: { viewMode } }));
  return <IconButton repeats label={label()} icon={icon} onPress={step} />;
}
