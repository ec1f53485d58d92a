// Goods by name and quantity, with no prices: what goes into a parcel, or comes out of one.
import type { Unit } from '@pedhi/core/rules/quantity';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/src/components/card';
import { Beside, Divider } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

interface Goods {
  position: number;
  name: string;
  qty: number;
  unit: Unit;
  remark?: string;
}

export function GoodsCard({ lines }: { lines: Goods[] }): ReactElement {
  const format = useFormat();
  return (
    <Card gap="sm">
      {lines.map(({ position, name, qty, unit, remark }, index) => (
        <Fragment key={position}>
          {index > 0 && <Divider />}
          <Beside align="center" end={<Text type="amount">{format.quantity(qty, unit)}</Text>}>
            <Text type="value">{name}</Text>
            {!!remark && (
              <Text type="caption" ink="secondary">
                {remark}
              </Text>
            )}
          </Beside>
        </Fragment>
      ))}
    </Card>
  );
}
