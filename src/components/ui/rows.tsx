import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';
import { spaceKeyProps } from '@/platform/page';

import { Icon, IconDisc } from './icon';
import { Heading, Text } from './text';

/** A card of rows, with a line between them. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {!!title && (
        <Heading level={2} size="body" tone="subtle" className="px-1">
          {title}
        </Heading>
      )}
      <View className="rounded-card border border-border bg-card p-1">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View className="mx-3 my-0.5 h-0.5 border-t border-border" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface RowText {
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

const ROW = 'min-h-14 flex-row gap-3 rounded-button px-3 py-2';
const PRESSABLE_ROW = `${ROW} items-center hover:bg-accent active:bg-accent`;

function RowBody({ label, detail, icon }: RowText): ReactElement {
  const isCramped = useIsCramped();
  return (
    <>
      {icon && !isCramped && <IconDisc of={icon} />}
      <View className="flex-1">
        <Text bold={!!detail || !!icon}>{label}</Text>
        {!!detail && <Text tone="subtle">{detail}</Text>}
      </View>
    </>
  );
}

export function InfoRow({ children, ...text }: RowText & { children?: ReactNode }): ReactElement {
  return (
    <View>
      <View className={`${ROW} ${text.detail ? 'items-start' : 'items-center'}`}>
        <RowBody {...text} />
      </View>
      {children && <View className="px-3 pb-4 pt-1">{children}</View>}
    </View>
  );
}

/** With `current`, it is one of several to pick from, and has a tick in place of the arrow. */
export function Row({
  onPress,
  current,
  ...text
}: RowText & { onPress: () => void; current?: boolean }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={[text.label, text.detail].filter(Boolean).join(', ')}
      aria-current={current}
      accessibilityState={{ selected: current }}
      onPress={onPress}
      className={PRESSABLE_ROW}
    >
      <RowBody {...text} />
      {current && <Icon of={Check} tone="primary" />}
      {current === undefined && <Icon of={ChevronRight} tone="subtle" />}
    </Pressable>
  );
}

/** The whole row is the switch, so that it is hard to miss. */
export function SwitchRow({
  on,
  onChange,
  ...text
}: RowText & { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const handleToggle = (): void => onChange(!on);
  return (
    <Pressable
      role="switch"
      aria-label={text.label}
      aria-checked={on}
      accessibilityHint={text.detail}
      onPress={handleToggle}
      {...spaceKeyProps(handleToggle)}
      className={PRESSABLE_ROW}
    >
      <RowBody {...text} />
      <View
        className={`h-8 w-14 rounded-full p-1 ${
          on ? 'items-end bg-primary' : 'items-start bg-outline'
        }`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {on && <Icon of={Check} tone="primary" size={16} />}
        </View>
      </View>
    </Pressable>
  );
}
