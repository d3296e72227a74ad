import { anyOf } from '../db/helpers.js';
import { pageOf } from '../db/paging.js';

const shopperOf = (db, table, column = 'userId') =>
  db
    .selectFrom(`${table} as record`)
    .innerJoin('users', 'users.id', `record.${column}`)
    .select(['users.name as shopperName', 'users.phone as shopperPhone']);

// What each kind of action was about. It is read now, not stored, so that the log keeps nothing
// of a deleted account.
const SUBJECTS = {
  order: (db) => shopperOf(db, 'orders').select('record.seq as number'),
  return: (db) =>
    shopperOf(db, 'returnRequests')
      .innerJoin('orders', 'orders.id', 'record.orderId')
      .select('orders.seq as number'),
  withdrawal: (db) => shopperOf(db, 'withdrawals').select('record.amountAed'),
  ticket: (db) => shopperOf(db, 'tickets').select('record.number'),
  application: (db) => shopperOf(db, 'sellerApplications').select('record.company as name'),
  review: (db) => shopperOf(db, 'reviews'),
  shopper: (db) => shopperOf(db, 'users', 'id'),
  card: (db) => shopperOf(db, 'cardActions'),
  points: (db) => shopperOf(db, 'users', 'id'),
  grant: (db) => shopperOf(db, 'users', 'id'),
  campaign: (db) => db.selectFrom('campaigns as record').select(['name', 'nameAr']),
  category: (db) => db.selectFrom('categories as record').select(['nameEn as name', 'nameAr']),
  product: (db) =>
    db.selectFrom('products as record').select(['titleEn as name', 'titleAr as nameAr']),
};

const kindOf = ({ action }) => action.split('_')[0];

async function readSubjects(db, entries) {
  const subjects = new Map();
  for (const [kind, select] of Object.entries(SUBJECTS)) {
    const ids = entries.filter((entry) => kindOf(entry) === kind).map(({ targetId }) => targetId);
    if (ids.length === 0) continue;
    const rows = await select(db).select('record.id').where('record.id', '=', anyOf(ids)).execute();
    for (const { id, ...subject } of rows) subjects.set(id, subject);
  }
  return subjects;
}

export async function listStaffActions(db, query) {
  const entries = db
    .selectFrom('staffActions')
    .innerJoin('users', 'users.id', 'staffActions.staffId')
    .selectAll('staffActions')
    .select(['users.name as staffName', 'users.phone as staffPhone']);
  const page = await pageOf(entries, query, {}, 'staffActions');
  const subjects = await readSubjects(db, page.items);
  const items = page.items.map((entry) => ({
    ...entry,
    subject: subjects.get(entry.targetId) ?? {},
  }));
  return { ...page, items };
}
