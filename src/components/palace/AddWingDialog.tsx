import { type Palace, type Wing, WING_THEMES } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/hooks/use-layout';
import { addWing } from '@/lib/api/building';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import { WingPicker } from './WingPicker';

interface Props {
  palace: Palace;
  onAdded: (wing: Wing) => void;
  onClose: () => void;
}

export function AddWingDialog({ palace, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const unused = WING_THEMES.find(each => !palace.wings.some(wing => wing.theme === each));
  const [theme, setTheme] = useState(unused ?? WING_THEMES[0]);
  const adding = useMutation({ mutationFn: () => addWing(palace.id, theme), onSuccess: onAdded });
  const footer = (
    <>
      <ProblemNotice error={adding.error} />
      <Button label={t('build.addThisWing')} busy={adding.isPending} onPress={adding.mutate} />
    </>
  );
  return (
    <Dialog title={t('build.addWing')} onClose={onClose} footer={footer}>
      <WingPicker
        label={t('build.addWing')}
        theme={theme}
        onChange={setTheme}
        columns={isWide ? 2 : 1}
      />
    </Dialog>
  );
}
