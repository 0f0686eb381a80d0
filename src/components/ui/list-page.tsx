import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { columnOf, PageFrame, PageTitle, type Titled } from './page';

const COLUMN = columnOf();

interface Props<Item> extends Titled {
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
  intro,
  onBack,
  items,
  renderItem,
  footer,
  ending,
  children,
}: Props<Item>): ReactElement {
  return (
    <PageFrame onBack={onBack} footer={footer}>
      <FlatList
        data={items}
        windowSize={7}
        className="flex-1"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pb-5"
        ListHeaderComponent={
          <View className={`${COLUMN} gap-4 pb-4`}>
            <PageTitle title={title} intro={intro} />
            {children}
          </View>
        }
        ListFooterComponent={ending ? <View className={`${COLUMN} pt-3`}>{ending}</View> : null}
        renderItem={({ item }) => <View className={`${COLUMN} pb-3`}>{renderItem(item)}</View>}
      />
    </PageFrame>
  );
}
