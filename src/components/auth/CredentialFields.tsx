import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/core/limits';
import { FormTextField, type FormFieldProps } from '@/src/components/form';
import { IconButton, type TextFieldProps } from '@/src/components/ui';

type CredentialFieldProps<Values extends FieldValues> = FormFieldProps<Values, string> & Partial<TextFieldProps>;

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField<Values>
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField<Values>
      label={t(isNew ? 'newPassword' : 'password')}
      hint={isNew ? t('passwordHint', { count: LIMITS.passwordMinLength }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
