import AppText from './AppText';

const SecondaryText = props => (
  <AppText variant="secondary" tone="textSecondary" {...props} />
);

export default SecondaryText;
