import type { Palace, Room, Wing } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { changePlace, deletePlace } from '@/lib/api/building';
import { memoryCountOf, roomsOf } from '@/lib/palace/sites';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Dialog } from '../ui/dialog';
import { NameForm } from '../ui/name-form';
import { ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props {
  palace: Palace;
  wing: Wing;
  /** With none, it is the wing that is edited. */
  room?: Room;
  onClose: () => void;
}

export function EditPlaceDialog({ palace, wing, room, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const kind = room ? 'room' : 'wing';
  const { id, title } = room ?? wing;
  const siblings = room ? roomsOf(wing) : palace.wings;
  const place = siblings.findIndex(sibling => sibling.id === id);
  const moving = useMutation({ mutationFn: (order: number) => changePlace(kind, id, { order }) });
  const deleting = useMutation({ mutationFn: () => deletePlace(kind, id), onSuccess: onClose });

  const isEmpty = (room ? room.memoryCount : memoryCountOf(wing)) === 0;
  const isLastWing = !room && siblings.length === 1;

  function handleMove(order: number): void {
    if (siblings[order] && !moving.isPending) moving.mutate(order);
  }

  // One dialog at a time: a phone cannot stack them.
  if (isConfirming) {
    return (
      <Confirm
        question={t('build.deleteQuestion', { title })}
        consequence={t('build.deleteConsequence')}
        confirmLabel={t('common.delete')}
        keepLabel={t('common.keep')}
        busy={deleting.isPending}
        error={deleting.error}
        onConfirm={deleting.mutate}
        onKeep={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <NameForm
        label={t(`build.${kind}Name`)}
        submitLabel={t('build.saveName')}
        initial={title}
        save={name => changePlace(kind, id, { title: name })}
        onSaved={onClose}
      />
      {siblings.length > 1 && (
        <View className="gap-2 border-t border-border pt-4">
          <Text bold aria-live="polite">
            {t('build.position', { place: place + 1, total: siblings.length })}
          </Text>
          <View className="flex-row flex-wrap gap-3">
            {place > 0 && (
              <Button
                kind="soft"
                icon={ArrowUp}
                label={t('build.moveUp')}
                onPress={() => handleMove(place - 1)}
                className="grow"
              />
            )}
            {place < siblings.length - 1 && (
              <Button
                kind="soft"
                icon={ArrowDown}
                label={t('build.moveDown')}
                onPress={() => handleMove(place + 1)}
                className="grow"
              />
            )}
          </View>
          <ProblemNotice error={moving.error} />
        </View>
      )}
      <View className="border-t border-border pt-4">
        {isEmpty && !isLastWing ? (
          <Button
            kind="caution"
            icon={Trash}
            label={t(room ? 'build.deleteRoom' : 'build.deleteWing')}
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <Text tone="subtle">{t(isLastWing ? 'problem.last_wing' : 'problem.not_empty')}</Text>
        )}
      </View>
    </Dialog>
  );
}
