// Asks before something that is hard to undo, and says what will follow. A refusal shows inside it.
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '@/src/api/use-api';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { Button, type ButtonProps } from './button';
import { Dialog } from './dialog';
import { Row } from './layout';
import { Notice } from './notice';
import { Text } from './text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  children?: ReactNode;
}

interface QuestionDialogProps extends Question {
  failure?: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** The layout that `ConfirmDialog` and `FormDialog` share. */
export function QuestionDialog({
  title,
  message,
  confirmLabel,
  danger,
  failure,
  onConfirm,
  onClose,
  children,
}: QuestionDialogProps): ReactElement {
  const { t } = useTranslation();
  // In large text the two buttons would take a line each, and leave little room above the keyboard.
  const largeText = useTextScale() > LARGE_TEXT;
  const footer = (
    <>
      {!!failure && <Notice tone="danger" message={failure} />}
      <Row wrap>
        {!(largeText && children) && <Button grow kind="quiet" label={t('notNow')} onPress={onClose} />}
        <Button grow kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={onConfirm} />
      </Row>
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      {!!message && <Text ink="secondary">{message}</Text>}
      {children}
    </Dialog>
  );
}

export function ConfirmDialog({
  onConfirm,
  onClose,
  ...question
}: Question & { onConfirm: () => unknown; onClose: () => void }): ReactElement {
  const failureText = useFailureText();
  const [failure, setFailure] = useState<string>();
  async function confirm(): Promise<void> {
    try {
      await onConfirm();
      onClose();
    } catch (fault) {
      setFailure(failureText(fault));
    }
  }
  return <QuestionDialog {...question} failure={failure} onConfirm={confirm} onClose={onClose} />;
}

/** A button that asks its question first. */
export function ConfirmButton({
  title,
  message,
  onPress,
  ...button
}: ButtonProps & Pick<Question, 'title' | 'message'>): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={button.label}
          danger={button.kind === 'danger'}
          onConfirm={onPress}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
