import type { PropsWithChildren, ReactNode } from 'react';
import { Button, Card, Notice, Screen, ScreenScroll, Text } from '@/src/components/ui';
import type { FormSubmission } from '@/src/hooks/useSchemaForm';

interface AuthFormProps extends PropsWithChildren {
  title: string;
  prompt?: string;
  submitLabel: string;
  submission: FormSubmission;
  footer?: ReactNode;
}

/** The frame of the full-screen forms that come before the app. */
export function AuthForm({ title, prompt, submitLabel, submission, footer, children }: AuthFormProps): ReactNode {
  return (
    <Screen isHero title={title}>
      <ScreenScroll>
        <Card gap="lg">
          {Boolean(prompt) && <Text color="muted">{prompt}</Text>}
          {children}
          {submission.errorMessage !== undefined && <Notice tone="negative" message={submission.errorMessage} />}
          <Button label={submitLabel} onPress={submission.submitForm} isLoading={submission.isSubmitting} />
        </Card>
        {footer}
      </ScreenScroll>
    </Screen>
  );
}
