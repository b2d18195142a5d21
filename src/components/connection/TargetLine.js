import {StyleSheet} from 'react-native';
import {describeTarget} from '../../messages/targetMessages';
import {joinParts} from '../../utils/formatText';
import NetworkBadge from '../NetworkBadge';
import Row from '../Row';
import SecondaryText from '../SecondaryText';

const TargetLine = ({target, suffix}) => (
  <Row>
    <NetworkBadge networkId={target.network} />
    <SecondaryText numberOfLines={1} style={styles.text}>
      {joinParts(describeTarget(target), suffix)}
    </SecondaryText>
  </Row>
);

const styles = StyleSheet.create({
  text: {flex: 1},
});

export default TargetLine;
