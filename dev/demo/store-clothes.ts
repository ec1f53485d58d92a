// The demo store's clothes, which come in sizes and colours, and its coupons.
import { productApi } from '@pedhi/core/api/catalogue/products';
import { choiceApi } from '@pedhi/core/api/store/choices';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { storeApi } from '@pedhi/core/api/store/store';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { choiceSku, combinations } from '@pedhi/core/rules/choices';
import type { Person } from '../server/client.ts';
import { drawProduct } from './store-pictures.ts';

const NAME = 'Handloom Cotton Kurta';
const SIZES = ['S', 'M', 'L', 'XL'];
const COLOURS = {
  Indigo: { colour: '#2f4680', backdrop: '#dde3f0' },
  Rust: { colour: '#a84a26', backdrop: '#f4dfcf' },
};
const SOLD_OUT = 'KUR-INDIGO-L';

/** Gives each choice's id by its SKU. */
export async function stockClothes(owner: Person): Promise<[sku: string, id: string][]> {
  const choices = combinations(SIZES, Object.keys(COLOURS)).map((choice) => {
    const sku = choiceSku('KUR', choice);
    return {
      ...choice,
      sku,
      price: choice.size === 'XL' ? 1390_00 : 1290_00,
      openingStock: sku === SOLD_OUT ? 0 : 14,
    };
  });
  const { id } = await owner.call(productApi.createProduct, {
    ...{
      name: NAME,
      sku: 'KUR',
      hsn: '6205',
      unit: 'pcs',
      price: 1290_00,
      priceIncludesTax: true,
      gstRate: 5,
    },
    ...{ openingStock: 14, listedInStore: true, category: 'Handloom' },
    description:
      'Woven in Heggodu and dyed with plants. A straight, easy fit with two side pockets. Wash it by itself.',
  });
  const listing = await owner.call(choiceApi.setChoices, {
    id,
    name: NAME,
    choices: choices.map((choice, index) => ({ ...choice, productId: index === 0 ? id : null })),
  });
  for (const [name, look] of Object.entries(COLOURS))
    await owner.call(storeApi.addPhoto, {
      id: listing.choices.find(({ colour }) => colour === name)?.productId ?? id,
      file: await drawProduct({ ...look, shape: 'kurta', accent: '#fbf5e6', brand: '', label: ['', ''] }),
    });
  return listing.choices.map(({ sku, productId }) => [sku, productId]);
}

export async function addCoupons(owner: Person, from: Day): Promise<void> {
  for (const coupon of [
    { code: 'HARVEST150', amount: 150_00, minimum: 1200_00, to: addDays(from, 180), maxUses: 200 },
    { code: 'WELCOME10', percent: 10, to: addDays(from, 365), oncePerPhone: true },
  ])
    await owner.call(couponApi.createCoupon, { ...coupon, from });
}
