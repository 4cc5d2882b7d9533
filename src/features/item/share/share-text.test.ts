import { newDetails, newItem, newMakeupSession, newPurchase } from '@/domain/records';
import { shareText } from './share-text';

const head = newItem({
  name: 'Spring head',
  notes: 'Private note',
  purchase: newPurchase({ store: 'Secret shop', totalPrice: 300_00 }),
  details: newDetails({
    maker: 'Moon Atelier',
    sculpt: 'Primrose',
    resin: 'Tan',
    hasBox: true,
    hasCertificate: false,
    place: 'Bedroom',
    estimatedValue: 400_00,
  }),
  makeup: [
    newMakeupSession({ artist: 'First', sentAt: '2025-01-01', returnedAt: '2025-02-01', fee: 80_00 }),
    newMakeupSession({ artist: 'Ren', sentAt: '2026-01-01', returnedAt: '2026-02-01', notes: 'Late again' }),
  ],
});

it('tells a buyer what they ask, and nothing private', () => {
  expect(shareText(head, 'sale').split('\n')).toEqual([
    'For sale: Spring head',
    'Maker: Moon Atelier',
    'Sculpt: Primrose',
    'Resin colour: Tan',
    'Makeup: Ren',
    'Original box: Yes',
    'Certificate: No',
  ]);
});

it('says nothing of a box that nobody was asked about', () => {
  expect(shareText({ ...head, details: newDetails(), makeup: [] }, 'sale')).toBe('For sale: Spring head');
});

it('is only the name where nothing more is known', () => {
  expect(shareText(newItem({ name: 'Blue wig' }), 'show')).toBe('Blue wig');
});

it('credits the makeup that came back last, also where nobody knows when it was sent', () => {
  const makeup = [...head.makeup, newMakeupSession({ artist: 'Latest', returnedAt: '2026-06-01' })];
  expect(shareText({ ...head, makeup }, 'sale')).toContain('Makeup: Latest');
});
