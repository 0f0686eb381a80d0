import type { Person } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { portraitQuery } from '@/lib/people/portraits';

import { Icon } from '../ui/icon';

interface Props {
  person?: Partial<Person>;
  /** Of a photo that is not saved yet, shown in its place. */
  uri?: string;
  size: number;
}

export function Portrait({ person, uri, size }: Props): ReactElement {
  const saved = useQuery(portraitQuery(person)).data;
  const shown = uri ?? saved;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      <Icon of={UserRound} tone="primary" size={size / 2} />
      {!!shown && <Image source={{ uri: shown }} className="absolute h-full w-full" />}
    </View>
  );
}
