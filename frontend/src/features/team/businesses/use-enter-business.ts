// Makes a business the one that the app works in.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { useApi, useFailureText } from '@/src/api/use-api';
import { useSession } from '@/src/auth/use-session';
import { useToast } from '@/src/components/toast';

/** When the business cannot be read, the user is told why and stays where they are. */
export function useEnterBusiness(): (businessId: string) => Promise<void> {
  const api = useApi();
  const toast = useToast();
  const failureText = useFailureText();
  const remember = useSession((session) => session.remember);
  return async (businessId) => {
    try {
      await remember({ business: await api.call(businessApi.getBusiness, {}, { businessId }) });
    } catch (failure) {
      toast(failureText(failure), 'danger');
    }
  };
}
