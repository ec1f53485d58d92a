// Choosing the logo and signature that documents bear.
import { LETTERHEAD_PICTURES, letterheadApi } from '@pedhi/core/api/office/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Picture, UploadButton } from '@/src/features/store/store/picture';

export function LetterheadSection(): ReactElement {
  const { t } = useTranslation('printing');
  const write = useWrite();
  const pictures = useRead(letterheadApi.getLetterhead, {}).data;
  return (
    <Section title={t('letterhead')}>
      <Card>
        {LETTERHEAD_PICTURES.map((kind) => (
          <Row key={kind} gap="md">
            <Picture url={pictures?.[kind] ?? null} size={56} />
            <UploadButton
              grow
              kind="second"
              label={t(`choose.${kind}`)}
              upload={(file, options) => write(letterheadApi.setLetterheadPicture, { kind, file }, options)}
            />
            {!!pictures?.[kind] && (
              <IconButton
                icon="trash-outline"
                label={t(`remove.${kind}`)}
                onPress={() => write(letterheadApi.removeLetterheadPicture, { kind })}
              />
            )}
          </Row>
        ))}
        <Text type="caption" ink="secondary">
          {t('letterheadHint')}
        </Text>
      </Card>
    </Section>
  );
}
