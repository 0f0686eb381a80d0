import { PHOTO_MAX_BYTES, SLOTS_PER_ROOM } from '@palace/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';
import { codeOf } from '@/lib/api/problem';

import { Icon } from './icon';
import { Text } from './text';

interface Props {
  text: string;
  alarming?: boolean;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({ text, alarming, children }: Props): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className={`gap-3 rounded-field p-4 ${alarming ? 'bg-alarm' : 'bg-accent'}`}>
      <View
        accessible
        role={alarming ? 'alert' : 'status'}
        aria-live={alarming ? 'assertive' : 'polite'}
        className="flex-row gap-3"
      >
        {!isCramped && (
          <Icon of={alarming ? CircleAlert : Info} tone={alarming ? 'danger' : 'primary'} />
        )}
        <Text>{text}</Text>
      </View>
      {children}
    </View>
  );
}

export function useProblemText(): (error: unknown) => string {
  const { t } = useTranslation();
  return error =>
    t(`problem.${codeOf(error)}`, { megabytes: PHOTO_MAX_BYTES / 1e6, slots: SLOTS_PER_ROOM });
}

/** Why a request failed, in the reader's language. */
export function ProblemNotice({ error }: { error: unknown }): ReactElement | null {
  const describe = useProblemText();
  return error ? <Notice alarming text={describe(error)} /> : null;
}
