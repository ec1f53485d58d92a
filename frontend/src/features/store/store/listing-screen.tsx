// One product's page in the store: whether it shows, and its photos.
import { type Listing, MAX_PHOTOS, MAX_PICTURE_MEGABYTES, storeApi } from '@pedhi/core/api/store/store';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Switch } from '@/src/components/form/choice-fields';
import { Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/components/use-action';
import { useDevice } from '@/src/device/device';
import { ChoicesSection } from '../choices/choices-section';
import { Picture, UploadButton } from './picture';

export function ListingBadge({
  listedInStore,
  stock,
}: Pick<Listing, 'listedInStore' | 'stock'>): ReactElement {
  const { t } = useTranslation('store');
  if (!listedInStore) return <Badge label={t('hidden')} />;
  return stock > 0 ? (
    <Badge label={t('listed')} tone="accent" />
  ) : (
    <Badge label={t('soldOut')} tone="warning" />
  );
}

function Photos({ photos }: Pick<Listing, 'photos'>): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const write = useWrite();
  return (
    <Section title={t('photos')}>
      {photos.map(({ id, url }, index) => (
        <Card key={id}>
          <Row gap="md">
            <Picture url={url} size={88} />
            <Column grow align="flex-start">
              {index === 0 ? (
                <Badge label={t('cover')} tone="info" />
              ) : (
                <Button
                  compact
                  kind="quiet"
                  label={t('makeCover')}
                  onPress={() => write(storeApi.makeCoverPhoto, { id })}
                />
              )}
            </Column>
            <ConfirmButton
              iconOnly
              kind="danger"
              icon="trash-outline"
              label={t('common:remove')}
              spokenLabel={t('removePhoto', { number: index + 1 })}
              title={t('removePhoto.title')}
              onPress={() => write(storeApi.removePhoto, { id })}
            />
          </Row>
        </Card>
      ))}
      <Text ink="secondary">{t('photosHint', { most: MAX_PHOTOS, megabytes: MAX_PICTURE_MEGABYTES })}</Text>
    </Section>
  );
}

function Details({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const write = useWrite();
  const { id, listedInStore } = listing;
  const toggle = useAction(() => write(storeApi.setListed, { listed: !listedInStore, productIds: [id] }));
  return (
    <>
      <Card lead gap="sm">
        <Text type="figure">{listing.name}</Text>
        <Fact label={t('shelfPrice')} value={formatRupees(listing.shelfPrice)} />
        {listing.archived ? (
          <Notice tone="warning" message={t('archived')} />
        ) : (
          <Switch
            label={t('showInStore')}
            hint={listing.stock > 0 ? undefined : t('showsSoldOut')}
            value={listedInStore}
            onChange={toggle.run}
          />
        )}
      </Card>
      <Photos photos={listing.photos} />
      {!listing.archived && <ChoicesSection id={id} />}
      <Section
        title={t('description')}
        action={
          <Button
            compact
            kind="quiet"
            label={t('common:edit')}
            onPress={() => router.push(`/product/${id}/edit`)}
          />
        }
      >
        <Card gap="sm">
          <Fact label={t('category')} value={listing.category} />
          <Text ink={listing.description ? 'main' : 'faint'}>
            {listing.description ?? t('noDescription')}
          </Text>
        </Card>
      </Section>
    </>
  );
}

export function ListingScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('store');
  const { files } = useDevice();
  const write = useWrite();
  const read = useRead(storeApi.getListing, { id });
  const { data } = read;
  return (
    <ReadScreen
      title={t('listing')}
      read={read}
      action={
        data?.listedInStore &&
        !data.archived && (
          <IconButton
            icon="share-social"
            label={t('shareLink')}
            onPress={() => files.shareText(`${data.name}: ${data.url}`)}
          />
        )
      }
      footer={
        data &&
        data.photos.length < MAX_PHOTOS && (
          <UploadButton
            label={t('addPhoto')}
            upload={(file, options) => write(storeApi.addPhoto, { id, file }, options)}
          />
        )
      }
    >
      {(listing) => <Details listing={listing} />}
    </ReadScreen>
  );
}
