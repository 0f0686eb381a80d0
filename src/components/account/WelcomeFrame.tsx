import { WING_THEMES } from '@palace/domain';
import { LANGUAGE_NAMES } from '@palace/locales';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useIsWide } from '@/hooks/use-layout';
import { usePreferences } from '@/stores/preferences';

import { WingPicture } from '../palace/WingPicture';
import { Button } from '../ui/button';
import { Page } from '../ui/page';
import { Heading, Text } from '../ui/text';
import { LanguageDialog } from './LanguageDialog';

/** Three doorways, each with a wing behind it. */
function Arcade(): ReactElement {
  const [middle, left, , right] = WING_THEMES;
  return (
    <View>
      <View className="flex-row items-end gap-3 px-2">
        <WingPicture theme={left} className="aspect-[5/9] flex-[3] rounded-t-full" />
        <WingPicture theme={middle} className="aspect-[5/8] flex-[4.5] rounded-t-full" />
        <WingPicture theme={right} className="aspect-[5/9] flex-[3] rounded-t-full" />
      </View>
      <View className="h-1.5 rounded-full bg-primary" />
    </View>
  );
}

interface Props {
  title: string;
  text?: string;
  children: ReactNode;
}

export function WelcomeFrame({ title, text, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const language = LANGUAGE_NAMES[useLocale()];
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Page centred wide={isWide}>
      <View className={isWide ? 'flex-row items-center gap-16' : 'gap-6'}>
        <View className={isWide ? 'flex-[5]' : 'w-full max-w-80 self-center'}>
          <Arcade />
        </View>
        <View className={isWide ? 'flex-[4] gap-6' : 'gap-5'}>
          <View className="gap-2">
            <Heading level={1} size={isWide ? 'display' : undefined}>
              {title}
            </Heading>
            {!!text && (
              <Text size={isWide ? 'lead' : 'body'} tone="subtle">
                {text}
              </Text>
            )}
          </View>
          {children}
          <Button
            kind="plain"
            icon={Languages}
            label={language}
            name={`${t('settings.language')}, ${language}`}
            onPress={() => setIsChoosing(true)}
            className="self-center"
          />
        </View>
      </View>
      {isChoosing && (
        <LanguageDialog
          onClose={() => setIsChoosing(false)}
          onChoose={locale => {
            usePreferences.setState({ locale });
            setIsChoosing(false);
          }}
        />
      )}
    </Page>
  );
}
