import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditorScreen } from '@/components/form/editor-screen';
import { offerUndo } from '@/components/outcomes';
import { applyChanges } from '@/domain/merge/three-way';
import { MAKEUP_SESSION } from '@/domain/modules';
import { newMakeupSession } from '@/domain/records';
import type { Item, MakeupSession } from '@/domain/types';
import { editItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { backToItem, RouteItem } from '../route-item';
import { confirmRemoveSession } from './makeup-fields';
import { SessionFields } from './session-fields';

function SessionEditor({ item }: { item: Item }): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const { session: id = '' } = useLocalSearchParams<{ session?: string }>();
  const [initial] = useState(
    () => item.makeup.find((session) => session.id === id) ?? newMakeupSession({ sentAt: today }),
  );
  const isNew = initial.id !== id;
  const editSessions = (edit: (sessions: MakeupSession[]) => MakeupSession[]) =>
    editItem(journal, item.id, (latest) => ({ ...latest, makeup: edit(latest.makeup) }));
  const save = (edited: MakeupSession, base: MakeupSession) =>
    editSessions((sessions) =>
      sessions.some((session) => session.id === id)
        ? sessions.map((session) =>
            session.id === id ? applyChanges(MAKEUP_SESSION, base, edited, session) : session,
          )
        : [...sessions, edited],
    );

  async function remove() {
    if (!(await confirmRemoveSession())) return false;
    const removal = editSessions((sessions) => sessions.filter((session) => session.id !== id));
    return offerUndo(t`Session removed`, removal);
  }

  return (
    <EditorScreen
      title={t`Makeup session`}
      address={`/item/${item.id}/makeup?session=${id}`}
      shape={MAKEUP_SESSION}
      initial={initial}
      onSave={save}
      removal={isNew ? undefined : { label: t`Remove session`, run: remove }}
      onSaved={() => backToItem(item)}
    >
      <SessionFields />
    </EditorScreen>
  );
}

export function SessionEditorScreen(): ReactElement {
  return <RouteItem>{(item) => <SessionEditor item={item} />}</RouteItem>;
}
