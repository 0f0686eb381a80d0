import type { Memory } from '@palace/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import Shapes from 'lucide-react-native/icons/shapes';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWalkLayout } from '@/hooks/use-walk-layout';

import { Photo } from '../memory/Photo';
import { Audience } from '../sharing/Audience';
import { Glass, GlassButton } from '../ui/glass';
import { useProblemText } from '../ui/notice';
import { Text } from '../ui/text';

const MOST_THUMBNAILS = 2;

interface Props {
  chosen: Memory[];
  /** In the list it lies over text, and there are no empty places to tap. */
  inList: boolean;
  /** The rooms that a tap or a swap can now bring a memory into. */
  targetIds: string[];
  /** What was last done. */
  outcome?: string;
  error: unknown;
  onMove: () => void;
  onSwap: () => void;
  onForm: () => void;
  onDate: () => void;
  onPeople: () => void;
  onDone: () => void;
}

export function ArrangeBar({
  chosen,
  inList,
  targetIds,
  outcome,
  error,
  onMove,
  onSwap,
  onForm,
  onDate,
  onPeople,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const describe = useProblemText();
  const { iconsOnly } = useWalkLayout();
  const count = chosen.length;
  const cell = { iconOnly: iconsOnly, className: 'grow px-2' };
  const actions = count > 0 && (
    <View className="flex-row flex-wrap">
      <GlassButton {...cell} icon={Move} label={t('arrange.move')} onPress={onMove} />
      {count === 2 && (
        <GlassButton {...cell} icon={ArrowLeftRight} label={t('arrange.swap')} onPress={onSwap} />
      )}
      <GlassButton {...cell} icon={Shapes} label={t('arrange.form')} onPress={onForm} />
      <GlassButton {...cell} icon={Calendar} label={t('form.date')} onPress={onDate} />
      <GlassButton {...cell} icon={Users} label={t('selection.people')} onPress={onPeople} />
    </View>
  );
  return (
    <Glass
      role="toolbar"
      aria-label={t('arrange.start')}
      solid={inList}
      className="w-full max-w-reading self-center p-1"
    >
      <View className="flex-row items-center gap-2 pl-3">
        {count > 0 && !iconsOnly && (
          <View className="flex-row pr-8">
            {chosen.slice(-MOST_THUMBNAILS).map(({ id, pictureVersion }) => (
              <Photo
                key={id}
                memoryId={id}
                version={pictureVersion}
                size="wall"
                className="-mr-8 h-11 w-11 rounded-field border-2 border-card bg-accent"
              />
            ))}
          </View>
        )}
        <View role="status" aria-live="polite" className="flex-1 py-1">
          <Text size="label" bold={count > 0}>
            {count > 0 ? t('arrange.chosen', { count }) : outcome ?? t('arrange.hint')}
          </Text>
          {count > 0 && !inList && !iconsOnly && <Text size="label">{t('arrange.hintPlace')}</Text>}
        </View>
        <GlassButton
          icon={Check}
          iconOnly={iconsOnly}
          emphasis="chosen"
          label={t('arrange.done')}
          onPress={onDone}
          className="px-4"
        />
      </View>
      {targetIds.map(id => (
        <Audience key={id} room={{ id }} />
      ))}
      {!!error && (
        <Text role="alert" size="label" tone="danger" className="px-3 py-1">
          {describe(error)}
        </Text>
      )}
      {actions}
    </Glass>
  );
}
