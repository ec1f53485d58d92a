// How far something has got: done steps are green, the next is amber and later ones are grey.
import type { ReactElement } from 'react';
import { Card } from './card';
import { IconDisc } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export interface Step {
  label: string;
  caption?: string | null;
  done: boolean;
}

export function Steps({ steps }: { steps: Step[] }): ReactElement {
  const next = steps.find(({ done }) => !done);
  return (
    <Card>
      {steps.map((step) => (
        <Row key={step.label} gap="md">
          <IconDisc
            size={28}
            name={step.done ? 'checkmark' : step === next ? 'time-outline' : 'ellipse-outline'}
            tone={step.done ? 'accent' : step === next ? 'warning' : 'neutral'}
          />
          <Column gap="none" grow>
            <Text type="value" ink={step.done ? 'main' : 'secondary'}>
              {step.label}
            </Text>
            {!!step.caption && (
              <Text type="caption" ink="secondary">
                {step.caption}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
