import type { VisitorRole } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tick } from '../ui/tick';
import { Choice } from '../ui/choice';
import { Text } from '../ui/text';

const LEAST_FIRST: VisitorRole[] = ['viewer', 'contributor'];

interface Props {
  role: VisitorRole;
  onChange: (role: VisitorRole) => void;
}

export function RolePicker({ role, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('access.mayDo')} className="gap-2">
      <Text bold>{t('access.mayDo')}</Text>
      {LEAST_FIRST.map(each => (
        <Choice
          key={each}
          label={`${t(`role.${each}`)}, ${t(`role.they.${each}`)}`}
          chosen={each === role}
          onChoose={() => onChange(each)}
          className="flex-row items-center gap-3 p-3"
        >
          <Tick on={each === role} />
          <View className="flex-1">
            <Text bold>{t(`role.${each}`)}</Text>
            <Text>{t(`role.they.${each}`)}</Text>
          </View>
        </Choice>
      ))}
    </View>
  );
}
