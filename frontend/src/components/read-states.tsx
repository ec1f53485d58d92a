// What shows while a read is loading, when it failed, when it is old, and when there is nothing.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NoAnswer, Refused } from '@/src/api/client';
import { useFailureText } from '@/src/api/use-api';
import type { Read } from '@/src/api/use-read';
import { useFormat } from '@/src/i18n/use-format';
import { space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Button } from './button';
import { IconDisc, type IconName } from './icon';
import { Column } from './layout';
import { Notice } from './notice';
import { Screen, type ScreenProps } from './screen';
import { Text } from './text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function Empty({ icon, title, hint, tone, action }: EmptyProps): ReactElement {
  return (
    <Column align="center" style={styles.centred}>
      <IconDisc name={icon} size={56} tone={tone} />
      <Column gap="xs" style={styles.words}>
        <Text type="heading" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text ink="secondary" align="center">
            {hint}
          </Text>
        )}
      </Column>
      {action}
    </Column>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={useTheme().action}
      style={styles.centred}
    />
  );
}

/** For a read that has no data: a spinner, or why not. */
export function NotLoaded({ read }: { read: Read<unknown> }): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (!read.failure) return <Loading />;
  // A rule of the business said no, which is an answer and not a fault.
  if (read.failure instanceof Refused && read.failure.status === 409)
    return <Empty icon="information" tone="info" title={read.failure.message} />;
  return (
    <Empty
      icon={read.failure instanceof NoAnswer ? 'cloud-offline' : 'alert'}
      tone="warning"
      title={t('couldNotLoad')}
      hint={failureText(read.failure)}
      action={<Button kind="second" icon="refresh" label={t('retry')} onPress={read.refresh} />}
    />
  );
}

/** Says how old the data is, when it could not be refreshed. */
export function SavedCopyNotice({ read }: { read: Read<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!read.failure || read.data === undefined || read.updatedAt === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message={t('savedCopy', { time: format.moment(new Date(read.updatedAt).toISOString()) })}
    />
  );
}

export function Loaded<Data>({
  read,
  children,
}: {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  if (read.data === undefined) return <NotLoaded read={read} />;
  return (
    <>
      <SavedCopyNotice read={read} />
      {children(read.data)}
    </>
  );
}

/** A screen about one read, which can be pulled to refresh. */
export function ReadScreen<Data>({
  read,
  children,
  ...screen
}: Omit<ScreenProps, 'children'> & { read: Read<Data>; children?: (data: Data) => ReactNode }): ReactElement {
  return (
    <Screen onRefresh={read.refresh} {...screen}>
      <Loaded read={read}>{(data) => children?.(data)}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { paddingVertical: space.xxl },
  words: { maxWidth: 320 },
});
