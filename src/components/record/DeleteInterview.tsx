import { KEEP_DELETED_DAYS } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteInterview } from '@/lib/record/actions';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';

interface Props {
  interviewId: string;
  onDeleted: () => void;
}

export function DeleteInterview({ interviewId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const deleting = useMutation({ mutationFn: deleteInterview });
  return (
    <>
      <Button
        kind="plain"
        label={t('interview.delete')}
        onPress={() => setIsAsking(true)}
        className="-ml-3 mt-auto self-start"
      />
      {isAsking && (
        <Confirm
          question={t('interview.deleteQuestion')}
          consequence={t('interview.deleteConsequence', { days: KEEP_DELETED_DAYS })}
          confirmLabel={t('interview.deleteConfirm')}
          keepLabel={t('common.keep')}
          busy={deleting.isPending}
          error={deleting.error}
          onConfirm={() => deleting.mutate(interviewId, { onSuccess: onDeleted })}
          onKeep={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
