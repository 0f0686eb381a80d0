import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type ViewStyle } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useYearsText } from '@/hooks/use-people';
import type { Box, TreeCard } from '@/lib/people/tree';
import { formatList } from '@/lib/text/format';

import { Text } from '../ui/text';
import { Portrait } from './Portrait';

const PORTRAIT_PX = 56;

/** `unit` is the text's scale, so that a card grows with the text in it. */
export const placed = ({ x, y, width, height }: Box, unit: number): ViewStyle => ({
  position: 'absolute',
  left: x * unit,
  top: y * unit,
  width: width * unit,
  height: height * unit,
});

interface Props {
  card: TreeCard;
  unit: number;
  onOpen: (personId: string) => void;
}

export const TreeCardView = memo(function Card({ card, unit, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { person, friendOf } = card;
  const years = useYearsText()(person);
  const detail = friendOf ? t('tree.friendOf', { names: formatList(friendOf, locale) }) : years;
  return (
    <Pressable
      role="button"
      aria-label={[person.name, detail].filter(Boolean).join(', ')}
      onPress={() => onOpen(person.id)}
      className="items-center justify-center gap-1 rounded-card border border-outline bg-card px-1 hover:bg-accent active:bg-accent"
      style={placed(card, unit)}
    >
      <Portrait person={person} size={PORTRAIT_PX * unit} />
      <Text bold size="label" numberOfLines={detail ? 2 : 3} className="max-w-full text-center">
        {person.name}
      </Text>
      {!!detail && (
        <Text
          size="label"
          tone="subtle"
          numberOfLines={friendOf ? 3 : 1}
          className="max-w-full text-center"
        >
          {detail}
        </Text>
      )}
    </Pressable>
  );
});
