// Home.
import type { ReactElement } from 'react';
import { useMember } from '@/src/auth/use-session';
import { Screen } from '@/src/components/screen';

export function HomeScreen(): ReactElement {
  return <Screen title={useMember().business.legalName} />;
}
