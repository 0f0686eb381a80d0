import type { Memory } from '@palace/domain';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fingersOf } from '@/hooks/use-dragging';
import { useIsCramped } from '@/hooks/use-layout';
import { type Move, moved, moveOfFingers, sizeIn, WHOLE } from '@/lib/memory/zoom';
import { wheelAndKeyProps } from '@/platform/zoom-input';
import type { Point } from '@/platform/zoom-types';

import { Glass, GlassButton } from '../ui/glass';
import { Tinted } from '../ui/tinted';
import { Photo } from './Photo';

const BUTTON_FACTOR = 2;

interface Props {
  memory: Memory;
  label: string;
  onClose: () => void;
}

/** The photo over the whole screen, to pinch and drag. The buttons do the same for one finger. */
export function ZoomView({ memory, label, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const button = { iconOnly: useIsCramped(), className: 'shrink px-4' };
  const [zoom, setZoom] = useState(WHOLE);
  const fingers = useRef<Point[]>([]);
  const move = (how: Move): void => setZoom(before => moved(before, how, frame, memory));

  function handleFingersChange(event: GestureResponderEvent): void {
    fingers.current = fingersOf(event);
  }

  function handleFingersMove(event: GestureResponderEvent): void {
    move(moveOfFingers(fingers.current, fingersOf(event)));
    handleFingersChange(event);
  }

  // The window may have been turned since the last move.
  const { scale, x, y } = moved(zoom, {}, frame, memory);
  const size = sizeIn(frame, memory, scale);
  const corner = {
    left: x + (frame.width - size.width) / 2,
    top: y + (frame.height - size.height) / 2,
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <Tinted
        className="flex-1"
        {...wheelAndKeyProps(
          (factor, at) => move({ factor, at }),
          by => move({ by }),
        )}
      >
        <View
          className="flex-1 overflow-hidden bg-stage web:cursor-grab web:touch-none web:select-none"
          onStartShouldSetResponder={() => true}
          onResponderStart={handleFingersChange}
          onResponderEnd={handleFingersChange}
          onResponderMove={handleFingersMove}
        >
          <View pointerEvents="none" className="absolute" style={{ ...size, ...corner }}>
            <Photo
              whole
              memoryId={memory.id}
              version={memory.pictureVersion}
              size="full"
              label={label}
              className="flex-1"
            />
          </View>
        </View>
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 items-center p-4"
          style={{ bottom: insets.bottom }}
        >
          <Glass className="max-w-full flex-row p-1">
            <GlassButton
              {...button}
              icon={ZoomIn}
              label={t('memory.zoomIn')}
              onPress={() => move({ factor: BUTTON_FACTOR })}
            />
            <GlassButton
              {...button}
              icon={ZoomOut}
              label={t('memory.zoomOut')}
              onPress={() => move({ factor: 1 / BUTTON_FACTOR })}
            />
            <GlassButton {...button} icon={X} label={t('common.close')} onPress={onClose} />
          </Glass>
        </View>
      </Tinted>
    </Modal>
  );
}
