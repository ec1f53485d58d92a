// One product: its photos, price and description.
import { formatRupees } from '@pedhi/core/rules/money';
import { shelfPrice } from '@pedhi/core/rules/store';
import type { VNode } from 'preact';
import { mostOf } from '../../features/store/checkout/cart.ts';
import { picturePath } from '../../features/store/store/links.ts';
import type { Style } from '../../features/store/store/choices-on-sale.ts';
import type { DescribedItem, ShelfItem, ShelfListing } from '../../features/store/store/shelves.ts';
import type { Delivery } from '../delivery.ts';
import { shelfLink } from './catalogue.tsx';
import { StyleChoices } from './choices.tsx';
import { DeliveryCheck } from './delivery.tsx';
import { QuantityBox } from './form.tsx';
import { CartBar, Page } from './frame.tsx';
import { Icon } from './icon.tsx';
import { measureOf, Perks, Price, Thumbnail } from './parts.tsx';
import { ProductGrid, useFewLeft, useQtyInCart } from './product-cards.tsx';
import { useShop } from './shop-context.ts';

const PREVIEW_LENGTH = 160;

interface ProductProps {
  item: DescribedItem;
  photos: { id: string }[];
}

function Gallery({ item: { name }, photos }: ProductProps): VNode {
  const { business, t } = useShop();
  if (photos.length === 0) return <Thumbnail id={null} />;
  return (
    <div class="stack tight">
      <div class="slides" role="group" aria-label={t('photos')} tabIndex={0}>
        {photos.map(({ id }, index) => (
          <img
            class="photo"
            id={id}
            src={picturePath(business.id, id, 'large')}
            alt={t('photo', { number: index + 1, name })}
            width={1200}
            height={1200}
            loading={index > 0 ? 'lazy' : 'eager'}
          />
        ))}
      </div>
      {photos.length > 1 && (
        <div class="row thumbs">
          {photos.map(({ id }, index) => (
            <a href={`#${id}`} aria-label={t('photo', { number: index + 1, name })}>
              <Thumbnail id={id} />
            </a>
          ))}
        </div>
      )}
    </div>
  );
}

function BuyForm({ item }: { item: ShelfItem }): VNode {
  const { store, home, url, t } = useShop();
  const inCart = useQtyInCart(item);
  const fewLeft = useFewLeft(item);
  const most = mostOf(store, item);
  return (
    <form class="stack" id="buy" method="post" action={`${home}/cart`}>
      <input type="hidden" name="productId" value={item.id} />
      <div class="row spread">
        <label class="row">
          {t('quantity')}
          <QuantityBox name="qty" unit={item.unit} value={Math.min(inCart || 1, most)} most={most} required />
          {measureOf(t, item.unit)}
        </label>
        <b class={fewLeft ? 'warn' : 'good'}>{fewLeft ?? t('inStock')}</b>
      </div>
      <div class="pair">
        <button class="button plain" name="back" value={`${url.pathname}#buy`}>
          {t(inCart ? 'updateCart' : 'addToCart')}
        </button>
        <button class="button" name="back" value={`${home}/checkout`}>
          {t('buyNow')}
        </button>
      </div>
    </form>
  );
}

export function ProductPage({
  item,
  style,
  photos,
  related,
  delivery,
}: ProductProps & { style?: Style; related: ShelfListing[]; delivery: Delivery }): VNode {
  const { business, store, home, t } = useShop();
  const { name, category, description } = item;
  const inCart = useQtyInCart(item);
  const price = shelfPrice(business, item);
  const summary = [...(description ?? t('describe', { store: store.storeName }))]
    .slice(0, PREVIEW_LENGTH)
    .join('');
  return (
    <Page
      title={name}
      preview={{
        description: `${formatRupees(price)} · ${summary}`,
        pictureId: item.photoId ?? store.logoId,
      }}
    >
      <div class="wrap stack">
        <nav class="row trail" aria-label={t('youAreHere')}>
          <a class="link" href={home}>
            {t('allProducts')}
          </a>
          {category && (
            <>
              <Icon name="right" />
              <a class="link" href={shelfLink(home, { category })}>
                {category}
              </a>
            </>
          )}
        </nav>
        <div class="columns product">
          <Gallery item={item} photos={photos} />
          <div class="stack">
            <h1>{style?.name ?? name}</h1>
            <div>
              <p class="price">
                <Price amount={price} unit={item.unit} />
              </p>
              <small>{t('withTax')}</small>
            </div>
            {style && <StyleChoices style={style} current={item} />}
            {item.stock > 0 ? <BuyForm item={item} /> : <p class="button gone">{t('soldOut')}</p>}
            <DeliveryCheck {...delivery} />
            <Perks />
            {description && (
              <div class="stack tight">
                <h2>{t('aboutProduct')}</h2>
                <p class="prose">{description}</p>
              </div>
            )}
          </div>
        </div>
        {related.length > 0 && (
          <>
            <h2 class="related">{t('related')}</h2>
            <ProductGrid items={related} />
          </>
        )}
      </div>
      {inCart > 0 && <CartBar />}
    </Page>
  );
}
