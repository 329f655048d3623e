import type {CityId, LegalDocumentId} from '@nightjar/domain';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CityEvent} from '../services/api/generated';
import type {PickedPhoto} from '../services/device/photos';
import type {QuickWindow} from '../utils/getWindowStart';
import type {Place} from '../utils/stops';

export type TabParamList = {
  Discover: undefined;
  Map: undefined;
  Nights: undefined;
  Stats: undefined;
  Profile: undefined;
};

interface NightPrefill {
  city?: CityId;
  title?: string;
  /** A window, or epoch milliseconds. */
  start?: QuickWindow | number;
  inviteeIds?: string[];
  event?: CityEvent;
  firstPlace?: Place;
}

type NightParams = {nightId: string};

export type StackParamList = {
  Welcome: undefined;
  SignIn: {birthDate: string};
  /** `code` comes from a link; `birthDate` from the form, and allows a resend. */
  Code: {email: string; code?: string; birthDate?: string};
  AccountSetup: undefined;
  Legal: {documentId: LegalDocumentId};

  Tabs: NavigatorScreenParams<TabParamList>;
  EventDetail: {event: CityEvent};
  Browser: {url: string};

  CreateNight: NightPrefill;
  EditNight: NightParams;
  /** `isInviting` opens the invite sheet on arrival. */
  NightDetail: NightParams & {isInviting?: boolean};
  Crew: NightParams;
  InviteInbox: undefined;
  Chat: NightParams;
  PhotoViewer: {urls: string[]; initialIndex?: number};
  StopEditor: NightParams & {stopId?: string};
  Rides: NightParams;
  HomeAddress: {cityId: CityId};
  Recap: NightParams;

  Bills: NightParams;
  BillEditor: NightParams & ({billId: string} | {mode: 'itemised' | 'equal'});
  Scan: NightParams & {photo: PickedPhoto};
  Bill: NightParams & {billId: string};
  SettleUp: NightParams;

  PaymentHandles: undefined;
  BlockedPeople: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
