import { useMutation, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { FIRST_REMINDER_HOUR, REMINDER_HOURS } from '@/lib/reminder/times';
import { formatHour } from '@/lib/text/format';
import { reminders } from '@/platform/reminders';
import { usePreferences } from '@/stores/preferences';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';
import { Row, RowGroup, SwitchRow } from '../ui/rows';

const remindAt = (reminderHour: number | null): unknown =>
  usePreferences.setState({ reminderHour });

function HourDialog({ current, onClose }: { current: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  function handleChoose(hour: number): void {
    remindAt(hour);
    onClose();
  }
  return (
    <Dialog title={t('reminder.time')} onClose={onClose}>
      <RowGroup>
        {REMINDER_HOURS.map(hour => (
          <Row
            key={hour}
            label={formatHour(hour, locale)}
            current={hour === current}
            onPress={() => handleChoose(hour)}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}

/** The daily card and, where the device can notify, the reminder. */
export function DailySection(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const showsDailyCard = usePreferences(preferences => preferences.showsDailyCard);
  const hour = usePreferences(preferences => preferences.reminderHour);
  const [isChoosing, setIsChoosing] = useState(false);
  // Asked again on each return to the app, which may be from the system's settings.
  const leave = useQuery({
    queryKey: ['reminders-allowed'],
    queryFn: async () => !!(await reminders?.areAllowed()),
    staleTime: 0,
  });
  const asking = useMutation({
    async mutationFn() {
      await reminders?.askLeave();
      if ((await leave.refetch()).data) remindAt(FIRST_REMINDER_HOUR);
    },
  });
  const isBlocked = leave.data === false && (hour !== null || asking.isSuccess || asking.isError);

  function handleReminder(on: boolean): void {
    if (on) return asking.mutate();
    asking.reset();
    remindAt(null);
  }

  return (
    <>
      <RowGroup title={t('settings.dailyTitle')}>
        <SwitchRow
          icon={Sun}
          label={t('settings.daily')}
          detail={t('settings.dailyHint')}
          on={showsDailyCard}
          onChange={on => usePreferences.setState({ showsDailyCard: on })}
        />
        {reminders && (
          <SwitchRow
            icon={Bell}
            label={t('reminder.title')}
            detail={t('reminder.hint')}
            on={hour !== null}
            onChange={handleReminder}
          />
        )}
        {hour !== null && (
          <Row
            icon={Clock}
            label={t('reminder.time')}
            detail={formatHour(hour, locale)}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </RowGroup>
      {reminders && isBlocked && (
        <Notice text={t('reminder.denied')}>
          <Button label={t('form.openSettings')} onPress={reminders.openSettings} />
        </Notice>
      )}
      {isChoosing && hour !== null && (
        <HourDialog current={hour} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
