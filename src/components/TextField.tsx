import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

const INPUT_PADDING = 14;

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  note?: string;
  /** `address` and `secret` are left to right, without autocorrection. */
  kind?: 'text' | 'address' | 'secret' | 'search';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  note,
  kind = 'text',
  placeholder = kind === 'search' ? label : undefined,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [inputWidth, setInputWidth] = useState(0);
  const [placeholderWidth, setPlaceholderWidth] = useState(0);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const isLeftToRight = kind === 'address' || kind === 'secret';
  // A single line cannot wrap or scroll its placeholder, which must therefore fit.
  const maxFontScale =
    inputProps.value === '' && placeholderWidth > 0
      ? Math.max(1, (inputWidth - 2 * INPUT_PADDING) / placeholderWidth)
      : undefined;
  return (
    <View style={styles.container}>
      {kind !== 'search' && (
        <AppText
          variant="label"
          color="textSecondary"
          importantForAccessibility="no"
        >
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focusedBox,
          {
            backgroundColor: colors.field,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      >
        {placeholder !== undefined && !inputProps.multiline && (
          <Text
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            onLayout={event =>
              setPlaceholderWidth(event.nativeEvent.layout.width)
            }
            style={styles.measuredPlaceholder}
          >
            {placeholder}
          </Text>
        )}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? undefined}
          autoCapitalize={kind === 'text' ? 'sentences' : 'none'}
          autoCorrect={kind === 'text'}
          importantForAutofill="no"
          maxFontSizeMultiplier={maxFontScale}
          placeholder={placeholder}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.primary}
          secureTextEntry={kind === 'secret' && !isRevealed}
          {...inputProps}
          onLayout={event => setInputWidth(event.nativeEvent.layout.width)}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isLeftToRight && styles.leftToRight,
            { color: colors.textPrimary },
          ]}
        />
        {kind === 'secret' && (
          <IconButton
            isPlain
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? t('common.hide') : t('common.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {kind === 'search' && inputProps.value !== '' && (
          <IconButton
            isPlain
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      <FieldError message={error} />
      {note !== undefined && !error && (
        <AppText variant="note" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.capsule,
  },
  multilineBox: { borderRadius: RADII.textArea },
  focusedBox: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: INPUT_PADDING,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  measuredPlaceholder: {
    ...TYPOGRAPHY.body,
    position: 'absolute',
    opacity: 0,
    // Android rounds a font size up to whole pixels.
    paddingEnd: SPACING.xs,
  },
  multilineInput: {
    minHeight: 88,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  leftToRight: { direction: 'ltr', textAlign: 'left' },
});
