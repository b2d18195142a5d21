import {StyleSheet} from 'react-native';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import TargetLine from './TargetLine';

/** The name of a target, favorite or net above its network and ID. */
const TargetSummary = ({
  target,
  suffix,
  titleIcon,
  titleVariant = 'bodyStrong',
  titleLineCount = 1,
}) => (
  <Column isFlexible gap="xs">
    <Row gap="xs">
      <AppText
        variant={titleVariant}
        numberOfLines={titleLineCount}
        style={styles.title}>
        {target.name}
      </AppText>
      {titleIcon && <Icon name={titleIcon} size={20} />}
    </Row>
    <TargetLine target={target} suffix={suffix} />
  </Column>
);

const styles = StyleSheet.create({
  title: {flexShrink: 1},
});

export default TargetSummary;
