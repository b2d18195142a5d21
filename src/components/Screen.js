import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../context/ServicesContext';
import {useShortcut} from '../hooks/useShortcut';
import Column from './Column';
import Header from './Header';
import IconButton from './IconButton';
import TalkerBar from './connection/TalkerBar';

/** The frame of a screen that opens above the tabs: back button, safe area and talker bar. */
const Screen = ({title, headerActions, children}) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isSignedIn = useServices().radio !== undefined;
  const handleBack = () => navigation.goBack();
  useShortcut('goBack', () => isFocused && handleBack());

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header
        title={title}
        leading={
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={handleBack}
            style={styles.back}
          />
        }>
        {headerActions}
      </Header>
      <Column
        isFlexible
        style={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        }}>
        <Column isFlexible>{children}</Column>
        {isSignedIn && <TalkerBar />}
      </Column>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  // The arrow, not its touch target, lines up with the content.
  back: {marginHorizontal: -10},
});

export default Screen;
