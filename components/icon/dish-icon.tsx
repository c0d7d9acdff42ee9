import type { LucideIcon } from 'lucide-react-native';
import AppleIcon from 'lucide-react-native/icons/apple';
import BeanIcon from 'lucide-react-native/icons/bean';
import BeefIcon from 'lucide-react-native/icons/beef';
import CakeSliceIcon from 'lucide-react-native/icons/cake-slice';
import CarrotIcon from 'lucide-react-native/icons/carrot';
import CheeseIcon from 'lucide-react-native/icons/cheese';
import CherryIcon from 'lucide-react-native/icons/cherry';
import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import DrumstickIcon from 'lucide-react-native/icons/drumstick';
import EggIcon from 'lucide-react-native/icons/egg';
import HamIcon from 'lucide-react-native/icons/ham';
import LeafyGreenIcon from 'lucide-react-native/icons/leafy-green';
import SaladIcon from 'lucide-react-native/icons/salad';
import WheatIcon from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';
import type { DishIcon as DishIconName } from '@/lib/model';

/** A Lucide icon, or path data on Lucide's 24-point grid. SF Symbols has almost no food, so iOS uses these too. */
const DISH_GLYPHS: Record<DishIconName, LucideIcon | string> = {
  turkey:
    'M2 20h20M4 20C1.5 13 5 7 11 7c1.3 0 2.5.3 3.5.7M18.3 13.5c.9 2 1.1 4.2.7 6.5M17.5 10c-2-1.7-5.8-1-7.5 1a3.3 3.3 0 0 0 3.5 5.3c2.8-.8 5.3-4.6 4-6.3zM17.5 10l2.7-3.2M20.2 6.8c-2.4-.8-.2-3.6 0 0 3.4-.4 1.2 2.4 0 0z',
  chicken: DrumstickIcon,
  ham: HamIcon,
  beef: BeefIcon,
  pork: 'M7 6h11c2.2 0 4 2.7 4 6s-1.8 6-4 6H7M7 6a5 6 0 1 0 0 12A5 6 0 1 0 7 6zM7 10.5a1.2 1.5 0 1 0 0 3 1.2 1.5 0 1 0 0-3zM14 6c3.5 2.5 3.5 9.5 0 12',
  lamb: 'M7 8.5a2.5 2.5 0 0 1 2-4 3.4 3.4 0 0 1 6 0 2.5 2.5 0 0 1 2 4c-1.3 1.5-3.7 1.5-5 .3-1.3 1.2-3.7 1.2-5-.3zM7 9v5c0 4 2 7 5 7s5-3 5-7V9M6.5 7.5C4 8 2.5 9.5 2 12c2.2.5 4 0 5-1.5M17.5 7.5C20 8 21.5 9.5 22 12c-2.2.5-4 0-5-1.5M10 13.5h.01M14 13.5h.01M11 17.5h2',
  potato:
    'M19.5 4.8c2.7 2.7 1.8 7.5-2 11.7S8 22 5 19.2c-2.7-2.6-2-6.7.8-9.2 1.7-1.5 2.7-2.3 4-3.8 2.7-3 7.2-3.9 9.7-1.4zM15.5 8h.01M8.5 14.5h.01M14 13.5h.01M11.5 17h.01',
  carrot: CarrotIcon,
  bean: BeanIcon,
  greens: LeafyGreenIcon,
  sprouts:
    'M12 3a8.5 8.5 0 1 0 0 17 8.5 8.5 0 1 0 0-17zM4.5 7.5C10 8.5 13 13 12 20M19.5 7.5c-4 .7-6.7 3-8 6M8.5 8.5C9 6 10 4.2 12 3M12 20v2',
  corn: 'M8 12V8c0-3.5 1.8-6 4-6s4 2.5 4 6v4M8.3 7h7.4M8 11h8M12 2v15M12 22c-5 0-6.5-5-8.5-11C9 11.5 12 16 12 22c0-6 3-10.5 8.5-11-2 6-3.5 11-8.5 11z',
  mushroom:
    'M12 3C6.5 3 3 7 3 11a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2c0-4-3.5-8-9-8zM9.5 13l-.8 5.5A2.2 2.2 0 0 0 11 21h2a2.2 2.2 0 0 0 2.3-2.5L14.5 13M8.5 9h.01M12.5 6.8h.01M16 9.5h.01',
  squash:
    'M12 7c-2.2 0-4 3-4 7s1.8 7 4 7 4-3 4-7-1.8-7-4-7zM10 8C6 6 2 8.5 2 14s4 8 8 6M14 8c4-2 8 .5 8 6s-4 8-8 6M12 7c0-2 .7-3.3 2.5-4',
  grain: WheatIcon,
  casserole:
    'M2 12h20M4 12v5a3 3 0 0 0 3 3h10a3 3 0 0 0 3-3v-5M8 8c-1-1.5 1-2.5 0-4M12 8c-1-1.5 1-2.5 0-4M16 8c-1-1.5 1-2.5 0-4M9 16h6',
  pot: CookingPotIcon,
  salad: SaladIcon,
  bread: 'M2 14c0-4.5 4.5-8 10-8s10 3.5 10 8v1a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3zM7 7.2l1.5 4.3M11.5 6l1.3 5M16 6.8l1 4.5',
  gravy:
    'M2 8c3 0 4.5 2.5 8 2.5 3 0 5-1.5 8-1.5 0 5-2.5 8-7 8S4 13 2 8zM18 9c1-2.5 4-2 4 .8 0 2.2-2.5 3.7-5.2 3.9M9.5 17 8 20M12.5 17l1.5 3M6 20h10M11 7c-1-1.5 1-2.5 0-4',
  berries: CherryIcon,
  apple: AppleIcon,
  egg: EggIcon,
  cheese: CheeseIcon,
  sausage:
    'M18 5a3 3 0 0 0-3 3 7 7 0 0 1-7 7 3 3 0 0 0 0 6A13 13 0 0 0 21 8a3 3 0 0 0-3-3zM18 5l-1.5-2.5h3zM5 18l-2.5-1.5v3zM13 13l2 2M14.7 10l2.5.8M10 14.7l.8 2.5',
  pie: 'M3.5 12C4.5 7.5 8 5 12 5s7.5 2.5 8.5 7M2 13c1.3-1.5 2.7-1.5 4 0s2.7 1.5 4 0 2.7-1.5 4 0 2.7 1.5 4 0 2.7-1.5 4 0M4 13l1.5 5.5A2 2 0 0 0 7.5 20h9a2 2 0 0 0 2-1.5L20 13M9 8.5l-.4.8M12 8v1M15 8.5l.4.8',
  cake: CakeSliceIcon,
  plate: 'M2 19h20M4 15.5a8 8 0 0 1 16 0zM12 7.5V5M10 4.5h4',
};

type DishIconProps = { name: DishIconName; size?: number; color?: ColorName };

export function DishIcon({ name, size = 24, color = 'accent' }: DishIconProps): ReactElement {
  const { colors } = useTheme();
  const DishGlyph = DISH_GLYPHS[name];
  return (
    <View aria-hidden>
      {typeof DishGlyph === 'string' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
          <Path d={DishGlyph} stroke={colors[color]} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
        </Svg>
      ) : (
        <DishGlyph size={size} color={colors[color]} />
      )}
    </View>
  );
}
