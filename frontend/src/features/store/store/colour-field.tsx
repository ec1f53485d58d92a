// The banner's colour: one tap on a swatch, or any colour by its code.
import { brandColours, SUGGESTED_COLOURS } from '@pedhi/core/rules/brand-colours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, useField } from '@/src/components/form/field';
import { InputBox } from '@/src/components/input-box';
import { Row } from '@/src/components/layout';
import { Touchable } from '@/src/components/touchable';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

export function ColourField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('store');
  const theme = useTheme();
  const { value, setValue, error, attach } = useField<string>(name);
  return (
    <Field label={t('colour')} hint={t('colourHint')} error={error}>
      <Row wrap role="radiogroup" aria-label={t('colour')} style={styles.swatches}>
        {SUGGESTED_COLOURS.map(({ hue, code }) => {
          const chosen = code === value?.toUpperCase();
          return (
            <Touchable
              key={hue}
              role="radio"
              aria-checked={chosen}
              aria-label={t(`hue.${hue}`)}
              onPress={() => setValue(code)}
              style={[
                styles.swatch,
                { backgroundColor: code, borderColor: chosen ? theme.main : theme.hairline },
              ]}
            >
              {chosen && <View style={[styles.mark, { backgroundColor: brandColours(code).onBrand }]} />}
            </Touchable>
          );
        })}
      </Row>
      <InputBox
        ref={attach}
        label={t('colourCode')}
        value={value ?? ''}
        onChangeText={setValue}
        invalid={!!error}
        maxLength={7}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { paddingBottom: space.xs },
  swatch: {
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
  },
  mark: { width: 12, height: 12, borderRadius: radius.round },
});
