import type { Person, Relation } from '@palace/domain';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useDragging } from '@/hooks/use-dragging';
import { useIsCramped } from '@/hooks/use-layout';
import { type Move, moved, type Size, type Zoom } from '@/lib/memory/zoom';
import { type Box, layOutTree } from '@/lib/people/tree';
import { textScale } from '@/platform/device';
import { wheelAndKeyProps } from '@/platform/zoom-input';

import { Glass, GlassButton } from '../ui/glass';
import { Heading, Text } from '../ui/text';
import { usePalette } from '../ui/tinted';
import { placed, TreeCardView } from './TreeCardView';

const BUTTON_FACTOR = 1.5;
const MOST_ENLARGED = 2.25;
const LINE_PX = 2.5;
const RING_PX = 7;

interface Props {
  people: Person[];
  relations: Relation[];
  frame: Size;
  onOpen: (personId: string) => void;
}

const overlaps = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The drawing is only as large as the frame: a phone can't hold a picture of a whole large tree. */
export function TreeCanvas({ people, relations, frame, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const button = { iconOnly: useIsCramped(), className: 'px-3' };
  const unit = textScale();
  const { cards, headings, lines, bounds, openingX } = useMemo(
    () => layOutTree(people, relations, frame.width / unit),
    [people, relations, frame.width, unit],
  );
  const sheet = {
    width: Math.max(frame.width, bounds.width * unit),
    height: Math.max(frame.height, bounds.height * unit),
  };
  const fit = Math.min(frame.width / sheet.width, frame.height / sheet.height);
  const middle = { x: bounds.x + bounds.width / 2, y: bounds.y + sheet.height / unit / 2 };
  // It opens at the top, with its text as large as anywhere else.
  const opening = { scale: 1 / fit, x: (middle.x - openingX) * unit, y: sheet.height };
  const [chosen, setChosen] = useState<Zoom>();
  const step = (from: Zoom, how: Move): Zoom => moved(from, how, frame, sheet, MOST_ENLARGED / fit);
  const move = ({ factor, by }: Move): void =>
    setChosen(before => step(step(before ?? opening, {}), { factor, by }));
  const { props: dragProps, isDragging } = useDragging(move);
  const handleOpen = useCallback((id: string) => isDragging() || onOpen(id), [isDragging, onOpen]);

  const zoom = step(chosen ?? opening, {});
  const enlarged = zoom.scale * fit;
  const pixels = enlarged * unit;
  const view = {
    x: middle.x - (frame.width / 2 + zoom.x) / pixels,
    y: middle.y - (frame.height / 2 + zoom.y) / pixels,
    width: frame.width / pixels,
    height: frame.height / pixels,
  };
  const pen = {
    fill: 'none',
    strokeWidth: Math.max(LINE_PX, 1 / pixels),
    strokeLinecap: 'round',
  } as const;
  const transform = [
    { translateX: -view.x * pixels },
    { translateY: -view.y * pixels },
    { scale: enlarged },
  ];
  return (
    <View
      className="flex-1"
      {...wheelAndKeyProps(
        factor => move({ factor }),
        by => move({ by }),
      )}
    >
      <View
        role="group"
        aria-label={t('tree.title')}
        className="flex-1 overflow-hidden web:cursor-grab web:touch-none web:select-none web:overflow-clip"
        {...dragProps}
      >
        <Svg aria-hidden {...frame} viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}>
          <Path {...pen} d={lines.descent} stroke={palette.subtle} />
          <Path {...pen} d={lines.siblings} stroke={palette.subtle} strokeDasharray="2 7" />
          <Path {...pen} d={lines.partners} stroke={palette.primary} />
          {lines.rings.map(({ x, y }) => (
            <Circle key={`${x} ${y}`} cx={x} cy={y} r={RING_PX} fill={palette.primary} />
          ))}
        </Svg>
        <View
          pointerEvents="box-none"
          className="absolute inset-0"
          style={[styles.fromCorner, { transform }]}
        >
          {headings.map(heading => (
            <View key={heading.group} style={placed(heading, unit)}>
              <Heading level={2} size="lead" tone="subtle" className="text-center">
                {t(`tree.${heading.group}`)}
              </Heading>
            </View>
          ))}
          {cards
            .filter(card => overlaps(card, view))
            .map(card => (
              <TreeCardView key={card.person.id} card={card} unit={unit} onOpen={handleOpen} />
            ))}
        </View>
      </View>
      {!chosen && fit < 1 && !button.iconOnly && (
        <Glass
          solid
          pointerEvents="none"
          className="absolute bottom-2 left-2 max-w-[46%] px-3 py-2"
        >
          <Text size="label">{t('tree.dragHint')}</Text>
        </Glass>
      )}
      <Glass solid className="absolute bottom-2 right-2 flex-row p-0.5">
        <GlassButton
          {...button}
          icon={ZoomOut}
          label={t('memory.zoomOut')}
          onPress={() => move({ factor: 1 / BUTTON_FACTOR })}
        />
        <GlassButton
          {...button}
          icon={ZoomIn}
          label={t('memory.zoomIn')}
          onPress={() => move({ factor: BUTTON_FACTOR })}
        />
      </Glass>
    </View>
  );
}

// NativeWind drops the class for this on phones.
const styles = StyleSheet.create({ fromCorner: { transformOrigin: 'top left' } });
