// A released migration never changes, so this one spells out its own values and imports none.
const amount = (name: string) => `${name} integer check (${name} between 0 and 99999999999)`;
const day = (name: string) => `${name} text check (${name} is date(${name}))`;
const pastDay = (name: string) => `${name} text check (${name} = 'unknown' or ${name} is date(${name}))`;
const flag = (name: string) => `${name} integer not null check (${name} in (0, 1))`;
const json = (name: string) => `${name} text not null check (json_valid(${name}))`;
const texts = (...names: string[]) => names.map((name) => `${name} text not null`).join(', ');
const ONE_PER_ITEM = 'itemId text primary key references items on delete cascade';

export const SCHEMA_1: string[] = [
  `create table items (
    id text primary key,
    name text not null check (length(name) between 1 and 80),
    category text not null check (category in
      ('head', 'body', 'eyeball', 'wig', 'clothes', 'shoes', 'dollhouse', 'diy_kit')),
    ${json('photoIds')}, ${json('tags')}, ${json('ocIds')}, ${json('fitMarks')},
    ${texts('notes', 'importKey', 'createdAt', 'updatedAt')},
    deletedAt text
  ) strict`,
  `create table purchases (
    ${ONE_PER_ITEM},
    ${texts('store', 'foreignPrice', 'orderNumber', 'trackingNumber')},
    ${amount('totalPrice')}, ${day('orderDate')}, ${day('expectedDelivery')}, ${pastDay('deliveredAt')},
    manualStatus text check (manualStatus in ('unpaid', 'deposit_paid', 'paid')),
    ${day('cancelledAt')}, ${amount('refund')},
    ${amount('totalBeforeCancelling')}, ${amount('paidBeforeCancelling')}
  ) strict`,
  `create table instalments (
    itemId text not null references purchases on delete cascade,
    id text not null,
    kind text not null check (kind in ('deposit', 'final', 'shipping', 'other')),
    ${amount('amount')}, ${day('dueDate')}, ${pastDay('paidAt')}, ${flag('remind')}, ${flag('addedToTotal')},
    primary key (itemId, id)
  ) strict`,
  `create table makeupSessions (
    itemId text not null references items on delete cascade,
    ${texts('id', 'artist', 'notes')},
    ${amount('fee')}, ${amount('depositPaid')},
    ${day('sentAt')}, ${day('expectedReturn')}, ${pastDay('returnedAt')},
    ${json('beforePhotoIds')}, ${json('afterPhotoIds')},
    check (returnedAt >= sentAt),
    primary key (itemId, id)
  ) strict`,
  `create table sales (
    ${ONE_PER_ITEM},
    ${day('soldAt')}, ${amount('price')}, ${amount('fees')}, ${texts('channel', 'buyerNote')}
  ) strict`,
  `create table creations (
    ${ONE_PER_ITEM},
    type text not null check (type in ('diy', 'custom_commission')),
    ${texts('maker', 'notes')}, ${amount('materialsCost')}, ${day('startedAt')}, ${day('finishedAt')}
  ) strict`,
  `create table details (
    ${ONE_PER_ITEM},
    ${texts('maker', 'sculpt', 'scale', 'resin', 'place')},
    ${texts('headGirth', 'wigSize', 'eyeSize', 'neckGirth', 'footLength')},
    ${flag('hasBox')}, ${flag('hasCertificate')}, ${amount('estimatedValue')}
  ) strict`,
  `create table wishes (
    ${ONE_PER_ITEM},
    ${amount('expectedPrice')}, ${texts('link')}, ${day('closesAt')}
  ) strict`,
  `create table ocs (
    id text primary key,
    name text not null check (length(name) between 1 and 60),
    ${json('photoIds')}, ${json('traits')}, ${texts('profile', 'createdAt', 'updatedAt')}
  ) strict`,
  `create table photos (
    id text primary key, width integer not null, height integer not null, crc32 integer
  ) strict`,
  // No foreign key: a lineage outlives its record, which is how a deletion reaches other devices.
  `create table lineages (id text primary key, revisions text not null) strict`,
  `create table settings (key text primary key, ${json('value')}) strict`,
  `create table deviceState (key text primary key, ${json('value')}) strict`,
  `create table keepsakes (
    key text primary key, ${texts('expiresAt')}, ${json('photoIds')}, value text not null
  ) strict`,
];
