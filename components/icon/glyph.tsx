import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleMinusIcon from 'lucide-react-native/icons/circle-minus';
import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import ClockIcon from 'lucide-react-native/icons/clock';
import ClockArrowUpIcon from 'lucide-react-native/icons/clock-arrow-up';
import CloudIcon from 'lucide-react-native/icons/cloud';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ConciergeBellIcon from 'lucide-react-native/icons/concierge-bell';
import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import CopyIcon from 'lucide-react-native/icons/copy';
import DownloadIcon from 'lucide-react-native/icons/download';
import DropletIcon from 'lucide-react-native/icons/droplet';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FanIcon from 'lucide-react-native/icons/fan';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlameIcon from 'lucide-react-native/icons/flame';
import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import HandIcon from 'lucide-react-native/icons/hand';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import InfoIcon from 'lucide-react-native/icons/info';
import LayersIcon from 'lucide-react-native/icons/layers';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import LinkIcon from 'lucide-react-native/icons/link';
import ListIcon from 'lucide-react-native/icons/list';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MicrowaveIcon from 'lucide-react-native/icons/microwave';
import MoonIcon from 'lucide-react-native/icons/moon';
import PackageIcon from 'lucide-react-native/icons/package';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import PowerIcon from 'lucide-react-native/icons/power';
import RefrigeratorIcon from 'lucide-react-native/icons/refrigerator';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShoppingBasketIcon from 'lucide-react-native/icons/shopping-basket';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import SquareIcon from 'lucide-react-native/icons/square';
import SunIcon from 'lucide-react-native/icons/sun';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import TextAlignStartIcon from 'lucide-react-native/icons/text-align-start';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrashIcon from 'lucide-react-native/icons/trash';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UserIcon from 'lucide-react-native/icons/user';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import WatchIcon from 'lucide-react-native/icons/watch';
import WeightIcon from 'lucide-react-native/icons/weight';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

const LUCIDE_ICONS = {
  back: ChevronLeftIcon,
  chevronRight: ChevronRightIcon,
  chevronDown: ChevronDownIcon,
  chevronUp: ChevronUpIcon,
  close: XIcon,
  more: EllipsisIcon,
  dinner: UtensilsIcon,
  templates: BookOpenIcon,
  settings: SettingsIcon,
  flame: FlameIcon,
  stovetop: CookingPotIcon,
  hand: HandIcon,
  fridge: RefrigeratorIcon,
  airFryer: FanIcon,
  microwave: MicrowaveIcon,
  thermometer: ThermometerIcon,
  timer: TimerIcon,
  clock: ClockIcon,
  pushBack: ClockArrowUpIcon,
  hourglass: HourglassIcon,
  bell: BellIcon,
  bellRing: BellRingIcon,
  bellOff: BellOffIcon,
  snowflake: SnowflakeIcon,
  water: DropletIcon,
  moon: MoonIcon,
  sun: SunIcon,
  appearance: SunMoonIcon,
  basket: ShoppingBasketIcon,
  share: ShareIcon,
  lock: LockIcon,
  unlock: LockOpenIcon,
  user: UserIcon,
  users: UsersIcon,
  addUser: UserPlusIcon,
  link: LinkIcon,
  cloud: CloudIcon,
  cloudOff: CloudOffIcon,
  offline: WifiOffIcon,
  watch: WatchIcon,
  phone: SmartphoneIcon,
  image: ImageIcon,
  pdf: FileTextIcon,
  text: TextAlignStartIcon,
  list: ListIcon,
  undo: Undo2Icon,
  retry: RotateCwIcon,
  pause: PauseIcon,
  play: PlayIcon,
  stop: SquareIcon,
  power: PowerIcon,
  plus: PlusIcon,
  plusCircle: CirclePlusIcon,
  minusCircle: CircleMinusIcon,
  trash: TrashIcon,
  copy: CopyIcon,
  paste: ClipboardPasteIcon,
  import: DownloadIcon,
  edit: PencilIcon,
  drag: GripVerticalIcon,
  arrowRight: ArrowRightIcon,
  arrowUp: ArrowUpIcon,
  arrowDown: ArrowDownIcon,
  search: SearchIcon,
  check: CheckIcon,
  checkCircle: CircleCheckIcon,
  circle: CircleIcon,
  alert: TriangleAlertIcon,
  error: CircleAlertIcon,
  info: InfoIcon,
  tip: LightbulbIcon,
  calendar: CalendarIcon,
  timeline: CalendarClockIcon,
  sparkles: SparklesIcon,
  sound: Volume2Icon,
  weight: WeightIcon,
  serve: ConciergeBellIcon,
  leftovers: PackageIcon,
  courses: LayersIcon,
  bookmark: BookmarkIcon,
  eyeOff: EyeOffIcon,
  leave: LogOutIcon,
  shield: ShieldCheckIcon,
};

export type IconName = keyof typeof LUCIDE_ICONS;
export type GlyphProps = { name: IconName; size: number; color: string };

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  const LucideIcon = LUCIDE_ICONS[name];
  return <LucideIcon size={size} color={color} strokeWidth={2.25} />;
}
