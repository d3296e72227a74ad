import { sql } from 'kysely';
import { aed } from '../../rules/money.js';
import { pointsToAed } from '../../rules/points.js';
import { found } from '../http/errors.js';

/**
 * The orders that kept something bought under a campaign, what those goods sold for, and the points
 * that they earn beyond the tier's. It is summed in SQL, since a month's campaign has many orders.
 */
export async function campaignResults(db, id) {
  const { name, startsAt, endsAt } = found(
    await db.selectFrom('campaigns').selectAll().where('id', '=', id).executeTakeFirst(),
    'campaign',
  );
  const pointsOn = (weighted) =>
    sql`div(greatest(0, total - delivery_fee) * tier_multiplier * (${weighted}), subtotal)`;
  const { rows } = await sql`
    select count(*) as orders,
      coalesce(sum(own_value * (subtotal - welcome_discount) / subtotal), 0) as sales,
      coalesce(sum(${pointsOn(sql`weighted`)} - ${pointsOn(sql`weighted - own_extra`)}), 0)::bigint
        as extra_points
    from orders cross join lateral (
      select sum(kept * multiplier) as weighted,
        sum(kept) filter (where is_own) as own_value,
        sum(kept * (multiplier - 1)) filter (where is_own) as own_extra
      from (
        select "unitPrice" * (qty - "refundedQty") as kept, "campaignMultiplier" as multiplier,
          -- Orders placed by 1.1.0 have only the campaign's name.
          coalesce("campaignId" = ${id}, "campaignName" = ${name}) as is_own
        from jsonb_to_recordset(items) as line ("unitPrice" numeric, qty integer,
          "refundedQty" integer, "campaignMultiplier" numeric, "campaignId" text, "campaignName" text)
      ) lines) sums
    where created_at between ${startsAt} and ${endsAt} and status <> 'cancelled' and own_value > 0
  `.execute(db);
  const [{ orders, sales, extraPoints }] = rows;
  return { orders, salesAed: aed(sales), extraPoints, extraPointsAed: pointsToAed(extraPoints) };
}
