import type { Verification } from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../ui/rows';

export function VerifierRows({ verifications }: { verifications: Verification[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('verifier.listTitle')}>
      {verifications.map(({ id, ownerName, palaceName, status }) => (
        <Row
          key={id}
          icon={HeartHandshake}
          label={ownerName}
          detail={
            status === 'confirmed' ? `${palaceName} · ${t('legacy.status.confirmed')}` : palaceName
          }
          onPress={() => navigation.navigate('Verifier', { planId: id })}
        />
      ))}
    </RowGroup>
  );
}
