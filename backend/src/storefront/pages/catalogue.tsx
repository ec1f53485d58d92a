// The store's first page, and the same shelves narrowed by a category or a search.
import type { VNode } from 'preact';
import { isInStock, type Shelf, type ShelfQuery } from '../../features/store/store/shelves.ts';
import { CartBar, Page } from './frame.tsx';
import { Icon } from './icon.tsx';
import { BrowseButton, Empty, Perks, SearchField, Thumbnail } from './parts.tsx';
import { ProductGrid } from './product-cards.tsx';
import { useShop } from './shop-context.ts';

const SHOWCASE_SIZE = 3;

export function shelfLink(home: string, query: ShelfQuery): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${home}?${new URLSearchParams(given)}`;
}

function Banner({ items }: Shelf): VNode {
  const { store } = useShop();
  const shown = items.filter((item) => item.photoId && isInStock(item)).slice(0, SHOWCASE_SIZE);
  return (
    <div class="banner">
      <div class="wrap row spread">
        <div>
          <h1>{store.storeName}</h1>
          {store.tagline && <p>{store.tagline}</p>}
          <Perks />
        </div>
        {shown.length === SHOWCASE_SIZE && (
          <div class="showcase">
            {shown.map(({ photoId }) => (
              <Thumbnail id={photoId} />
            ))}
          </div>
        )}
      </div>
    </div>
  );
}

function Pager({ query: { q, category }, shelf }: { query: ShelfQuery; shelf: Shelf }): VNode | null {
  const { home, t } = useShop();
  if (!shelf.hasEarlier && !shelf.hasLater) return null;
  return (
    <nav class="row pager" aria-label={t('pages')}>
      {shelf.hasEarlier && (
        <a
          class="button plain"
          rel="prev"
          href={shelfLink(home, { q, category, before: shelf.items[0]?.id })}
        >
          <Icon name="left" />
          {t('previous')}
        </a>
      )}
      {shelf.hasLater && (
        <a
          class="button plain"
          rel="next"
          href={shelfLink(home, { q, category, after: shelf.items.at(-1)?.id })}
        >
          {t('next')}
          <Icon name="right" />
        </a>
      )}
    </nav>
  );
}

export function CataloguePage({
  query,
  shelf,
  categories,
}: {
  query: ShelfQuery;
  shelf: Shelf;
  categories: string[];
}): VNode {
  const { store, home, t } = useShop();
  const { q, category } = query;
  const title = q ? t('resultsFor', { q }) : category;
  const isFront = !title && !shelf.hasEarlier;
  const firstPhotoId = shelf.items.find(({ photoId }) => photoId)?.photoId;
  return (
    <Page title={title} preview={{ pictureId: (title && firstPhotoId) || store.logoId || firstPhotoId }}>
      {isFront ? <Banner {...shelf} /> : <h1 class="skip">{store.storeName}</h1>}
      <div class="wrap stack">
        <form action={home}>
          <SearchField q={q} t={t} />
        </form>
        {categories.length > 0 && (
          <nav class="chips" aria-label={t('categories')}>
            <a href={home} aria-current={!title}>
              {t('all')}
            </a>
            {categories.map((name) => (
              <a
                href={shelfLink(home, { category: name })}
                aria-current={name.toLowerCase() === category?.toLowerCase()}
              >
                {name}
              </a>
            ))}
          </nav>
        )}
        {shelf.items.length > 0 ? (
          <>
            <h2>{title ?? t('allProducts')}</h2>
            <ProductGrid items={shelf.items} />
            <Pager query={query} shelf={shelf} />
          </>
        ) : isFront ? (
          <Empty icon="box" title={t('noProducts')} hint={t('noProductsHint')} />
        ) : (
          <Empty icon="search" title={t('noMatch')} hint={t('noMatchHint')}>
            <BrowseButton />
          </Empty>
        )}
      </div>
      <CartBar />
    </Page>
  );
}
