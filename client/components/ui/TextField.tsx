import { MAX_SEARCH_LENGTH } from '@turnwell/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { sizes, spacing } from '@/constants/tokens';
import { Button } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };
export type TextFieldProps = FieldProps & InputProps;

function Input({
  icon,
  action,
  style,
  ...props
}: InputProps & { icon?: IconName; action?: ReactNode }): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <View style={styles.container}>
      <TextInput
        placeholderTextColor={useColors().textSecondary}
        // The desk's browser is shared, so it must not offer earlier patients' names.
        autoComplete="off"
        autoCorrect={false}
        {...props}
        style={[
          inputStyles.input,
          props.readOnly && inputStyles.readOnly,
          props.multiline && styles.multiline,
          icon && styles.withIcon,
          Boolean(action) && styles.withAction,
          style,
        ]}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <Input
        aria-label={label}
        {...props}
        secureTextEntry={secureTextEntry && !isRevealed}
        style={Boolean(error) && inputStyles.invalid}
        action={
          secureTextEntry && (
            <Button
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              icon={isRevealed ? 'eye-off' : 'eye'}
              variant="ghost"
              isIconOnly
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
    </Field>
  );
}

export function SearchField({
  label,
  ...props
}: InputProps & { label: string; value: string; onChangeText: (text: string) => void }): ReactNode {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      maxLength={MAX_SEARCH_LENGTH}
      action={
        props.value !== '' && (
          <Button
            label="Clear"
            icon="x"
            variant="ghost"
            isIconOnly
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  multiline: { paddingVertical: spacing.sm, textAlignVertical: 'top' },
  withIcon: { paddingLeft: sizes.touchTarget },
  withAction: { paddingRight: sizes.control },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  action: { position: 'absolute', right: spacing.xs },
});
