import {faApple} from '@fortawesome/free-brands-svg-icons/faApple';
import {faLyft} from '@fortawesome/free-brands-svg-icons/faLyft';
import {faUber} from '@fortawesome/free-brands-svg-icons/faUber';
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faBed} from '@fortawesome/free-solid-svg-icons/faBed';
import {faBeerMugEmpty} from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faCar} from '@fortawesome/free-solid-svg-icons/faCar';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCircleMinus} from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faCompass} from '@fortawesome/free-solid-svg-icons/faCompass';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {faDiamondTurnRight} from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import {faDivide} from '@fortawesome/free-solid-svg-icons/faDivide';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faGlassWater} from '@fortawesome/free-solid-svg-icons/faGlassWater';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faInbox} from '@fortawesome/free-solid-svg-icons/faInbox';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faList} from '@fortawesome/free-solid-svg-icons/faList';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faMapLocationDot} from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faMartiniGlassCitrus} from '@fortawesome/free-solid-svg-icons/faMartiniGlassCitrus';
import {faMasksTheater} from '@fortawesome/free-solid-svg-icons/faMasksTheater';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faMugSaucer} from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPersonRunning} from '@fortawesome/free-solid-svg-icons/faPersonRunning';
import {faPhone} from '@fortawesome/free-solid-svg-icons/faPhone';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faQuestion} from '@fortawesome/free-solid-svg-icons/faQuestion';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faScissors} from '@fortawesome/free-solid-svg-icons/faScissors';
import {faShieldHeart} from '@fortawesome/free-solid-svg-icons/faShieldHeart';
import {faTaxi} from '@fortawesome/free-solid-svg-icons/faTaxi';
import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {faTrainSubway} from '@fortawesome/free-solid-svg-icons/faTrainSubway';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {faUtensils} from '@fortawesome/free-solid-svg-icons/faUtensils';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';

/** Icons are imported by path, because the package roots add 1.6 MB to the bundle. */
export const ICONS = {
  apple: faApple,
  arrowDown: faArrowDown,
  arrowRight: faArrowRight,
  arrowUp: faArrowUp,
  arrowUpFromBracket: faArrowUpFromBracket,
  arrowUpRightFromSquare: faArrowUpRightFromSquare,
  ban: faBan,
  bed: faBed,
  beerMugEmpty: faBeerMugEmpty,
  bell: faBell,
  bolt: faBolt,
  calendarDays: faCalendarDays,
  calendarPlus: faCalendarPlus,
  camera: faCamera,
  car: faCar,
  chartSimple: faChartSimple,
  check: faCheck,
  chevronDown: faChevronDown,
  chevronLeft: faChevronLeft,
  chevronRight: faChevronRight,
  circleCheck: faCircleCheck,
  circleExclamation: faCircleExclamation,
  circleHalfStroke: faCircleHalfStroke,
  circleInfo: faCircleInfo,
  circleMinus: faCircleMinus,
  circlePlus: faCirclePlus,
  city: faCity,
  clock: faClock,
  cloudArrowUp: faCloudArrowUp,
  comment: faComment,
  compass: faCompass,
  copy: faCopy,
  crown: faCrown,
  diamondTurnRight: faDiamondTurnRight,
  divide: faDivide,
  download: faDownload,
  ellipsis: faEllipsis,
  envelope: faEnvelope,
  fileLines: faFileLines,
  flag: faFlag,
  flagCheckered: faFlagCheckered,
  gift: faGift,
  glassWater: faGlassWater,
  house: faHouse,
  image: faImage,
  inbox: faInbox,
  language: faLanguage,
  link: faLink,
  list: faList,
  listCheck: faListCheck,
  locationArrow: faLocationArrow,
  locationDot: faLocationDot,
  lock: faLock,
  lyft: faLyft,
  magnifyingGlass: faMagnifyingGlass,
  mapLocationDot: faMapLocationDot,
  martiniGlass: faMartiniGlass,
  martiniGlassCitrus: faMartiniGlassCitrus,
  masksTheater: faMasksTheater,
  minus: faMinus,
  moon: faMoon,
  mugSaucer: faMugSaucer,
  music: faMusic,
  pen: faPen,
  personRunning: faPersonRunning,
  phone: faPhone,
  play: faPlay,
  plus: faPlus,
  question: faQuestion,
  receipt: faReceipt,
  rightFromBracket: faRightFromBracket,
  rotateLeft: faRotateLeft,
  rotateRight: faRotateRight,
  scissors: faScissors,
  shieldHeart: faShieldHeart,
  taxi: faTaxi,
  ticket: faTicket,
  trainSubway: faTrainSubway,
  trash: faTrash,
  triangleExclamation: faTriangleExclamation,
  uber: faUber,
  user: faUser,
  userGroup: faUserGroup,
  userMinus: faUserMinus,
  userPlus: faUserPlus,
  utensils: faUtensils,
  wallet: faWallet,
  xmark: faXmark,
};

export type IconName = keyof typeof ICONS;
