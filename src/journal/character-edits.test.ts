import { newCharacter, newItem } from '@/domain/records';
import { openDevice } from '../../test/device';
import { byId } from './change';
import { linkParts, saveCharacter } from './character-edits';
import { DRAFTS, keepDraft, saveDraft } from './drafts';

async function withTwoHeads() {
  const device = await openDevice();
  await device.journal.write({ items: byId(['a', 'b'].map((id) => newItem({ id, name: id }))) });
  const links = () => ['a', 'b'].map((id) => device.journal.snapshot.item(id)!.ocIds);
  return { device, links };
}

const aria = newCharacter({ id: 'aria', name: 'Aria' });

test('a character and its links are one write, and outlive a restart', async () => {
  const { device, links } = await withTwoHeads();
  const written = jest.fn();
  device.journal.subscribe(written);
  const traits = [
    { key: 'Likes', value: ' tea ' },
    { key: ' ', value: '' },
    { key: 'Age', value: '' },
  ];
  await saveCharacter(device.journal, { ...aria, traits }, { before: [], after: ['a', 'b', 'purged'] });
  await device.restart();
  expect(written).toHaveBeenCalledTimes(1);
  expect(links()).toEqual([['aria'], ['aria']]);
  expect(device.journal.snapshot.character('aria')!.traits).toEqual([
    { key: 'Likes', value: 'tea' },
    { key: 'Age', value: '' },
  ]);
});

test('a character that is refused links nothing', async () => {
  const { device, links } = await withTwoHeads();
  const saving = saveCharacter(device.journal, { ...aria, name: ' ' }, { before: [], after: ['a'] });
  await expect(saving).rejects.toThrow('Enter a name');
  expect(links()).toEqual([[], []]);
});

test('a link that was made while the editor was open stays', async () => {
  const { device, links } = await withTwoHeads();
  await saveCharacter(device.journal, aria, { before: [], after: ['a'] });
  await linkParts(device.journal, 'aria', { before: ['a'], after: ['a', 'b'] });
  await saveCharacter(device.journal, aria, { before: ['a'], after: [] });
  expect(links()).toEqual([[], ['aria']]);
});

test('a new character takes its draft along, so that no restart offers to save it again', async () => {
  const { journal } = (await withTwoHeads()).device;
  await keepDraft(journal, '/character/new', { values: { ...aria, itemIds: ['a'] } }, []);
  await saveDraft(journal, '/character/new', () =>
    saveCharacter(journal, aria, { before: [], after: ['a'] }),
  );
  expect(journal.snapshot.device(DRAFTS)).toEqual({});
});
