import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { lazy, type ReactElement, Suspense, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MessagePage, Unloaded, Waiting } from '@/components/ui/states';
import { useSession } from '@/hooks/use-session';
import { UserContext } from '@/hooks/use-user';
import { meQuery } from '@/lib/api/queries';
import { signInTokenOf } from '@/lib/links';
import { reloadPage } from '@/platform/page';
import { useFarewell } from '@/stores/farewell';
import { useLink, useOtherServer } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';

import { RootStack } from './RootStack';

const Welcome = lazy(async () => ({
  default: (await import('@/screens/welcome/WelcomeScreen')).WelcomeScreen,
}));

const SignInLink = lazy(async () => ({
  default: (await import('@/screens/welcome/SignInLinkScreen')).SignInLinkScreen,
}));

const OtherServer = lazy(async () => ({
  default: (await import('@/components/account/OtherServerQuestion')).OtherServerQuestion,
}));

const Farewell = lazy(async () => ({
  default: (await import('@/screens/deletion/FarewellScreen')).FarewellScreen,
}));

/** Signing in happens outside the navigator, so the address that was opened is still there after. */
function Doorway(): ReactElement {
  const { data: user, error, refetch } = useQuery(meQuery);
  const token = useLink(({ path }) => signInTokenOf(path ?? ''));
  const isParting = useFarewell(({ isShown }) => isShown);
  const server = useOtherServer(({ agreed }) => agreed);
  useSession(user?.id);
  const locale = user?.locale;
  useEffect(() => {
    if (locale) usePreferences.setState({ locale });
  }, [locale]);

  if (token !== null) return <SignInLink key={token} token={token} />;
  if (user === undefined) return <Unloaded error={error} onRetry={refetch} />;
  if (user === null && isParting) return <Farewell />;
  if (user === null) return <Welcome key={server} />;
  return (
    <UserContext value={user}>
      <RootStack key={user.id} />
    </UserContext>
  );
}

function WaitingLink(): ReactElement | null {
  const { data: user } = useQuery({ ...meQuery, enabled: false });
  const link = useOtherServer(({ waiting }) => waiting);
  if (!link || user === undefined) return null;
  return <OtherServer link={link} isSignedIn={!!user} />;
}

function Mishap({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePage icon={CloudOff} title={t('common.failed')} text={t('common.mishap')}>
      <Button label={t('common.retry')} onPress={resetErrorBoundary} />
    </MessagePage>
  );
}

export function Entrance(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Mishap} onReset={reloadPage}>
      <Suspense fallback={<Waiting />}>
        <Doorway />
      </Suspense>
      <Suspense>
        <WaitingLink />
      </Suspense>
    </ErrorBoundary>
  );
}
