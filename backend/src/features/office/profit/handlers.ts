// The endpoints of stock value, profit and given costs.
import { DONE } from '@pedhi/core/api/fields';
import { MOST_ROWS, profitApi } from '@pedhi/core/api/office/profit';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { implement } from '../../../http/route.ts';
import { giveCosts, pageOfCosts } from './given-costs.ts';
import { profitOf } from './profit.ts';
import { isFarBehind, recost } from './recost.ts';
import { stockValueFile, stockValueOn } from './stock-value.ts';

export const profitHandlers = implement(profitApi, {
  async getStockValue(scope, { on = scope.today }) {
    await recost(scope);
    const stock = await stockValueOn(scope, on);
    return { ...stock, rows: stock.rows.slice(0, MOST_ROWS) };
  },

  async getStockValueFile(scope, { on = scope.today }) {
    await recost(scope);
    return stockValueFile(scope, on);
  },

  async getProfit(scope, days) {
    await recost(scope);
    return profitOf(scope, days);
  },

  async getProfitSoFar(scope) {
    const { today } = scope;
    if (await isFarBehind(scope)) return { today: null, month: null };
    await recost(scope);
    return {
      today: await profitOf(scope, { from: today, to: today }),
      month: await profitOf(scope, { from: daysOfMonth(monthOf(today)).first, to: today }),
    };
  },

  async listCosts(scope, query) {
    await recost(scope);
    return pageOfCosts(scope, query);
  },

  async giveCosts(scope, { lines }) {
    await giveCosts(scope, lines);
    return DONE;
  },
});
