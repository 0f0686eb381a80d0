import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelLegacyPlan } from '@/lib/legacy/plans';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';

export function CancelPlan({ palaceId }: { palaceId: string }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const cancelling = useMutation({ mutationFn: () => cancelLegacyPlan(palaceId) });
  return (
    <>
      <Button
        kind="caution"
        label={t('legacy.cancel')}
        onPress={() => setIsAsking(true)}
        className="mt-4 self-start"
      />
      {isAsking && (
        <Confirm
          question={t('legacy.cancelQuestion')}
          consequence={t('legacy.cancelConsequence')}
          confirmLabel={t('legacy.cancelYes')}
          keepLabel={t('legacy.keep')}
          busy={cancelling.isPending}
          error={cancelling.error}
          onConfirm={cancelling.mutate}
          onKeep={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
