import AppText from '../AppText';
import Column from '../Column';
import SecondaryText from '../SecondaryText';

/** A control between its label and its error or hint. */
const Field = ({label, hint, errorMessage, children}) => (
  <Column gap="sm">
    {label && <AppText variant="secondaryStrong">{label}</AppText>}
    {children}
    {errorMessage && (
      <SecondaryText role="alert" aria-live="polite" tone="error">
        {errorMessage}
      </SecondaryText>
    )}
    {hint && !errorMessage && <SecondaryText>{hint}</SecondaryText>}
  </Column>
);

export default Field;
