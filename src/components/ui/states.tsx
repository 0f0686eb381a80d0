import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { codeOf, isPassing } from '@/lib/api/problem';

import { Button } from './button';
import { IconDisc } from './icon';
import { useProblemText } from './notice';
import { Page } from './page';
import { Heading, Text } from './text';
import { usePalette } from './tinted';

interface MessageProps {
  icon: LucideIcon;
  title: string;
  text: string;
  children?: ReactNode;
}

/** A page with one thing to say, and what to do next. */
export function MessagePage({ icon, title, text, children }: MessageProps): ReactElement {
  return (
    <Page centred>
      <View className="w-full max-w-[28rem] items-center gap-4 self-center">
        <IconDisc of={icon} large />
        <Heading level={1} className="text-center">
          {title}
        </Heading>
        <Text size="lead" tone="subtle" className="text-center">
          {text}
        </Text>
        {children && <View className="gap-3 self-stretch pt-2">{children}</View>}
      </View>
    </Page>
  );
}

export function Waiting(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <ActivityIndicator size="large" color={palette.primary} aria-label={t('common.loading')} />
    </View>
  );
}

interface UnloadedProps {
  error: unknown;
  onRetry: () => void;
  onLeave?: () => void;
}

/** In place of a screen whose data is on its way or, with an error, could not be had. */
export function Unloaded({ error, onRetry, onLeave }: UnloadedProps): ReactElement {
  const { t } = useTranslation();
  const describe = useProblemText();
  if (!error) return <Waiting />;
  const mayPass = isPassing(error) || !onLeave;
  return (
    <MessagePage
      icon={mayPass ? CloudOff : DoorClosed}
      title={t(mayPass ? 'common.failed' : 'common.unavailable')}
      text={mayPass || codeOf(error) === 'not_allowed' ? describe(error) : t('problem.no_access')}
    >
      {mayPass && <Button label={t('common.retry')} onPress={onRetry} />}
      {onLeave && (
        <Button kind={mayPass ? 'soft' : 'main'} label={t('common.toOverview')} onPress={onLeave} />
      )}
    </MessagePage>
  );
}
