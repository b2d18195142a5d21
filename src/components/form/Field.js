import AppText from '../AppText';
import Column from '../Column';
import LiveText from '../LiveText';
import SecondaryText from '../SecondaryText';

/** A control between its label and its error or hint. */
const Field = ({label, hint, errorMessage, children}) => (
  <Column gap="sm">
    {label && <AppText variant="secondaryStrong">{label}</AppText>}
    {children}
    {errorMessage && (
      <LiveText isAlert variant="secondary" tone="error">
        {errorMessage}
      </LiveText>
    )}
    {hint && !errorMessage && <SecondaryText>{hint}</SecondaryText>}
  </Column>
);

export default Field;
