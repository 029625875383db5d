// Imported one by one: Metro would bundle the whole set from the package's index.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Minus from 'lucide-react-native/icons/minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  alert: CircleAlert,
  back: ChevronLeft,
  bell: Bell,
  book: BookOpen,
  calendar: Calendar,
  chart: ChartNoAxesColumn,
  check: Check,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  compare: Columns2,
  done: CircleCheck,
  download: Download,
  edit: Pencil,
  expand: ChevronDown,
  external: ExternalLink,
  forward: ChevronRight,
  hide: EyeOff,
  hint: Lightbulb,
  home: House,
  info: Info,
  key: KeyRound,
  listen: Headphones,
  lock: Lock,
  minus: Minus,
  offline: CloudOff,
  play: Play,
  practice: Target,
  refresh: RotateCw,
  search: Search,
  settings: Settings2,
  show: Eye,
  signOut: LogOut,
  skip: SkipForward,
  speaker: Volume2,
  stop: Square,
  streak: Flame,
  submit: ArrowRight,
  translate: Languages,
  trash: Trash,
  undo: Undo2,
  upload: CloudUpload,
  vacation: TreePalm,
  warning: TriangleAlert,
  write: PenLine,
};

export type IconName = keyof typeof ICONS;
