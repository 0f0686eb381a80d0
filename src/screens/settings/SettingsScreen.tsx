import { KEEP_DELETED_DAYS } from '@palace/domain';
import { LANGUAGE_NAMES } from '@palace/locales';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DailySection } from '@/components/account/DailySection';
import { LanguageDialog } from '@/components/account/LanguageDialog';
import { PlanSection } from '@/components/billing/PlanSection';
import { SignOutQuestion } from '@/components/queue/SignOutQuestion';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { NameForm } from '@/components/ui/name-form';
import { ProblemNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { InfoRow, Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-language';
import { useJobs } from '@/hooks/use-queue';
import { useUnsentAnswers } from '@/hooks/use-unsent';
import { useUser } from '@/hooks/use-user';
import { changeAccount, signOut } from '@/lib/api/account';
import { palacesQuery } from '@/lib/api/queries';
import { HOME_PATH } from '@/lib/links';
import { hasRoomToHangIn, isOwn } from '@/lib/palace/sites';
import { replaceLink } from '@/stores/link';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const locale = useLocale();
  const [dialog, setDialog] = useState<'name' | 'language' | 'sign-out'>();
  const hasWaiting = useJobs().length + useUnsentAnswers().length > 0;
  const { data: palaces = [] } = useQuery(palacesQuery);
  // Storage, plans and the daily idea are an owner's matters.
  const isOwner = palaces.some(isOwn);
  const isOnlyVisiting = palaces.length > 0 && !isOwner;
  const handleClose = (): void => setDialog(undefined);
  const changing = useMutation({ mutationFn: changeAccount, onSuccess: handleClose });
  const leaving = useMutation({ mutationFn: signOut, onSuccess: () => replaceLink(HOME_PATH) });

  return (
    <Page title={t('tabs.Settings')}>
      <RowGroup title={t('settings.you')}>
        <Row
          icon={UserRound}
          label={t('settings.name')}
          detail={user.displayName || t('settings.noName')}
          onPress={() => setDialog('name')}
        />
        <Row
          icon={Languages}
          label={t('settings.language')}
          detail={LANGUAGE_NAMES[locale]}
          onPress={() => setDialog('language')}
        />
      </RowGroup>
      {!isOnlyVisiting && <PlanSection />}
      {isOwner && <DailySection />}
      <RowGroup title={isOwner ? t('settings.palace') : undefined}>
        {isOwner && (
          <Row
            icon={HeartHandshake}
            label={t('legacy.title')}
            detail={t('settings.legacyHint')}
            onPress={() => navigation.navigate('Legacy')}
          />
        )}
        <Row
          icon={Download}
          label={t('export.title')}
          detail={t('settings.exportHint')}
          onPress={() => navigation.navigate('Export')}
        />
        {(isOwner || palaces.some(hasRoomToHangIn)) && (
          <Row
            icon={Trash}
            label={t('bin.title')}
            detail={t('bin.hint', { days: KEEP_DELETED_DAYS })}
            onPress={() => navigation.navigate('Bin')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        <InfoRow icon={Mail} label={t('welcome.email')} detail={user.email} />
        <Row
          icon={KeyRound}
          label={t('passkeys.title')}
          detail={t('passkeys.hint')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <Row
          icon={UserRoundX}
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ProblemNotice error={leaving.error} />
      <Button
        kind="soft"
        icon={LogOut}
        label={t('settings.signOut')}
        busy={leaving.isPending}
        onPress={() => (hasWaiting ? setDialog('sign-out') : leaving.mutate())}
      />

      {dialog === 'sign-out' && (
        <SignOutQuestion onSignOut={() => leaving.mutate()} onClose={handleClose} />
      )}
      {dialog === 'language' && (
        <LanguageDialog
          onChoose={chosen => changing.mutate({ locale: chosen })}
          onClose={handleClose}
          error={changing.error}
        />
      )}
      {dialog === 'name' && (
        <Dialog title={t('settings.changeName')} onClose={handleClose}>
          <Text tone="subtle">{t('settings.nameHint')}</Text>
          <NameForm
            optional
            autoFocus
            label={t('settings.name')}
            submitLabel={t('build.saveName')}
            initial={user.displayName}
            save={displayName => changeAccount({ displayName })}
            onSaved={handleClose}
          />
        </Dialog>
      )}
    </Page>
  );
}
