import type { Memory } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemoryText } from '@/hooks/use-memory-text';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

interface Props {
  mine: Memory;
  theirs: Memory;
  onKeepMine: () => void;
  onTakeTheirs: () => void;
  onClose: () => void;
}

function Version({ label, memory }: { label: string; memory: Memory }): ReactElement {
  const { title, date } = useMemoryText()(memory);
  const facts = [date, ...memory.people.map(({ name }) => name)].filter(Boolean);
  return (
    <View className="gap-1 rounded-field border border-border bg-card p-4">
      <Text tone="primary">{label}</Text>
      <Text bold selectable size="lead">
        {title}
      </Text>
      {facts.length > 0 && <Text tone="subtle">{facts.join(' · ')}</Text>}
      {!!memory.story && <Text selectable>{memory.story}</Text>}
    </View>
  );
}

/** Two people changed the same thing. Closing this leaves both versions as they are. */
export function ClashDialog({
  mine,
  theirs,
  onKeepMine,
  onTakeTheirs,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const answers = (
    <>
      <Button label={t('form.keepMine')} onPress={onKeepMine} />
      <Button kind="soft" label={t('form.takeTheirs')} onPress={onTakeTheirs} />
    </>
  );
  return (
    <Dialog title={t('form.clashTitle')} onClose={onClose} footer={answers}>
      <Text>{t('form.clashText')}</Text>
      <Version label={t('queue.theirs')} memory={theirs} />
      <Version label={t('queue.mine')} memory={mine} />
    </Dialog>
  );
}
