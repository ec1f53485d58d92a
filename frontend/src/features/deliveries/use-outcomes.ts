// What a driver reports: setting out, delivered and failed.
import { deliveryApi } from '@pedhi/core/api/deliveries';
import type { Delivery } from '@pedhi/core/api/delivery-records';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useToast } from '@/src/components/toast';

interface Outcomes {
  startTrip: (deliveries: Delivery[]) => Promise<void>;
  deliver: (delivery: Delivery, report: Omit<InputOf<typeof deliveryApi.deliver>, 'id'>) => Promise<void>;
  fail: (delivery: Delivery, reason: string) => Promise<void>;
}

export function useOutcomes(): Outcomes {
  const { t } = useTranslation('deliveries');
  const write = useWrite();
  const toast = useToast();
  return {
    async startTrip(deliveries) {
      const { refused } = await write(deliveryApi.startTrip, { ids: deliveries.map(({ id }) => id) });
      if (refused[0]) toast(refused[0].message, 'warning');
      else toast(t('tripStarted'));
    },
    async deliver({ id, place }, report) {
      await write(deliveryApi.deliver, { ...report, id });
      toast(t('deliveredTo', { name: place.name }));
    },
    async fail({ id }, reason) {
      await write(deliveryApi.failDelivery, { id, reason });
      toast(t('markedFailed'));
    },
  };
}
