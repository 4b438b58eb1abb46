import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, StackScreen, Text } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { spacing } from '@/src/theme';

import { FormExitGuard } from './FormExitGuard';

type Props<Values extends FieldValues> = {
  title: string;
  description: string;
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
};

/** A pushed screen with a short form. It needs a connection. */
export function FormScreen<Values extends FieldValues>({
  title,
  description,
  control,
  submitLabel,
  onSubmit,
  children,
}: Props<Values>): ReactElement {
  const isOnline = useIsOnline();
  const { errors, isSubmitting } = useFormState({ control });

  return (
    <StackScreen title={title} width="narrow">
      <Card style={styles.card}>
        <Text tone="secondary">{description}</Text>
        {children}
        {errors.root?.message ? <Banner family="error" message={errors.root.message} /> : null}
        <Button
          label={submitLabel}
          loading={isSubmitting}
          disabled={!isOnline}
          onPress={onSubmit}
        />
      </Card>
      <FormExitGuard control={control} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
