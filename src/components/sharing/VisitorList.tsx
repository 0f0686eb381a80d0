import type { Access } from '@palace/domain';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVisitorText } from '@/hooks/use-visitor-text';

import { InfoRow, Row, RowGroup } from '../ui/rows';
import { Section } from '../ui/section';

interface Props {
  visitors: Access[];
  onOpen: (access: Access) => void;
}

export function VisitorList({ visitors, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const describe = useVisitorText();

  function renderVisitor(access: Access): ReactElement {
    const { name, state } = describe(access);
    const invitedBy = access.email ? Mail : QrCode;
    return (
      <Row
        key={access.id}
        icon={access.status === 'accepted' ? UserRound : invitedBy}
        label={name}
        detail={`${t(`role.${access.role}`)} · ${state}`}
        onPress={() => onOpen(access)}
      />
    );
  }

  return (
    <Section title={t('access.list')}>
      <RowGroup>
        {visitors.length === 0 && (
          <InfoRow icon={Lock} label={t('access.private')} detail={t('access.nobody')} />
        )}
        {visitors.map(renderVisitor)}
      </RowGroup>
    </Section>
  );
}
