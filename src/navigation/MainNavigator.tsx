import type {ReactNode} from 'react';
import {BillEditorScreen} from '../components/Bills/BillEditorScreen';
import {BillScreen} from '../components/Bills/BillScreen';
import {BillsScreen} from '../components/Bills/BillsScreen';
import {ScanScreen} from '../components/Bills/ScanScreen';
import {SettleUpScreen} from '../components/Bills/SettleUpScreen';
import {ChatScreen} from '../components/Chat/ChatScreen';
import {BrowserScreen} from '../components/Discover/BrowserScreen';
import {EventDetailScreen} from '../components/Discover/EventDetailScreen';
import {InviteInboxScreen} from '../components/Invites/InviteInboxScreen';
import {CrewScreen} from '../components/Members/CrewScreen';
import {CreateNightScreen} from '../components/Nights/CreateNightScreen';
import {EditNightScreen} from '../components/Nights/EditNightScreen';
import {NightDetailScreen} from '../components/Nights/NightDetailScreen';
import {PhotoViewerScreen} from '../components/Photos/PhotoViewerScreen';
import {BlockedPeopleScreen} from '../components/Profile/BlockedPeopleScreen';
import {DataExportScreen} from '../components/Profile/DataExportScreen';
import {DeleteAccountScreen} from '../components/Profile/DeleteAccountScreen';
import {LegalScreen} from '../components/Profile/LegalScreen';
import {PaymentHandlesScreen} from '../components/Profile/PaymentHandlesScreen';
import {RecapScreen} from '../components/Recap/RecapScreen';
import {HomeAddressScreen} from '../components/Rides/HomeAddressScreen';
import {RidesScreen} from '../components/Rides/RidesScreen';
import {SheetProvider} from '../components/shared';
import {StopEditorScreen} from '../components/Stops/StopEditorScreen';
import {ChosenCityProvider} from '../context/ChosenCityContext';
import {
  usePushRegistration,
  useReceivedNotifications,
  useScheduledReminders,
} from '../hooks/useNotifications';
import {useSignedInLinks} from './incomingLinks';
import {Stack, useScreenOptions} from './Stack';
import {TabNavigator} from './TabNavigator';

/** A link to another night opens a new screen instead of reusing the state of the current one. */
const getNightId = ({params}: {params: {nightId: string}}): string =>
  params.nightId;

export function MainNavigator(): ReactNode {
  const screenOptions = useScreenOptions();
  const formOptions = useScreenOptions('slide_from_bottom');

  return (
    <ChosenCityProvider>
      <SheetProvider>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen
            name="NightDetail"
            component={NightDetailScreen}
            getId={getNightId}
          />
          <Stack.Screen name="Crew" component={CrewScreen} />
          <Stack.Screen name="InviteInbox" component={InviteInboxScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Rides" component={RidesScreen} />
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="Bills" component={BillsScreen} />
          <Stack.Screen name="Bill" component={BillScreen} />
          <Stack.Screen name="SettleUp" component={SettleUpScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          <Stack.Screen name="DataExport" component={DataExportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Group screenOptions={formOptions}>
            <Stack.Screen name="Browser" component={BrowserScreen} />
            <Stack.Screen name="CreateNight" component={CreateNightScreen} />
            <Stack.Screen name="EditNight" component={EditNightScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="StopEditor" component={StopEditorScreen} />
            <Stack.Screen name="HomeAddress" component={HomeAddressScreen} />
            <Stack.Screen name="BillEditor" component={BillEditorScreen} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen
              name="PaymentHandles"
              component={PaymentHandlesScreen}
            />
          </Stack.Group>
        </Stack.Navigator>
        <SessionEffects />
      </SheetProvider>
    </ChosenCityProvider>
  );
}

/** A component of its own, so that its frequent renders do not reach the navigator. */
function SessionEffects(): ReactNode {
  useSignedInLinks();
  usePushRegistration();
  useReceivedNotifications();
  useScheduledReminders();
  return null;
}
