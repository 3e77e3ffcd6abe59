import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import ChevronsRightLeft from 'lucide-react-native/icons/chevrons-right-left';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Lamp from 'lucide-react-native/icons/lamp';
import Laptop from 'lucide-react-native/icons/laptop';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Split from 'lucide-react-native/icons/split';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

// One import each: the package's index would bring every Lucide icon into the bundle.
export const icons = {
  'arrow-down': ArrowDown,
  'arrow-left': ArrowLeft,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  'arrow-up-down': ArrowUpDown,
  bell: Bell,
  'bell-off': BellOff,
  clock: Clock,
  smartphone: Smartphone,
  'book-open': BookOpen,
  calendar: Calendar,
  camera: Camera,
  check: Check,
  'check-check': CheckCheck,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevrons-down-up': ChevronsDownUp,
  'chevrons-left-right': ChevronsLeftRight,
  'chevrons-right-left': ChevronsRightLeft,
  'chevrons-up-down': ChevronsUpDown,
  'circle-alert': CircleAlert,
  'circle-slash': CircleSlash,
  'circle-user': CircleUser,
  'cloud-off': CloudOff,
  download: Download,
  'cloud-upload': CloudUpload,
  ellipsis: Ellipsis,
  'eye-off': EyeOff,
  'file-text': FileText,
  'folder-input': FolderInput,
  'grip-vertical': GripVertical,
  globe: Globe,
  heart: Heart,
  house: House,
  image: Image,
  images: Images,
  info: Info,
  lamp: Lamp,
  laptop: Laptop,
  'list-checks': ListChecks,
  lock: Lock,
  mail: Mail,
  package: Package,
  pencil: Pencil,
  pause: Pause,
  play: Play,
  plus: Plus,
  printer: Printer,
  'refresh-cw': RefreshCw,
  'rotate-ccw': RotateCcw,
  search: Search,
  split: Split,
  'search-x': SearchX,
  settings: Settings,
  share: Share,
  'shield-check': ShieldCheck,
  shirt: Shirt,
  trash: Trash,
  flag: Flag,
  link: Link,
  'message-circle': MessageCircle,
  send: Send,
  users: Users,
  'user-plus': UserPlus,
  x: X,
  'zoom-in': ZoomIn,
  'zoom-out': ZoomOut,
};

export type IconName = keyof typeof icons;
