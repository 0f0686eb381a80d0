import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { askBeforeUnload } from '@/platform/page';

import { Confirm } from './confirm';

interface Props {
  isAtRisk: boolean;
  /** What was typed has been given up. */
  onLeave?: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function LeaveQuestion({ isAtRisk, onLeave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(isAtRisk, ({ data }) => setLeaving(data.action));
  useEffect(() => (isAtRisk ? askBeforeUnload() : undefined), [isAtRisk]);

  if (!leaving) return null;
  return (
    <Confirm
      question={t('form.leaveQuestion')}
      consequence={t('form.leaveConsequence')}
      confirmLabel={t('form.leave')}
      keepLabel={t('form.stay')}
      onConfirm={() => {
        onLeave?.();
        navigation.dispatch(leaving);
      }}
      onKeep={() => setLeaving(undefined)}
    />
  );
}
