import { mayHang } from '@palace/domain';
import { type NavigationState, StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSite } from '@/hooks/use-site';
import { palacesQuery } from '@/lib/api/queries';
import { hasRoomToHangIn } from '@/lib/palace/sites';
import type { PickedFile } from '@/platform/files';
import { useArrivals } from '@/stores/shoebox';

import { RoomPicker } from '../arranging/RoomPicker';
import { Dialog } from '../ui/dialog';
import { Row, RowGroup } from '../ui/rows';
import { Text } from '../ui/text';

interface Props {
  files: PickedFile[];
  state: NavigationState;
  isViewer: boolean;
  onDone: () => void;
}

/** Sends dropped files to the room that is on screen, and asks for one where there is none. */
export function DropLanding({ files, state, isViewer, onDone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: screen, params } = state.routes[state.index];
  const { roomId, palaceId, batchId } = (params ?? {}) as Record<string, string | undefined>;
  const { site } = useSite(roomId ?? palaceId);
  const { data: palaces } = useQuery(palacesQuery);
  const [chosenId, setChosenId] = useState(site?.palace.id);

  function send(toRoomId: string): void {
    const isPlanning = screen === 'Shoebox' && !batchId;
    const isSingle = files.length === 1 && !isPlanning;
    const target = isSingle ? 'AddMemory' : 'Shoebox';
    useArrivals.setState(isSingle ? { single: files[0] } : { many: files });
    const go = screen === 'AddMemory' ? StackActions.replace : StackActions.push;
    if (screen !== target || batchId) navigation.dispatch(go(target, { roomId: toRoomId }));
    onDone();
  }

  const room = site?.room && mayHang(site.room.role) ? site.room : undefined;
  const isPlain = files.length > 0 && !!room && (!room.isCorridor || screen !== 'Room');
  const sendHere = useEffectEvent(() => isPlain && send(room.id));
  useEffect(() => {
    sendHere();
  }, [isPlain, files]);
  if (isPlain || !palaces) return null;

  const open = palaces.filter(hasRoomToHangIn);
  const palace = open.length === 1 ? open[0] : open.find(({ id }) => id === chosenId);
  const question = t('shoebox.where', { count: files.length });
  const refusal = files.length ? 'shoebox.nowhere' : 'shoebox.noneFound';
  if (isViewer || !files.length || !open.length)
    return (
      <Dialog title={t('form.addTitle')} onClose={onDone}>
        <Text>{t(isViewer ? 'visiting.onlyLooking' : refusal)}</Text>
      </Dialog>
    );
  if (palace)
    return (
      <RoomPicker
        palace={palace}
        reason={question}
        onChoose={({ id }) => send(id)}
        onClose={onDone}
      />
    );
  return (
    <Dialog title={question} onClose={onDone}>
      <RowGroup>
        {open.map(({ id, name }) => (
          <Row key={id} label={name} onPress={() => setChosenId(id)} />
        ))}
      </RowGroup>
    </Dialog>
  );
}
