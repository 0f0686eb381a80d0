import { DISPLAY_FORMS, type DisplayForm, type Memory } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCramped } from '@/hooks/use-layout';

import { FormSample } from '../memory/FormSample';
import { Photo } from '../memory/Photo';
import { Choice } from '../ui/choice';
import { Dialog } from '../ui/dialog';
import { Grid } from '../ui/grid';
import { ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props {
  chosen: Memory[];
  error: unknown;
  onChoose: (form: DisplayForm) => void;
  onClose: () => void;
}

export function FormDialog({ chosen, error, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ id, pictureVersion }] = chosen;
  return (
    <Dialog title={t('form.shownAs')} onClose={onClose}>
      <Grid role="radiogroup" aria-label={t('form.shownAs')} columns={useIsCramped() ? 1 : 2}>
        {DISPLAY_FORMS.map(form => (
          <Choice
            key={form}
            label={t(`displayForm.${form}`)}
            chosen={chosen.every(({ displayForm }) => displayForm === form)}
            onChoose={() => onChoose(form)}
            className="grow items-center gap-2 p-4"
          >
            <FormSample form={form}>
              <Photo memoryId={id} version={pictureVersion} size="wall" className="h-full w-full" />
            </FormSample>
            <Text size="label">{t(`displayForm.${form}`)}</Text>
          </Choice>
        ))}
      </Grid>
      <ProblemNotice error={error} />
    </Dialog>
  );
}
