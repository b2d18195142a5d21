import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePtt} from '../../hooks/usePtt';
import PttButton from './PttButton';
import PttHint from './PttHint';

const MAX_RING_SIZE = 208;
const MIN_RING_SIZE = 148;
const HINT_HEIGHT = 44;

const PttPanel = ({style}) => {
  const ptt = usePtt();
  const [panelHeight, setPanelHeight] = useState(0);
  const ringSize = Math.max(
    MIN_RING_SIZE,
    Math.min(MAX_RING_SIZE, panelHeight - HINT_HEIGHT),
  );
  const handleLayout = ({nativeEvent}) =>
    setPanelHeight(nativeEvent.layout.height);

  return (
    <View style={[styles.panel, style]} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <PttButton ptt={ptt} ringSize={ringSize} />
        <View style={styles.hint}>
          <PttHint ptt={ptt} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {flexGrow: 1, minHeight: MIN_RING_SIZE + HINT_HEIGHT},
  content: {alignItems: 'center', justifyContent: 'center'},
  hint: {height: HINT_HEIGHT, justifyContent: 'center'},
});

export default PttPanel;
