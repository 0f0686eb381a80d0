import { zodResolver } from '@hookform/resolvers/zod';
import {
  type LegacyPlan,
  legacyPlanInput,
  type LegacyPlanInput,
  type Palace,
  placesNaming,
} from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/hooks/use-layout';
import { useUser } from '@/hooks/use-user';
import { saveLegacyPlan } from '@/lib/legacy/plans';

import { EmailField } from '../account/EmailField';
import { Button } from '../ui/button';
import { LeaveQuestion } from '../ui/leave-question';
import { Notice, ProblemNotice } from '../ui/notice';
import { Page } from '../ui/page';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { CancelPlan } from './CancelPlan';
import { HeirFields } from './HeirFields';
import { PlanStatus } from './PlanStatus';

const valuesOf = (plan?: LegacyPlan): LegacyPlanInput => ({
  verifierEmail: plan?.verifierEmail ?? '',
  heirEmails: plan?.heirEmails.length ? plan.heirEmails : [''],
});

const inputBy = (ownEmail: string): typeof legacyPlanInput =>
  legacyPlanInput.superRefine((input, context) => {
    for (const place of placesNaming(ownEmail, input))
      context.addIssue({ code: 'custom', message: 'own_address', path: place.split('.') });
  });

export function PlanPage({ palace, plan }: { palace: Palace; plan?: LegacyPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const form = useForm({
    resolver: zodResolver(inputBy(useUser().email)),
    defaultValues: valuesOf(plan),
  });
  const { isDirty } = form.formState;
  const saving = useMutation({
    mutationFn: (input: LegacyPlanInput) => saveLegacyPlan(palace.id, input),
    onSuccess: saved => form.reset(valuesOf(saved)),
  });
  const isSaved = saving.isSuccess && !isDirty && saving.data.status === plan?.status;

  const footer = (
    <>
      <ProblemNotice error={saving.error} />
      {isSaved && (
        <Notice text={t(plan.status === 'active' ? 'legacy.saved' : 'legacy.savedDraft')} />
      )}
      <Button
        label={t('legacy.save')}
        busy={saving.isPending}
        onPress={form.handleSubmit(input => saving.mutate(input))}
        className={isWide ? 'min-w-60 self-end' : undefined}
      />
    </>
  );
  return (
    <Page
      title={t('legacy.title')}
      intro={t('legacy.intro', { palace: palace.name })}
      onBack={navigation.goBack}
      footer={footer}
    >
      <PlanStatus plan={plan} />
      <Section title={t('legacy.verifierTitle')} intro={t('legacy.verifierText')}>
        <EmailField
          control={form.control}
          name="verifierEmail"
          label={t('legacy.verifier')}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Section>
      <Section title={t('legacy.heirsTitle')} intro={t('legacy.heirsText')}>
        <HeirFields form={form} />
      </Section>
      <Text tone="subtle">{t('legacy.told')}</Text>
      {plan && plan.status !== 'cancelled' && <CancelPlan palaceId={palace.id} />}
      <LeaveQuestion isAtRisk={isDirty} />
    </Page>
  );
}
