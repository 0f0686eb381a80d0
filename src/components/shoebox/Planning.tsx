import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapacity, useSurvey } from '@/hooks/use-shoebox-plan';
import type { RoomSite } from '@/lib/palace/sites';
import { startShoebox } from '@/lib/shoebox/hanging';
import { type HangingPlan, namesAfter, planHanging } from '@/lib/shoebox/plan';
import type { PickedFile } from '@/platform/files';

import { UpgradePrompt } from '../billing/UpgradePrompt';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Meter } from '../ui/meter';
import { Notice, ProblemNotice } from '../ui/notice';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { SkippedFiles } from './FileReport';
import { PlanCard, PlanRows } from './PlanSummary';
import { ShoeboxCard } from './ShoeboxCard';

interface Props {
  site: RoomSite;
  files: PickedFile[];
  /** On files that could not be added. */
  notices: ReactNode;
  /** The button that adds files. */
  more: ReactNode;
  onRetry: () => void;
  onRoom: (roomId: string) => void;
  onStarted: (batchId: string) => void;
  onBack: () => void;
}

/** Says what will hang where, and what won't, before anything is sent or built. */
export function Planning({
  site,
  files,
  notices,
  more,
  onRetry,
  onRoom,
  onStarted,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { step, survey, error } = useSurvey(files, site.palace.id);
  const capacity = useCapacity(site);
  /** The names of the new rooms, while they are asked about. */
  const [asked, setAsked] = useState<string[]>();
  const starting = useMutation({ mutationFn: startShoebox });
  const page = { title: t('shoebox.title'), onBack };

  if (error)
    return (
      <Page {...page} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
        <ProblemNotice error={error} />
      </Page>
    );
  if (!survey || !capacity) {
    const { name = 'reading', done = 0, total = files.length } = step ?? {};
    const title = t(`shoebox.step.${name}`);
    return (
      <Page {...page}>
        <ShoeboxCard title={title} detail={t('memory.position', { place: done, total })}>
          <Meter label={title} share={done / total} />
        </ShoeboxCard>
      </Page>
    );
  }

  const { prints, skipped, isPalaceChecked } = survey;
  const plan = planHanging(prints, capacity);
  const planHere = planHanging(prints, { ...capacity, mayAddRooms: false });
  const total = plan.placings.length;
  const lacks = plan.leftOver.map(({ reason }) => reason);

  function start({ placings, leftOver, newRooms }: HangingPlan): void {
    if (starting.isPending || starting.isSuccess) return;
    // The room may have filled up while the question was open.
    if (newRooms > (asked?.length ?? 0)) return ask();
    const newRoomNames = asked?.slice(0, newRooms) ?? [];
    starting.mutate(
      { site, placings, newRoomNames, skipped: [...skipped, ...leftOver] },
      { onSuccess: batchId => onStarted(batchId) },
    );
  }

  function ask(): void {
    const titles = site.wing.rooms.map(({ title }) => title);
    setAsked(namesAfter(site.room.title, titles, plan.newRooms));
  }

  const isBuilding = starting.isPending && starting.variables.newRoomNames.length > 0;
  const question = asked && (
    <Dialog
      title={t('shoebox.goOn', { count: asked.length })}
      onClose={() => starting.isPending || setAsked(undefined)}
      footer={
        <>
          <Button
            label={t('shoebox.addAndHang', { count: asked.length, total })}
            busy={isBuilding}
            onPress={() => start(plan)}
          />
          {planHere.placings.length > 0 && (
            <Button
              kind="soft"
              label={t('shoebox.onlyHere', { total: planHere.placings.length })}
              onPress={() => start(planHere)}
            />
          )}
        </>
      }
    >
      <Text>
        {t('shoebox.newRooms', {
          count: asked.length,
          first: asked[0],
          last: asked[asked.length - 1],
        })}
      </Text>
      <ProblemNotice error={starting.error} />
    </Dialog>
  );
  const footer = total > 0 && (
    <>
      {!asked && <ProblemNotice error={starting.error} />}
      <Button
        label={t('shoebox.hang', { count: total })}
        busy={starting.isPending && !asked}
        onPress={() => start(plan)}
      />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      {notices}
      <PlanCard prints={total ? plan.placings : prints}>{more}</PlanCard>
      {!isPalaceChecked && (
        <Notice text={t('shoebox.offline')}>
          <Button kind="plain" label={t('common.retry')} onPress={onRetry} />
        </Notice>
      )}
      {lacks.includes('no_storage') && (
        <>
          <Text bold>{t('shoebox.fit', { fit: total, total: prints.length })}</Text>
          <UpgradePrompt palaceId={site.palace.id} />
        </>
      )}
      {lacks.includes('no_place') && <Notice alarming text={t('shoebox.ownerAddsRooms')} />}
      {prints.length > 0 && (
        <PlanRows
          site={site}
          prints={total ? plan.placings : prints}
          freePlaces={capacity.freeSlots.length}
          onRoom={onRoom}
        />
      )}
      <SkippedFiles skipped={[...skipped, ...plan.leftOver]} />
      {question}
    </Page>
  );
}
