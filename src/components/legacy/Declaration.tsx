import { DISPUTE_DAYS, type Verification } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { declarePassing } from '@/lib/legacy/plans';
import { spaceKeyProps } from '@/platform/page';

import { Tick } from '../ui/tick';
import { Button } from '../ui/button';
import { Notice, ProblemNotice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function Declaration({ verification }: { verification: Verification }): ReactElement {
  const { t } = useTranslation();
  const { id, ownerName: name } = verification;
  const [isDeclared, setIsDeclared] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const confirming = useMutation({ mutationFn: () => declarePassing(id) });
  const declaration = t('verifier.declaration', { name });
  const handleToggle = (): void => setIsDeclared(!isDeclared);

  function handleConfirm(): void {
    setWasTried(true);
    if (isDeclared) confirming.mutate();
  }

  return (
    <Section
      title={t('verifier.whenTitle')}
      intro={t('verifier.whenText', { name, days: DISPUTE_DAYS })}
    >
      <Pressable
        role="checkbox"
        aria-label={declaration}
        aria-checked={isDeclared}
        onPress={handleToggle}
        {...spaceKeyProps(handleToggle)}
        className="flex-row items-center gap-3 rounded-card border border-border bg-card p-4 hover:bg-accent active:bg-accent"
      >
        <Tick square on={isDeclared} />
        <Text>{declaration}</Text>
      </Pressable>
      {wasTried && !isDeclared && <Notice alarming text={t('verifier.declareFirst')} />}
      <ProblemNotice error={confirming.error} />
      <Button
        kind={isDeclared ? 'main' : 'soft'}
        label={t('verifier.confirm')}
        busy={confirming.isPending}
        onPress={handleConfirm}
      />
    </Section>
  );
}
