// The button in a record's header that opens its form.
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from './button';

export function EditButton({ label, href }: { label: string; href: Href }): ReactElement {
  return (
    <Button compact kind="second" icon="create-outline" label={label} onPress={() => router.push(href)} />
  );
}
