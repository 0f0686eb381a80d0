import { zodResolver } from '@hookform/resolvers/zod';
import { NAME_MAX_CHARS, palaceInput, WING_THEMES } from '@palace/domain';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WingPicker } from '@/components/palace/WingPicker';
import { QueueStatus } from '@/components/queue/QueueStatus';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Grid } from '@/components/ui/grid';
import { ProblemNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { useIsWide, useTextWidth } from '@/hooks/use-layout';
import { useUser } from '@/hooks/use-user';
import { createPalace } from '@/lib/api/building';
import { roomsOf } from '@/lib/palace/sites';

const WING_CARD_MIN_PX = 240;

export function CreatePalaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isFirstScreen = useRoute().name !== 'NewPalace';
  const isWide = useIsWide();
  const textWidth = useTextWidth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(palaceInput),
    defaultValues: { name: '', displayName: user.displayName, theme: WING_THEMES[0] },
  });
  const theme = useController({ control, name: 'theme' }).field;
  const creating = useMutation({
    mutationFn: createPalace,
    onSuccess(palace) {
      const go = isFirstScreen ? StackActions.push : StackActions.replace;
      navigation.dispatch(go('Room', { roomId: roomsOf(palace.wings[0])[0].id }));
    },
  });

  const footer = (
    <>
      <ProblemNotice error={creating.error} />
      <Button
        label={t('create.submit')}
        busy={creating.isPending}
        onPress={handleSubmit(input => creating.mutate(input))}
        className={isWide ? 'min-w-80 self-end' : undefined}
      />
    </>
  );
  return (
    <Page
      wide
      title={t('create.title')}
      intro={isFirstScreen ? t('visiting.noNeed', { email: user.email }) : undefined}
      footer={footer}
      onBack={isFirstScreen ? undefined : navigation.goBack}
    >
      {isFirstScreen && <QueueStatus solid className="items-start" />}
      <Grid columns={isWide ? 2 : 1}>
        <Field
          control={control}
          name="name"
          label={t('create.name')}
          placeholder={t('create.nameExample')}
          maxChars={NAME_MAX_CHARS}
        />
        <Field
          control={control}
          name="displayName"
          label={t('create.yourName')}
          hint={t('settings.nameHint')}
          autoComplete="name"
          maxChars={NAME_MAX_CHARS}
        />
      </Grid>
      <Section title={t('create.firstWing')} intro={t('create.firstWingHint')}>
        <WingPicker
          label={t('create.firstWing')}
          theme={theme.value}
          onChange={theme.onChange}
          columns={
            isWide ? Math.min(WING_THEMES.length, Math.floor(textWidth / WING_CARD_MIN_PX)) : 1
          }
        />
      </Section>
      {isFirstScreen && (
        <Button
          kind="plain"
          icon={Settings}
          label={t('tabs.Settings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          className="self-center"
        />
      )}
    </Page>
  );
}
