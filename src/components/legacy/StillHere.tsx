import { useMutation } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { sayStillHere } from '@/lib/legacy/plans';

import { Button } from '../ui/button';
import { ProblemNotice } from '../ui/notice';
import { MessagePage } from '../ui/states';
import { Text } from '../ui/text';
import { Tinted } from '../ui/tinted';

interface Props {
  palaceName: string;
  onAnswering: () => void;
  onClose: () => void;
}

/** A relative may be holding the owner's tablet, so there is a way past that stops nothing. */
export function StillHere({ palaceName: palace, onAnswering, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const objecting = useMutation({ mutationFn: sayStillHere, onMutate: onAnswering });
  const page = objecting.isSuccess ? (
    <MessagePage
      icon={ShieldCheck}
      title={t('stillHere.thanks')}
      text={t('stillHere.stopped', { palace })}
    >
      <Button label={t('stillHere.goOn')} onPress={onClose} />
    </MessagePage>
  ) : (
    <MessagePage icon={Hand} title={t('stillHere.title')} text={t('stillHere.text', { palace })}>
      <ProblemNotice error={objecting.error} />
      <Button label={t('stillHere.yes')} busy={objecting.isPending} onPress={objecting.mutate} />
      <Text tone="subtle" className="pt-6 text-center">
        {t('stillHere.relative')}
      </Text>
      <Button kind="plain" label={t('stillHere.someoneElse')} onPress={onClose} />
    </MessagePage>
  );
  return (
    <Modal
      aria-label={t('stillHere.title')}
      onRequestClose={() => objecting.isSuccess && onClose()}
      supportedOrientations={['portrait', 'landscape']}
    >
      <SafeAreaProvider>
        <Tinted className="flex-1">{page}</Tinted>
      </SafeAreaProvider>
    </Modal>
  );
}
