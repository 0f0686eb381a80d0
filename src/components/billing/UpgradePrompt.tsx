import { QUOTA_BYTES } from '@palace/domain';
import Gem from 'lucide-react-native/icons/gem';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { formatBytes } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { UpgradeDialog } from './UpgradeDialog';

interface Props {
  palaceId: string;
  /** A good moment to try again what was refused. */
  onUpgraded?: () => void;
}

/** In place of a `quota_exceeded` refusal. The storage is the owner's, so only they are asked to upgrade. */
export function UpgradePrompt({ palaceId, onUpgraded }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const locale = useLocale();
  const isOwner = useSite(palaceId).site?.palace.ownerId === user.id;
  const [step, setStep] = useState<'offer' | 'done'>();
  const mayUpgrade = isOwner && user.plan === 'free';
  const ownersWayOut = mayUpgrade ? 'plan.orUpgrade' : 'plan.orDelete';

  function handleUpgraded(): void {
    setStep('done');
    onUpgraded?.();
  }

  if (step === 'done')
    return <Notice text={t('plan.upgraded', { size: formatBytes(QUOTA_BYTES.keeper, locale) })} />;
  return (
    <>
      <Notice alarming text={`${t('plan.tooLittle')} ${t(isOwner ? ownersWayOut : 'plan.orTell')}`}>
        {mayUpgrade && (
          <Button icon={Gem} label={t('plan.upgrade')} onPress={() => setStep('offer')} />
        )}
      </Notice>
      {step === 'offer' && (
        <UpgradeDialog onUpgraded={handleUpgraded} onClose={() => setStep(undefined)} />
      )}
    </>
  );
}
