// Whether the business counts returnable containers.
import { DISTRIBUTION, hasApp } from '@pedhi/core/rules/apps';
import { useMember } from '@/src/auth/use-session';

export function useCountsContainers(): boolean {
  const { apps, tradeFeatures } = useMember().business;
  return tradeFeatures.includes('containers') && hasApp(apps, DISTRIBUTION);
}
