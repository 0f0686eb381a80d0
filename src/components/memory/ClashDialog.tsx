import type { Memory } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemoryText } from '@/hooks/use-memory-text';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

interface Props {
  theirs: Memory;
  onKeepMine: () => void;
  onTakeTheirs: () => void;
  onClose: () => void;
}

/** Two people edited one memory. Closing this goes back to the draft, untouched. */
export function ClashDialog({ theirs, onKeepMine, onTakeTheirs, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, date } = useMemoryText()(theirs);
  const answers = (
    <>
      <Button label={t('form.keepMine')} onPress={onKeepMine} />
      <Button kind="soft" label={t('form.takeTheirs')} onPress={onTakeTheirs} />
    </>
  );
  return (
    <Dialog title={t('form.clashTitle')} onClose={onClose} footer={answers}>
      <Text>{t('form.clashText')}</Text>
      <View className="gap-1 rounded-field border border-border bg-card p-4">
        <Text bold selectable size="lead">
          {title}
        </Text>
        {!!date && <Text tone="subtle">{date}</Text>}
        {!!theirs.story && <Text selectable>{theirs.story}</Text>}
      </View>
    </Dialog>
  );
}
