import {StyleSheet, View} from 'react-native';
import Logo from '../../components/Logo';

const LaunchScreen = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Opening Overlink"
    style={styles.screen}>
    <Logo size={88} />
  </View>
);

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default LaunchScreen;
