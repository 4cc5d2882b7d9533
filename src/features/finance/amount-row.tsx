import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text, type Tone } from '@/ui/text';

interface Props {
  title: string;
  detail?: string;
  figure: string;
  tone?: Tone;
  onPress: () => void;
}

/** A named sum that opens what it is made of. */
export function AmountRow({ figure, ...row }: Props): ReactElement {
  const trailing = (
    <Row gap="xs">
      <Text variant="label" tone={row.tone}>
        {figure}
      </Text>
      <Icon glyph={ChevronRight} tone="muted" size={16} />
    </Row>
  );
  return <ListRow {...row} role="link" trailing={trailing} />;
}
