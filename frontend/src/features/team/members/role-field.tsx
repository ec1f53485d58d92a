// Chooses a role, and says what each one may do.
import { type Role, ROLES } from '@pedhi/core/rules/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, useField } from '@/src/components/form/field';
import { Icon } from '@/src/components/icon';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

export function RoleField(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { card, cardEdge, tones } = useTheme();
  const { value, setValue, error } = useField<Role>('role');

  function choice(role: Role): ReactElement {
    const chosen = role === value;
    const look = chosen
      ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.edge }
      : { backgroundColor: card, borderColor: cardEdge };
    return (
      <Touchable
        key={role}
        role="radio"
        aria-checked={chosen}
        aria-label={t(`common:role.${role}`)}
        accessibilityHint={t(`does.${role}`)}
        onPress={() => setValue(role)}
        style={[styles.choice, look]}
      >
        <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} ink={chosen ? 'accent' : 'faint'} />
        <Column gap="none" grow>
          <Text type="strong">{t(`common:role.${role}`)}</Text>
          <Text type="caption" ink="secondary">
            {t(`does.${role}`)}
          </Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <Field label={t('role')} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={t('role')}>
        {ROLES.map(choice)}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
