import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { reachOf } from '@/lib/sharing/link-reach';

import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { ShareLink } from './ShareLink';

const QR_PX = 240;
/** Scanners need a white margin, also in the dark. */
const QR_MARGIN_PX = 26;

interface Props {
  link: string;
  /** With none, the link is for anyone, and is drawn as a QR code. */
  email: string | null;
  roomTitle: string;
}

export function InvitationLink({ link, email, roomTitle }: Props): ReactElement {
  const { t } = useTranslation();
  const reach = reachOf(link);
  return (
    <View className="gap-3">
      {reach && <Notice alarming={reach === 'computer'} text={t(`access.reach.${reach}`)} />}
      {!email && (
        <View
          accessible
          role="img"
          aria-label={t('access.qr')}
          className="self-center overflow-hidden rounded-button border border-border"
        >
          <QRCode value={link} size={QR_PX} quietZone={QR_MARGIN_PX} />
        </View>
      )}
      <Text>{email ? t('access.onlyFor', { email }) : t('access.scan')}</Text>
      <ShareLink link={link} message={t('access.message', { room: roomTitle })} />
    </View>
  );
}
