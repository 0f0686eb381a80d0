import type { Stop } from '@palace/scene/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useJobText } from '@/hooks/use-job-text';
import { useMemoryText } from '@/hooks/use-memory-text';
import type { Visit } from '@/hooks/use-spaces';
import { useUser } from '@/hooks/use-user';
import { useWalkLayout } from '@/hooks/use-walk-layout';
import { mayArrange } from '@/lib/palace/sites';
import { ADD_DOOR_ID, doorsOf } from '@/lib/walk/spaces';
import { isAmong, useArranging } from '@/stores/arranging';
import { useWalk } from '@/stores/walk';

import { Glass } from '../ui/glass';
import { Text } from '../ui/text';

interface Caption {
  title: string;
  detail?: string;
  /** Of a memory that waits. It takes the place of the detail, where there is room. */
  status?: string;
  action: string;
}

function useCaption(stop: Stop | null, { site, space, memories }: Visit): Caption | undefined {
  const { t } = useTranslation();
  const describe = useMemoryText();
  const user = useUser();
  const chosen = useArranging(arranging => arranging.chosen);
  const status = useJobText(stop?.kind === 'exhibit' ? stop.id : '');
  if (!stop) return undefined;
  if (stop.kind === 'vacancy')
    return {
      title: stop.prompt ?? t('walk.vacancy'),
      action: t(chosen?.length ? 'arrange.moveHere' : 'walk.hangHere'),
    };
  if (stop.kind === 'door') {
    const door = doorsOf(space).find(({ id }) => id === stop.id);
    return (
      door && {
        title: door.sign,
        action: t(door.id === ADD_DOOR_ID ? 'walk.open' : 'walk.goThrough'),
      }
    );
  }
  const memory = memories.find(({ id }) => id === stop.id);
  if (!memory) return undefined;
  const { title, date } = describe(memory);
  if (!chosen || !mayArrange(site.palace, memory, user.id))
    return { title, detail: date, status: status?.text, action: t('walk.open') };
  return { title, action: t(isAmong(chosen, memory.id) ? 'arrange.letGo' : 'arrange.choose') };
}

/** Names what the visitor stands before. Only this is drawn again as they walk. */
export function FacingCaption({
  visit,
  onChoose,
}: {
  visit: Visit;
  onChoose: (stop: Stop) => void;
}): ReactElement {
  const stop = useWalk(walk => walk.facing);
  const caption = useCaption(stop, visit);
  const said = caption?.status ?? caption?.detail;
  const shown = useWalkLayout().isShort ? caption?.detail : said;
  return (
    <View aria-live="polite" pointerEvents="box-none" className="max-w-full shrink items-center">
      {stop && caption && (
        <Glass className="max-w-full">
          <Pressable
            role="button"
            aria-label={[caption.title, said, caption.action].filter(Boolean).join(', ')}
            onPress={() => onChoose(stop)}
            className="min-h-14 max-w-dialog items-center justify-center rounded-float px-6 py-2 hover:bg-pressed active:bg-pressed"
          >
            <Text bold size="label" numberOfLines={2} className="max-w-full text-center">
              {caption.title}
            </Text>
            <Text size="label" className="max-w-full text-center">
              {shown ? `${shown} · ` : ''}
              <Text size="label" className="underline">
                {caption.action}
              </Text>
            </Text>
          </Pressable>
        </Glass>
      )}
    </View>
  );
}
