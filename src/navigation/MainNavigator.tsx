import type {ReactNode} from 'react';
import {BillEditorScreen} from '../components/Bills/BillEditorScreen';
import {BillScreen} from '../components/Bills/BillScreen';
import {BillsScreen} from '../components/Bills/BillsScreen';
import {SettleUpScreen} from '../components/Bills/SettleUpScreen';
import {InviteInboxScreen} from '../components/Invites/InviteInboxScreen';
import {CrewScreen} from '../components/Members/CrewScreen';
import {CreateNightScreen} from '../components/Nights/CreateNightScreen';
import {EditNightScreen} from '../components/Nights/EditNightScreen';
import {NightDetailScreen} from '../components/Nights/NightDetailScreen';
import {SheetProvider} from '../components/shared';
import {useSignedInLinks} from './incomingLinks';
import {Stack, useScreenOptions} from './Stack';
import {TabNavigator} from './TabNavigator';

/** A link to another night opens a new screen instead of reusing the state of the current one. */
const getNightId = ({params}: {params: {nightId: string}}): string =>
  params.nightId;

export function MainNavigator(): ReactNode {
  const screenOptions = useScreenOptions();
  const formOptions = useScreenOptions('slide_from_bottom');
  useSignedInLinks();

  return (
    <SheetProvider>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="NightDetail"
          component={NightDetailScreen}
          getId={getNightId}
        />
        <Stack.Screen name="Crew" component={CrewScreen} />
        <Stack.Screen name="InviteInbox" component={InviteInboxScreen} />
        <Stack.Screen name="Bills" component={BillsScreen} />
        <Stack.Screen name="Bill" component={BillScreen} />
        <Stack.Screen name="SettleUp" component={SettleUpScreen} />
        <Stack.Group screenOptions={formOptions}>
          <Stack.Screen name="CreateNight" component={CreateNightScreen} />
          <Stack.Screen name="EditNight" component={EditNightScreen} />
          <Stack.Screen name="BillEditor" component={BillEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </SheetProvider>
  );
}
