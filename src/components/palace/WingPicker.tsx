import { WING_THEMES, type WingTheme } from '@palace/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWingTexts } from '@/hooks/use-language';
import { useIsCramped } from '@/hooks/use-layout';

import { Choice } from '../ui/choice';
import { Grid } from '../ui/grid';
import { Text } from '../ui/text';
import { Tick } from '../ui/tick';
import { Tinted } from '../ui/tinted';
import { WingPicture } from './WingPicture';

interface Props {
  label: string;
  theme: WingTheme;
  onChange: (theme: WingTheme) => void;
  columns: number;
}

export function WingPicker({ label, theme: chosen, onChange, columns }: Props): ReactElement {
  const texts = useWingTexts();
  const isStacked = useIsCramped() || columns > 1;
  return (
    <Grid role="radiogroup" aria-label={label} columns={columns}>
      {WING_THEMES.map(theme => (
        <Tinted key={theme} theme={theme} className="grow">
          <Choice
            label={`${texts[theme].name}, ${texts[theme].blurb}`}
            chosen={theme === chosen}
            onChoose={() => onChange(theme)}
            className={isStacked ? 'grow' : 'min-h-28 flex-row'}
          >
            <WingPicture theme={theme} className={isStacked ? 'aspect-[8/5]' : 'w-2/5'} />
            <View className={isStacked ? 'gap-0.5 px-4 py-3' : 'flex-1 justify-center gap-0.5 p-3'}>
              <Text bold size={isStacked ? 'lead' : 'body'}>
                {texts[theme].name}
              </Text>
              <Text size="label" tone="subtle">
                {texts[theme].blurb}
              </Text>
            </View>
            <View className="absolute left-2 top-2">
              <Tick on={theme === chosen} />
            </View>
          </Choice>
        </Tinted>
      ))}
    </Grid>
  );
}
