// Switches a trade feature on for a business that has begun to use it, so that its screens show what was stored.
import { TRADE_FEATURES, type TradeFeature } from '@pedhi/core/api/team/businesses';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import type { Scope } from '../../../db/scope.ts';

export async function switchOnFeature({ db, business }: Scope, feature: TradeFeature): Promise<void> {
  if (business.tradeFeatures.includes(feature)) return;
  const thisBusiness = eq(businesses.id, business.id);
  const { on } = found(
    await db
      .select({ on: businesses.tradeFeatures })
      .from(businesses)
      .where(thisBusiness)
      .for('no key update'),
  );
  const tradeFeatures = TRADE_FEATURES.filter((each) => each === feature || on.includes(each));
  await db.update(businesses).set({ tradeFeatures }).where(thisBusiness);
}
