// Products in a grid, and the buttons that put them in the cart.
import { optionsOf, wordKey } from '@pedhi/core/rules/choices';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { shelfPrice } from '@pedhi/core/rules/store';
import type { ComponentChildren, VNode } from 'preact';
import { mostOf } from '../../features/store/checkout/cart.ts';
import type { Style } from '../../features/store/store/choices-on-sale.ts';
import type { ShelfItem, ShelfListing } from '../../features/store/store/shelves.ts';
import { Icon } from './icon.tsx';
import { Price, quantityText, Thumbnail } from './parts.tsx';
import { useShop } from './shop-context.ts';

const FEW_LEFT = 5;
const PHOTOS_IN_FIRST_VIEW = 4;

export function useQtyInCart(item: ShelfItem): number {
  return useShop().cart.lines.find(({ productId }) => productId === item.id)?.qty ?? 0;
}

export function useFewLeft({ stock, unit }: ShelfItem): string | undefined {
  const { t } = useShop();
  return stock > 0 && stock <= FEW_LEFT ? t('onlyLeft', { qty: quantityText(t, stock, unit) }) : undefined;
}

/** Its buttons each name a quantity. The shopper comes back to the element whose id is the product's. */
export function CartForm({
  item,
  class: layout,
  children,
}: {
  item: ShelfItem;
  class?: string;
  children: ComponentChildren;
}): VNode {
  const { home, url } = useShop();
  return (
    <form method="post" action={`${home}/cart`} class={layout}>
      <input type="hidden" name="productId" value={item.id} />
      <input type="hidden" name="back" value={`${url.pathname}${url.search}#${item.id}`} />
      {children}
    </form>
  );
}

export function Stepper({ item, qty }: { item: ShelfItem; qty: number }): VNode {
  const { store, t } = useShop();
  const { name } = item;
  const most = mostOf(store, item);
  return (
    <div class="stepper">
      <button name="qty" value={Math.max(addQuantities(qty, -1), 0)} aria-label={t('oneLess', { name })}>
        <Icon name="minus" />
      </button>
      {quantityText(t, qty, item.unit)}
      <button
        name="qty"
        value={Math.min(addQuantities(qty, 1), most)}
        aria-label={t('oneMore', { name })}
        disabled={qty >= most}
      >
        <Icon name="plus" />
      </button>
    </div>
  );
}

function ProductCard({ item, eager }: { item: ShelfItem; eager: boolean }): VNode {
  const { business, home, t } = useShop();
  const qty = useQtyInCart(item);
  const fewLeft = useFewLeft(item);
  return (
    <li class="card" id={item.id}>
      <a href={`${home}/product/${item.id}`}>
        <Thumbnail id={item.photoId} eager={eager} />
        <h3>{item.name}</h3>
        {fewLeft && <span class="tag">{fewLeft}</span>}
      </a>
      <p>
        <Price amount={shelfPrice(business, item)} unit={item.unit} />
      </p>
      {item.stock === 0 ? (
        <p class="button gone">{t('soldOut')}</p>
      ) : (
        <CartForm item={item}>
          {qty > 0 ? (
            <Stepper item={item} qty={qty} />
          ) : (
            <button
              class="button plain"
              name="qty"
              value={Math.min(item.stock, 1)}
              aria-label={t('addNamed', { name: item.name })}
            >
              <Icon name="plus" />
              {t('add')}
            </button>
          )}
        </CartForm>
      )}
    </li>
  );
}

/** It leads to a choice that is in stock, in the colour of its picture if there is one. */
function StyleCard({ item, style, eager }: { item: ShelfItem; style: Style; eager: boolean }): VNode {
  const { business, home, t } = useShop();
  const inStock = style.choices.filter(({ stock }) => stock > 0);
  const first = inStock.find(({ colour }) => wordKey(colour) === wordKey(item.colour)) ?? inStock[0];
  const path = `${home}/product/${(first ?? item).id}`;
  const prices = (first ? inStock : style.choices).map((choice) => shelfPrice(business, choice));
  const lowest = Math.min(...prices);
  const { sizes, colours } = optionsOf(style.choices);
  const counts = [
    colours.length > 1 && t('colours', { count: colours.length }),
    sizes.length > 1 && t('sizes', { count: sizes.length }),
  ];
  return (
    <li class="card" id={item.id}>
      <a href={path}>
        <Thumbnail id={item.photoId} eager={eager} />
        <h3>{style.name}</h3>
        <small>{counts.filter(Boolean).join(' · ')}</small>
      </a>
      <p>
        <Price amount={lowest} unit={item.unit} />
        {lowest < Math.max(...prices) && <small> {t('onwards')}</small>}
      </p>
      {first ? (
        <a class="button plain" href={path} aria-label={t('chooseNamed', { name: style.name })}>
          {t('chooseOne')}
        </a>
      ) : (
        <p class="button gone">{t('soldOut')}</p>
      )}
    </li>
  );
}

export function ProductGrid({ items }: { items: ShelfListing[] }): VNode {
  return (
    <ul class="grid">
      {items.map((item, index) => {
        const card = { item, eager: index < PHOTOS_IN_FIRST_VIEW };
        return item.style ? <StyleCard {...card} style={item.style} /> : <ProductCard {...card} />;
      })}
    </ul>
  );
}
