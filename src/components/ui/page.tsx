import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsKeyboardCrowding } from '@/hooks/use-keyboard';

import { Button } from './button';
import { Clearance } from './clearance';
import { FormScroll } from './form-scroll';
import { Heading } from './text';

interface Props {
  title?: string;
  onBack?: () => void;
  /** Stays in view under the scrolling part, and above the keyboard. */
  footer?: ReactNode;
  wide?: boolean;
  centred?: boolean;
  children: ReactNode;
}

export function Page({ title, onBack, footer, wide, centred, children }: Props): ReactElement {
  const { t } = useTranslation();
  const column = clsx('w-full self-center px-5', wide ? 'max-w-page' : 'max-w-reading');
  const isCrowded = useIsKeyboardCrowding();
  useAndroidBack(onBack);
  return (
    <SafeAreaView role="main" className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {onBack && !isCrowded && (
          <View className={clsx(column, 'items-start py-2')}>
            <Button
              kind="plain"
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
              className="-ml-4"
            />
          </View>
        )}
        <FormScroll contentContainerClassName="grow">
          <View
            className={clsx(
              column,
              'grow gap-6 pb-8',
              !onBack && 'pt-8',
              centred && 'justify-center',
            )}
          >
            {!!title && <Heading level={1}>{title}</Heading>}
            {children}
          </View>
          {!footer && <Clearance />}
        </FormScroll>
        {footer && (
          <View className={clsx('border-t border-border bg-card py-3', isCrowded && 'hidden')}>
            <View className={clsx(column, 'gap-3')}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
