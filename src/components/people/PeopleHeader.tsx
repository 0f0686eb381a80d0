import type { Palace } from '@palace/domain';
import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCramped, useIsWide } from '@/hooks/use-layout';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row, RowGroup } from '../ui/rows';
import { Heading } from '../ui/text';
import { ViewSwitch } from './ViewSwitch';

export type PeopleView = 'tree' | 'list';

interface PalaceProps {
  palaces: Palace[];
  palace: Palace;
  onPalace: (id: string) => void;
}

/** Nothing for someone who owns just one. */
export function PalaceChoice({ palaces, palace, onPalace }: PalaceProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (palaces.length < 2) return null;
  return (
    <>
      <Button
        kind="plain"
        icon={ChevronDown}
        label={palace.name}
        name={`${palace.name}, ${t('people.choosePalace')}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('people.choosePalace')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {palaces.map(({ id, name }) => (
              <Row
                key={id}
                label={name}
                current={id === palace.id}
                onPress={() => {
                  setIsOpen(false);
                  onPalace(id);
                }}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}

interface Props extends PalaceProps {
  view: PeopleView;
  onView: (view: PeopleView) => void;
  onAdd: () => void;
}

export function PeopleHeader({ view, onView, onAdd, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  return (
    <View
      className={clsx(
        'w-full max-w-reading gap-4 self-center px-5 pb-4 pt-8',
        isWide && 'flex-row items-center gap-4',
      )}
    >
      <View
        className={clsx(
          'flex-row flex-wrap items-center gap-x-3',
          isWide ? 'flex-1' : 'justify-between',
        )}
      >
        <Heading level={1}>{t('tabs.People')}</Heading>
        <PalaceChoice {...choice} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <ViewSwitch
          label={t('tree.title')}
          views={{ tree: t('tree.asTree'), list: t('walk.list') }}
          chosen={view}
          onChoose={onView}
        />
        <Button
          icon={UserPlus}
          iconOnly={isCramped}
          label={t('people.add')}
          onPress={onAdd}
          className="grow"
        />
      </View>
    </View>
  );
}
