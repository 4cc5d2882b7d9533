// Like every migration, this one spells out its own values and imports none.

/** SQLite's way to change a constraint: a new table takes the rows, and then the name. */
const rebuild = (table: string, definition: string, keptColumns: string) => [
  `create table ${table}New (${definition}) strict`,
  `insert into ${table}New (${keptColumns}) select ${keptColumns} from ${table} order by rowid`,
  `drop table ${table}`,
  `alter table ${table}New rename to ${table}`,
];

const json = (name: string) => `${name} text not null default '[]' check (json_valid(${name}))`;
const text = (name: string) => `${name} text not null default ''`;
const amount = (name: string) => `${name} integer check (${name} between 0 and 99999999999)`;
const day = (name: string) => `${name} text check (${name} is date(${name}))`;
const pastDay = (name: string) => `${name} text check (${name} = 'unknown' or ${name} is date(${name}))`;
const flag = (name: string) => `${name} integer not null default 0 check (${name} in (0, 1))`;

// For `in (…)` in a check, SQLite would build a table of the values for each row.
const oneOf = (name: string, values: string[]) =>
  `check (${values.map((value) => `${name} = '${value}'`).join(' or ')})`;

const PURCHASE_COLUMNS = `
  ${['store', 'foreignPrice', 'orderNumber', 'trackingNumber'].map(text)},
  ${['foreignCurrency', 'rate', 'homeCurrency', 'estimate'].map(text)},
  ${['totalPrice', 'foreignTotal', 'refund', 'earlierRefund'].map(amount)},
  ${['orderDate', 'expectedDelivery', 'disputeUntil'].map(day)},
  ${['shippedAt', 'deliveredAt', 'cancelledAt'].map(pastDay)},
  ${['earlierPromises', 'receiptIds'].map(json)},
  manualStatus text ${oneOf('manualStatus', ['unpaid', 'deposit_paid', 'paid'])}`;

export const SCHEMA_2: string[] = [
  ...rebuild(
    'items',
    `id text primary key,
    name text not null check (length(name) between 1 and 80),
    category text not null
      ${oneOf('category', ['head', 'body', 'eyeball', 'wig', 'clothes', 'shoes', 'dollhouse', 'diy_kit', 'doll', 'accessory'])},
    ${['photoIds', 'tags', 'ocIds', 'fitMarks', 'referenceIds'].map(json)},
    ${['notes', 'makeupWishes', 'importKey', 'createdAt', 'updatedAt'].map(text)},
    deletedAt text`,
    'id, name, category, photoIds, tags, ocIds, fitMarks, notes, importKey, createdAt, updatedAt, deletedAt',
  ),

  ...rebuild(
    'purchases',
    `itemId text primary key references items on delete cascade, ${PURCHASE_COLUMNS}`,
    'itemId',
  ),
  `create table orders (
    id text primary key, ${['name', 'importKey', 'createdAt', 'updatedAt'].map(text)}, ${json('lines')}, ${PURCHASE_COLUMNS}
  ) strict`,
  ...rebuild(
    'instalments',
    `itemId text references purchases on delete cascade,
    orderId text references orders on delete cascade,
    id text not null,
    kind text not null ${oneOf('kind', ['deposit', 'final', 'shipping', 'other'])},
    ${text('label')}, ${['amount', 'foreignAmount'].map(amount)}, ${day('dueDate')}, ${pastDay('paidAt')},
    ${['remind', 'addedToTotal', 'followsPrice'].map(flag)},
    check ((itemId is null) <> (orderId is null))`,
    'itemId, id, kind',
  ),
  ...['itemId', 'orderId'].map(
    (owner) =>
      `create unique index instalments_${owner} on instalments (${owner}, id) where ${owner} is not null`,
  ),
  `alter table makeupSessions add column ${json('receiptIds')}`,
  `alter table sales add column ${flag('buyerTakesOver')}`,
  'alter table photos add column sha1 text',

  ...['items', 'ocs'].map((table) => `alter table ${table} add column ${json('focuses')}`),
  ...['colour', 'edition', 'condition', 'flaws'].map(
    (name) => `alter table details add column ${text(name)}`,
  ),
  ...['hasBox', 'hasCertificate'].flatMap((name) => [
    `alter table details drop column ${name}`,
    `alter table details add column ${name} integer check (${name} in (0, 1))`,
  ]),

  `create table entries (
    id text primary key,
    day text not null check (day is date(day)),
    kind text not null ${oneOf('kind', ['note', 'look', 'care'])},
    ${['care', 'photoIds', 'focuses', 'itemIds', 'ocIds'].map(json)},
    ${['text', 'createdAt', 'updatedAt'].map(text)},
    deletedAt text
  ) strict`,

  // Stored undos and drafts say which version wrote them, and are upgraded when they are read.
  'alter table keepsakes rename to stash',
  'alter table stash add column version integer not null default 1',
  `update deviceState set value = (
    select json_group_object(draft.key, json_object('version', 1, 'values', json(draft.value)))
    from json_each(deviceState.value) as draft
  ) where key = 'drafts'`,
];
