import AppText from '../AppText';
import Column from '../Column';
import TargetLine from './TargetLine';

/** The name of a target, favorite or net above its network and ID. */
const TargetSummary = ({
  target,
  suffix,
  titleVariant = 'bodyStrong',
  titleLineCount = 1,
}) => (
  <Column isFlexible gap="xs">
    <AppText variant={titleVariant} numberOfLines={titleLineCount}>
      {target.name}
    </AppText>
    <TargetLine target={target} suffix={suffix} />
  </Column>
);

export default TargetSummary;
