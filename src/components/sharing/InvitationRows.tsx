import type { Invitation } from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudience } from '@/hooks/use-audience';

import { Row, RowGroup } from '../ui/rows';

/** One row for each palace, however many of its rooms are offered. */
export function InvitationRows({ invitations }: { invitations: Invitation[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { few } = useAudience();

  function renderPalace(palaceId: string): ReactElement {
    const offered = invitations.filter(each => each.palaceId === palaceId);
    const [{ id, inviterName, palaceName, isExpired }] = offered;
    const rooms = few(offered.map(({ roomTitle }) => roomTitle));
    return (
      <Row
        key={palaceId}
        icon={MailOpen}
        label={t('invitation.rowFrom', { name: inviterName })}
        detail={`${palaceName} · ${isExpired ? t('access.state.expired') : rooms}`}
        onPress={() => navigation.navigate('Invitation', { inviteId: id })}
      />
    );
  }

  return (
    <RowGroup title={t('invitation.waiting')}>
      {[...new Set(invitations.map(({ palaceId }) => palaceId))].map(renderPalace)}
    </RowGroup>
  );
}
