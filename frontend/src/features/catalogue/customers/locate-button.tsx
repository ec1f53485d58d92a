// Takes the phone's position once, for an outlet's pin. It says why before the system asks for permission.
import type { Point } from '@pedhi/core/rules/tracking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import type { LocationAccess } from '@/src/device/location';

// "Approximate location" is good to a kilometre or two, which would put the pin on another street for good.
const ROUGHEST_PIN_METRES = 200;

const toSixPlaces = (degrees: number): number => Number(degrees.toFixed(6));

export function LocateButton({
  label,
  onFound,
}: {
  label: string;
  onFound: (point: Point) => unknown;
}): ReactElement {
  const { t } = useTranslation('tracking');
  const { location } = useDevice();
  const toast = useToast();
  const [obstacle, setObstacle] = useState<Exclude<LocationAccess, 'granted'>>();

  async function takeFix(): Promise<void> {
    const fix = await location.currentFix();
    if (!fix) return toast(t('noFix'), 'warning');
    if (fix.accuracyM > ROUGHEST_PIN_METRES) return toast(t('roughFix'), 'warning');
    await onFound({ lat: toSixPlaces(fix.lat), lng: toSixPlaces(fix.lng) });
  }

  async function locate(): Promise<void> {
    const access = await location.access();
    return access === 'granted' ? takeFix() : setObstacle(access);
  }

  async function ask(): Promise<void> {
    const access = await location.ask();
    return access === 'granted' ? takeFix() : toast(t(`access.${access}`), 'warning');
  }

  const question =
    obstacle === 'askable'
      ? { message: t('pinWhy'), confirmLabel: t('continue'), onConfirm: ask }
      : obstacle && {
          message: t(`access.${obstacle}`),
          confirmLabel: t('openSettings'),
          onConfirm: () => location.openSettings(),
        };
  return (
    <>
      <Button kind="second" icon="locate" label={label} onPress={locate} />
      {question && (
        <ConfirmDialog title={t('pinTitle')} {...question} onClose={() => setObstacle(undefined)} />
      )}
    </>
  );
}
