import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabRouter, useNavigationBuilder} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Column from '../components/Column';
import TalkerBar from '../components/connection/TalkerBar';
import {useIsLandscapePhone} from '../hooks/useIsLandscapePhone';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {Route} from './constants';
import FocusBoundary from './FocusBoundary';
import TabBar from './TabBar';
import TabHeader from './TabHeader';

/** A tab mounts on its first visit and stays mounted, so it keeps its search and scroll position. */
const TabNavigator = ({children}) => {
  const {state, descriptors, navigation, NavigationContent} =
    useNavigationBuilder(TabRouter, {children});
  const isWideLayout = useIsWideLayout();
  const hasRail = useIsLandscapePhone() || isWideLayout;
  const insets = useSafeAreaInsets();
  const activeRoute = state.routes[state.index];
  const [visitedKeys, setVisitedKeys] = useState([]);
  if (!visitedKeys.includes(activeRoute.key)) {
    setVisitedKeys([...visitedKeys, activeRoute.key]);
  }

  const tabBar = (
    <TabBar
      tabs={state.routes.map(({key, name}) => ({
        name,
        icon: descriptors[key].options.icon,
      }))}
      activeName={activeRoute.name}
      isRail={hasRail}
      onSelect={name => navigation.navigate(name)}
    />
  );

  return (
    <NavigationContent>
      <TabHeader title={activeRoute.name} />
      <View
        style={[
          styles.body,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        {hasRail && tabBar}
        <Column isFlexible style={hasRail && {paddingBottom: insets.bottom}}>
          <Column isFlexible>
            {visitedKeys.map(key => (
              <View
                key={key}
                collapsable={false}
                style={[
                  StyleSheet.absoluteFill,
                  key !== activeRoute.key && styles.hidden,
                ]}>
                <FocusBoundary isActive={key === activeRoute.key}>
                  {descriptors[key].render()}
                </FocusBoundary>
              </View>
            ))}
          </Column>
          {activeRoute.name !== Route.CONNECT && <TalkerBar />}
        </Column>
      </View>
      {!hasRail && tabBar}
    </NavigationContent>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1, flexDirection: 'row'},
  hidden: {opacity: 0, pointerEvents: 'none'},
});

export default TabNavigator;
