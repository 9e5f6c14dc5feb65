import { normalizePhoneNumber } from '@mall/core/accounts/contact-details';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { MemberQuery } from '@mall/core/contract/members';
import { addDays, getKstInstant } from '@mall/core/time/kst';
import { sql, type RawBuilder, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor, fetchPage } from '../../platform/database/pagination.ts';
import { selectMembers } from './members.ts';

const PHONE_SUFFIX_LENGTH = 4;

// Each is the expression of an index on users.
const searchKeys = {
  name: sql<string>`lower(name) collate "C"`,
  email: sql<string>`email collate "C"`,
  phone: sql<string>`phone collate "C"`,
  phoneSuffix: sql<string>`right(phone, ${sql.lit(PHONE_SUFFIX_LENGTH)}) collate "C"`,
};

interface IndexScan {
  sortKey: RawBuilder<string>;
  condition: Expression<SqlBool>;
}

function scanPrefix(sortKey: RawBuilder<string>, prefix: string): IndexScan {
  return { sortKey, condition: sql`starts_with(${sortKey}, lower(${prefix}))` };
}

/** No member matches more than one of the returned scans. */
function planScans(search: string): IndexScan[] {
  const digits = normalizePhoneNumber(search);
  if (/^\d{4}$/.test(search)) return [scanPrefix(searchKeys.phoneSuffix, search)];
  if (/^010\d*$/.test(digits)) return [scanPrefix(searchKeys.phone, digits)];
  if (/^\d{4}[\s-]?\d{4}$/.test(search))
    return [scanPrefix(searchKeys.phone, normalizePhoneNumber(`010${search}`))];

  const nameScan = scanPrefix(searchKeys.name, search);
  const emailScan = scanPrefix(searchKeys.email, search);
  return [nameScan, { ...emailScan, condition: sql`${emailScan.condition} and not ${nameScan.condition}` }];
}

function selectFilteredMembers(context: Context, { role, joinedOn }: MemberQuery) {
  let query = selectMembers(context);
  if (role) query = query.where('role', '=', role);
  if (joinedOn) {
    query = query
      .where('createdAt', '>=', getKstInstant(joinedOn))
      .where('createdAt', '<', getKstInstant(addDays(joinedOn, 1)));
  }
  return query;
}

async function listMatchingMembers(context: Context, search: string, memberQuery: MemberQuery) {
  const { cursor, limit } = memberQuery;
  const lastKey = decodeCursor(z.tuple([z.string(), idSchema]), cursor);
  const scans = planScans(search).map(({ sortKey, condition }) => {
    const query = selectFilteredMembers(context, memberQuery)
      .select(sortKey.as('sortKey'))
      .where(condition)
      .orderBy('sortKey')
      .orderBy('id')
      .limit(limit + 1);
    const page = lastKey ? query.where(sql<SqlBool>`(${sortKey}, id) > (${sql.join(lastKey)})`) : query;
    return context.db.selectFrom(page.as('page')).selectAll();
  });
  const rows = await scans
    .reduce((union, scan) => union.unionAll(scan))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.sortKey, row.id]);
}

function listNewestMembers(context: Context, memberQuery: MemberQuery) {
  const query = selectFilteredMembers(context, memberQuery);
  return fetchPage(query, { createdAt: instantSchema, id: idSchema }, 'desc', memberQuery);
}

export function searchMembers(context: Context, query: MemberQuery) {
  return query.search ? listMatchingMembers(context, query.search, query) : listNewestMembers(context, query);
}
