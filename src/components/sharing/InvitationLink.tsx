import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { reachOf } from '@/lib/sharing/link-reach';
import { HAS_SHARE_SHEET, shareLink } from '@/platform/share';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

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
  const sharing = useMutation({
    mutationFn: () => shareLink(link, t('access.message', { room: roomTitle })),
  });
  const copying = sharing.isSuccess
    ? { icon: Check, label: t('access.copied') }
    : { icon: Copy, label: t('access.copy') };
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
      <Text selectable tone="subtle" className="rounded-field border border-border bg-card p-3">
        {link}
      </Text>
      {sharing.isError && <Notice alarming text={t('access.notShared')} />}
      <Button
        {...(HAS_SHARE_SHEET ? { icon: Share2, label: t('access.share') } : copying)}
        onPress={sharing.mutate}
      />
    </View>
  );
}
