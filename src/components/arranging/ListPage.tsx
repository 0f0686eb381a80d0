import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../ui/button';
import { Heading } from '../ui/text';

const COLUMN = 'w-full max-w-reading self-center px-5';

interface Props<Item> {
  title: string;
  onBack: () => void;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Stays in view under the list. */
  footer?: ReactNode;
  /** After the list's last item. */
  ending?: ReactNode;
  /** Between the title and the list. */
  children: ReactNode;
}

/** A page whose list may be long, so that only the rows near the screen are drawn. */
export function ListPage<Item extends { id: string }>({
  title,
  onBack,
  items,
  renderItem,
  footer,
  ending,
  children,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={`${COLUMN} items-start py-2`}>
          <Button
            kind="plain"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
            className="-ml-4"
          />
        </View>
        <FlatList
          data={items}
          windowSize={7}
          className="flex-1"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="pb-5"
          ListHeaderComponent={
            <View className={`${COLUMN} gap-4 pb-4`}>
              <Heading level={1}>{title}</Heading>
              {children}
            </View>
          }
          ListFooterComponent={ending ? <View className={`${COLUMN} pt-3`}>{ending}</View> : null}
          renderItem={({ item }) => <View className={`${COLUMN} pb-3`}>{renderItem(item)}</View>}
        />
        {footer && (
          <ScrollView className="max-h-[50%] shrink-0 grow-0 border-t border-border bg-card">
            <View className={`${COLUMN} py-3`}>{footer}</View>
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
