import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';
import { Notice, ProblemNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Unloaded } from '@/components/ui/states';
import { useLocale } from '@/hooks/use-language';
import { addPasskey, passkeyOfferQuery, passkeysQuery, removePasskey } from '@/lib/api/passkeys';
import { formatMoment } from '@/lib/text/format';
import type { ScreenProps } from '@/navigation/routes';

function RemovalQuestion({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const removing = useMutation({ mutationFn: removePasskey, onSuccess: onClose });
  return (
    <Confirm
      question={t('passkeys.removeQuestion')}
      consequence={t('passkeys.removeConsequence')}
      confirmLabel={t('common.remove')}
      keepLabel={t('common.keep')}
      busy={removing.isPending}
      error={removing.error}
      onConfirm={() => removing.mutate(id)}
      onKeep={onClose}
    />
  );
}

export function PasskeysScreen({ navigation }: ScreenProps<'Passkeys'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: passkeys, error, refetch } = useQuery(passkeysQuery);
  const offer = useQuery(passkeyOfferQuery);
  const adding = useMutation({ mutationFn: addPasskey });
  const [doubtedId, setDoubtedId] = useState<string>();
  if (!passkeys)
    return <Unloaded error={error} onRetry={refetch} onLeave={() => navigation.popToTop()} />;

  function handleRemove(id: string): void {
    adding.reset();
    setDoubtedId(id);
  }

  return (
    <Page title={t('passkeys.title')} intro={t('passkeys.about')} onBack={navigation.goBack}>
      <RowGroup>
        {passkeys.length === 0 && (
          <InfoRow icon={KeyRound} label={t('passkeys.none')} detail={t('passkeys.noneHint')} />
        )}
        {passkeys.map(({ id, createdAt, lastUsedAt }) => {
          const added = t('passkeys.added', { when: formatMoment(createdAt, locale) });
          const used = lastUsedAt
            ? t('passkeys.used', { when: formatMoment(lastUsedAt, locale) })
            : t('passkeys.unused');
          return (
            <InfoRow key={id} icon={KeyRound} label={added} detail={used}>
              <Button
                kind="caution"
                label={t('common.remove')}
                name={`${t('common.remove')}, ${added}`}
                onPress={() => handleRemove(id)}
                className="self-end"
              />
            </InfoRow>
          );
        })}
      </RowGroup>
      {adding.data && <Notice text={t('passkeys.ready')} />}
      <ProblemNotice error={adding.error ?? offer.error} />
      {offer.data === false && <Notice text={t('passkeys.notHere')} />}
      {offer.data && (
        <Button
          kind={passkeys.length > 0 ? 'soft' : 'main'}
          icon={Plus}
          label={t('passkeys.add')}
          busy={adding.isPending}
          onPress={adding.mutate}
        />
      )}
      {doubtedId && <RemovalQuestion id={doubtedId} onClose={() => setDoubtedId(undefined)} />}
    </Page>
  );
}
