import { type LegacyPlanInput, MOST_HEIRS } from '@palace/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '../account/EmailField';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

export function HeirFields({ form }: { form: UseFormReturn<LegacyPlanInput> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const emails = useWatch({ control, name: 'heirEmails' });

  // A field array needs objects, and these are plain addresses, so the form is given the new list whole.
  const rearrange = (heirEmails: string[]): void =>
    form.reset({ ...form.getValues(), heirEmails }, { keepDefaultValues: true });
  const without = (index: number): string[] => emails.filter((_, at) => at !== index);
  const movedUp = (index: number): string[] => [
    ...emails.slice(0, index - 1),
    emails[index],
    ...without(index).slice(index - 1),
  ];

  function renderHeir(_: string, index: number): ReactElement {
    const label = index ? t('legacy.heir', { place: index + 1 }) : t('legacy.firstHeir');
    return (
      <View key={index} className="gap-1">
        <EmailField
          control={control}
          name={`heirEmails.${index}`}
          label={label}
          autoComplete="off"
          enterKeyHint="done"
        />
        {emails.length > 1 && (
          <View className="-mr-3 flex-row flex-wrap justify-end">
            {index > 0 && (
              <Button
                kind="plain"
                icon={ArrowUp}
                label={t('build.moveUp')}
                name={`${t('build.moveUp')}: ${label}`}
                onPress={() => rearrange(movedUp(index))}
              />
            )}
            <Button
              kind="plain"
              icon={X}
              label={t('common.remove')}
              name={`${t('common.remove')}: ${label}`}
              onPress={() => rearrange(without(index))}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      {emails.map(renderHeir)}
      {emails.length < MOST_HEIRS ? (
        <Button
          kind="soft"
          icon={Plus}
          label={t('legacy.addHeir')}
          onPress={() => rearrange([...emails, ''])}
          className="self-start"
        />
      ) : (
        <Text tone="subtle">{t('legacy.mostHeirs', { most: MOST_HEIRS })}</Text>
      )}
    </>
  );
}
