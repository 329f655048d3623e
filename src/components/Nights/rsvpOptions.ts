import type {ColorName, Tone} from '../../theme/colors';
import type {IconName} from '../shared';

export const RSVP_OPTIONS: {
  rsvp: 'going' | 'maybe' | 'cant';
  icon: IconName;
  tone: Tone;
  barColor: ColorName;
}[] = [
  {rsvp: 'going', icon: 'check', tone: 'accent', barColor: 'accent'},
  {rsvp: 'maybe', icon: 'question', tone: 'warning', barColor: 'warningFill'},
  {rsvp: 'cant', icon: 'xmark', tone: 'danger', barColor: 'danger'},
];
