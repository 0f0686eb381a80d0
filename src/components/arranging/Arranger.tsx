import type { DisplayForm, Memory, Room } from '@palace/domain';
import type { Stop } from '@palace/scene/protocol';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/hooks/use-spaces';
import { useUser } from '@/hooks/use-user';
import { changeForms, moveMemories, swapMemories } from '@/lib/api/arranging';
import { findSite, mayArrange, type Site } from '@/lib/palace/sites';
import { setChosen, toggleChosen, useArranging } from '@/stores/arranging';

import { ArrangeBar } from './ArrangeBar';
import { DateDialog } from './DateDialog';
import { FormDialog } from './FormDialog';
import { MoveDialog } from './MoveDialog';
import { PeopleDialog } from './PeopleDialog';

export type ArrangeDialog = 'move' | 'form' | 'date' | 'people';

export interface ArrangerHandle {
  /** False if the stop keeps its usual meaning, as a door does. */
  take(stop: Stop): boolean;
}

interface Props {
  ref: Ref<ArrangerHandle>;
  site: Site;
  visit?: Visit;
  chosen: Memory[];
  inList: boolean;
  /** The walk holds this, since its scene rests under any dialog. */
  dialog?: string;
  onDialog: (dialog?: ArrangeDialog) => void;
}

/** While it is shown, a tap on a memory chooses it, and one on an empty place moves the chosen there. */
export function Arranger({
  ref,
  site,
  visit,
  chosen,
  inList,
  dialog,
  onDialog,
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { palace } = site;
  const memoryIds = chosen.map(({ id }) => id);
  const change = useMutation({
    mutationFn: (job: { send: () => Promise<void>; outcome: string }) => job.send(),
    onSuccess() {
      onDialog(undefined);
      // Done may have been pressed meanwhile.
      if (useArranging.getState().chosen) setChosen([]);
    },
  });

  function run(send: () => Promise<void>, outcome: string): void {
    if (!change.isPending) change.mutate({ send, outcome });
  }

  const handleMove = (room: Room, slotIndex?: number): void =>
    run(
      () => moveMemories({ memoryIds, roomId: room.id, slotIndex }),
      t('arrange.moved', { room: room.title }),
    );
  const swap = (ids: string[]): void => run(() => swapMemories(ids), t('arrange.swapped'));
  const handleForm = (displayForm: DisplayForm): void =>
    run(
      () => changeForms({ memoryIds, displayForm }),
      t('arrange.reshaped', { form: t(`displayForm.${displayForm}`) }),
    );

  function show(next?: ArrangeDialog): void {
    if (!change.isPending) change.reset();
    onDialog(next);
  }

  function take(stop: Stop): boolean {
    if (stop.kind === 'door') return false;
    if (stop.kind === 'vacancy') {
      if (site.room && chosen.length) handleMove(site.room, stop.slot);
      return chosen.length > 0;
    }
    const memory = visit?.memories.find(({ id }) => id === stop.id);
    if (!memory || !mayArrange(palace, memory, user.id)) return false;
    if (change.isPending) return true;
    change.reset();
    toggleChosen(memory);
    return true;
  }
  useImperativeHandle(ref, () => ({ take }));

  const selection = {
    memoryIds,
    busy: change.isPending,
    error: change.error,
    onRun: run,
    onClose: () => show(),
  };
  const firstRoom =
    site.room && !site.room.isCorridor
      ? site.room
      : chosen[0] && findSite([palace], chosen[0].roomId)?.room;
  const homeIds = new Set(chosen.map(({ roomId }) => roomId));
  const targetIds = new Set(chosen.length === 2 && homeIds.size === 2 ? homeIds : []);
  const here = visit?.space.kind === 'room' && visit.space.canHang && !inList && visit.space.id;
  if (here && chosen.some(({ roomId }) => roomId !== here)) targetIds.add(here);
  return (
    <>
      <ArrangeBar
        chosen={chosen}
        inList={inList}
        targetIds={[...targetIds]}
        outcome={change.isSuccess ? change.variables.outcome : undefined}
        error={dialog ? null : change.error}
        onMove={() => show('move')}
        onSwap={() => swap(memoryIds)}
        onForm={() => show('form')}
        onDate={() => show('date')}
        onPeople={() => show('people')}
        onDone={() => setChosen(null)}
      />
      {dialog === 'move' && firstRoom && (
        <MoveDialog
          palace={palace}
          firstRoom={firstRoom}
          chosen={chosen}
          busy={change.isPending}
          error={change.error}
          onMove={handleMove}
          onSwap={other => swap([...memoryIds, other.id])}
          onClose={() => show()}
        />
      )}
      {dialog === 'date' && <DateDialog {...selection} />}
      {dialog === 'people' && <PeopleDialog palaceId={palace.id} {...selection} />}
      {dialog === 'form' && chosen.length > 0 && (
        <FormDialog
          chosen={chosen}
          error={change.error}
          onChoose={handleForm}
          onClose={() => show()}
        />
      )}
    </>
  );
}
