import type {CityId} from '@nightjar/domain';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {QuickWindow} from '../utils/getWindowStart';

export type TabParamList = {
  Nights: undefined;
  Profile: undefined;
};

interface NightPrefill {
  city?: CityId;
  title?: string;
  /** A window, or epoch milliseconds. */
  start?: QuickWindow | number;
  inviteeIds?: string[];
}

type NightParams = {nightId: string};

export type StackParamList = {
  Welcome: undefined;
  SignIn: {birthDate: string};
  /** `code` comes from a link; `birthDate` from the form, and allows a resend. */
  Code: {email: string; code?: string; birthDate?: string};
  AccountSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  CreateNight: NightPrefill;
  EditNight: NightParams;
  /** `isInviting` opens the invite sheet on arrival. */
  NightDetail: NightParams & {isInviting?: boolean};
  Crew: NightParams;
  InviteInbox: undefined;
  Bills: NightParams;
  BillEditor: NightParams & ({billId: string} | {mode: 'itemised' | 'equal'});
  Bill: NightParams & {billId: string};
  SettleUp: NightParams;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
