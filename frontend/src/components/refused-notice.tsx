// Names the records that an action on many could not take, each with its reason.
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { ReactElement } from 'react';
import { Notice } from './notice';
import { Text } from './text';

export function RefusedNotice({
  title,
  refused,
}: { title: string } & Pick<BulkResult, 'refused'>): ReactElement | null {
  if (refused.length === 0) return null;
  return (
    <Notice tone="warning" title={title}>
      {refused.map(({ id, name, message }) => (
        <Text key={id}>{`${name}: ${message}`}</Text>
      ))}
    </Notice>
  );
}
