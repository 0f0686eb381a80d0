import type { NamedPerson, Person } from '@palace/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Portrait } from './Portrait';

const PORTRAIT_PX = 56;

interface Props {
  person: NamedPerson & Partial<Person>;
  details: string[];
  /** It leads to another page. */
  leadsOn?: boolean;
  onPress: () => void;
}

export function PersonRow({ person, details, leadsOn, onPress }: Props): ReactElement {
  const shown = details.filter(Boolean);
  return (
    <Pressable
      role="button"
      aria-label={[person.name, ...shown].join(', ')}
      onPress={onPress}
      className="min-h-14 shrink grow flex-row items-center gap-3 rounded-button p-2 hover:bg-accent active:bg-accent"
    >
      {!useIsCramped() && <Portrait person={person} size={PORTRAIT_PX} />}
      <View className="flex-1">
        <Text bold>{person.name}</Text>
        {shown.length > 0 && <Text tone="subtle">{shown.join(' · ')}</Text>}
      </View>
      {leadsOn && <Icon of={ChevronRight} tone="subtle" />}
    </Pressable>
  );
}
