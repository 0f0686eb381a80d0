import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsKeyboardCrowding } from '@/hooks/use-keyboard';

import { Button } from './button';
import { Clearance } from './clearance';
import { ReadFirst } from './focus';
import { FormScroll } from './form-scroll';
import { Heading, Text } from './text';

export const columnOf = (wide?: boolean): string =>
  clsx('w-full self-center px-5', wide ? 'max-w-page' : 'max-w-reading');

interface FrameProps {
  onBack?: () => void;
  /** Stays in view under the scrolling part, and above the keyboard. */
  footer?: ReactNode;
  wide?: boolean;
  children: ReactNode;
}

/** All that stands still around the part of a page that scrolls. */
export function PageFrame({ onBack, footer, wide, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const isCrowded = useIsKeyboardCrowding();
  useAndroidBack(onBack);
  return (
    <SafeAreaView role="main" className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {onBack && !isCrowded && (
          <View className={clsx(columnOf(wide), 'items-start py-2')}>
            <Button
              kind="plain"
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
              className="-ml-4"
            />
          </View>
        )}
        {children}
        {footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className={clsx(
              'max-h-[50%] shrink-0 grow-0 border-t border-border bg-card',
              isCrowded && 'hidden',
            )}
          >
            <View className={clsx(columnOf(wide), 'gap-3 py-3')}>{footer}</View>
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export interface Titled {
  title?: string;
  /** What the page is for, in a sentence or two. */
  intro?: string;
}

export function PageTitle({ title, intro }: Titled): ReactElement | null {
  if (!title) return null;
  return (
    <ReadFirst className="max-w-reading gap-2">
      <Heading level={1}>{title}</Heading>
      {!!intro && <Text tone="subtle">{intro}</Text>}
    </ReadFirst>
  );
}

export function Page({
  title,
  intro,
  centred,
  children,
  ...frame
}: FrameProps & Titled & { centred?: boolean }): ReactElement {
  return (
    <PageFrame {...frame}>
      <FormScroll contentContainerClassName="grow">
        <View
          className={clsx(
            columnOf(frame.wide),
            'grow gap-6 pb-8',
            !frame.onBack && 'pt-8',
            centred && 'justify-center',
          )}
        >
          <PageTitle title={title} intro={intro} />
          {children}
        </View>
        {!frame.footer && <Clearance />}
      </FormScroll>
    </PageFrame>
  );
}
