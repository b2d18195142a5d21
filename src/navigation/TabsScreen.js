import {useEffect} from 'react';
import {createNavigatorFactory} from '@react-navigation/native';
import ShortcutSheet from '../components/ShortcutSheet';
import {useServices} from '../context/ServicesContext';
import {useAwardToasts} from '../hooks/useAwardToasts';
import {useDisclosure} from '../hooks/useDisclosure';
import {useOpenTab} from '../hooks/useOpenTab';
import {useServiceNotices} from '../hooks/useServiceNotices';
import {useShortcut} from '../hooks/useShortcut';
import ConnectScreen from '../screens/connect/ConnectScreen';
import DirectoryScreen from '../screens/directory/DirectoryScreen';
import HeardScreen from '../screens/heard/HeardScreen';
import LogbookScreen from '../screens/logbook/LogbookScreen';
import NetsScreen from '../screens/nets/NetsScreen';
import {Route} from './constants';
import TabNavigator from './TabNavigator';

const Tabs = createNavigatorFactory(TabNavigator)();

const TABS = [
  {name: Route.CONNECT, icon: 'radio-handheld', component: ConnectScreen},
  {
    name: Route.DIRECTORY,
    icon: 'format-list-bulleted',
    component: DirectoryScreen,
  },
  {name: Route.HEARD, icon: 'ear-hearing', component: HeardScreen},
  {name: Route.NETS, icon: 'calendar-clock', component: NetsScreen},
  {name: Route.LOGBOOK, icon: 'notebook-outline', component: LogbookScreen},
];

/** The first screen of the stack. It is always mounted, so app-wide events are handled here. */
const TabsScreen = ({navigation}) => {
  const {onNotificationOpen} = useServices();
  const openTab = useOpenTab();
  const shortcutSheet = useDisclosure();

  useServiceNotices();
  useAwardToasts();
  useShortcut('switchTab', ({tabIndex}) => openTab(TABS[tabIndex].name));
  useShortcut('showShortcuts', shortcutSheet.open);
  useEffect(
    () =>
      onNotificationOpen(({netId}) =>
        navigation.navigate(Route.NET_DETAILS, {netId}),
      ),
    [onNotificationOpen, navigation],
  );

  return (
    <>
      <Tabs.Navigator>
        {TABS.map(({name, icon, component}) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{icon}}
          />
        ))}
      </Tabs.Navigator>
      {shortcutSheet.isOpen && <ShortcutSheet onClose={shortcutSheet.close} />}
    </>
  );
};

export default TabsScreen;
