import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardCrowding, useIsKeyboardOpen } from '@/hooks/use-keyboard';
import { useIsCramped, useIsWide } from '@/hooks/use-layout';

import { Button } from './button';
import { FormScroll } from './form-scroll';
import { Heading } from './text';
import { Tinted } from './tinted';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling part. */
  footer?: ReactNode;
  /** For a child that scrolls by itself. */
  holdsList?: boolean;
  children?: ReactNode;
}

/** A sheet from the bottom of a phone, and a dialog in the middle of anything wider. */
export function Dialog({ title, onClose, footer, holdsList, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const insets = useSafeAreaInsets();
  const isTyping = useIsKeyboardOpen();
  const isCrowded = useIsKeyboardCrowding();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <Tinted
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          className={clsx('flex-1 items-center pt-6', isWide ? 'justify-center' : 'justify-end')}
        >
          <View
            className={clsx(
              'w-full max-w-dialog shrink bg-background',
              isWide ? 'mb-6 rounded-card border border-border' : 'rounded-t-card',
            )}
            style={!isTyping && { paddingBottom: insets.bottom }}
          >
            <View
              className={clsx(
                'flex-row items-center gap-2 pb-2 pl-5 pr-3 pt-3',
                isCrowded && 'hidden',
              )}
            >
              <Heading level={2} size={isCramped ? 'body' : undefined} className="flex-1">
                {title}
              </Heading>
              <Button kind="plain" iconOnly icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {holdsList ? (
              children
            ) : (
              <FormScroll contentContainerClassName="gap-5 px-5 pb-5 pt-1.5">{children}</FormScroll>
            )}
            {footer && (
              <View className={clsx('gap-3 px-5 pb-5 pt-2', isCrowded && 'hidden')}>{footer}</View>
            )}
          </View>
        </KeyboardAvoidingView>
      </Tinted>
    </Modal>
  );
}
