import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '../ui/choice';
import { Text } from '../ui/text';

interface Props<Name extends string> {
  label: string;
  /** Each view's label. */
  views: Record<Name, string>;
  chosen: Name;
  onChoose: (name: Name) => void;
}

export function ViewSwitch<Name extends string>({
  label,
  views,
  chosen,
  onChoose,
}: Props<Name>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-1">
      {(Object.keys(views) as Name[]).map(name => (
        <Choice
          key={name}
          label={views[name]}
          chosen={name === chosen}
          onChoose={() => onChoose(name)}
          className="min-h-14 max-w-full grow items-center justify-center px-3"
        >
          <Text size="label" bold={name === chosen} className="text-center">
            {views[name]}
          </Text>
        </Choice>
      ))}
    </View>
  );
}
