import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';

const LogSheet = ({text, onClose}) => (
  <Sheet title="Diagnostic log" onClose={onClose}>
    <AppText selectable tabIndex={0} variant="monoSmall" tone="textSecondary">
      {text}
    </AppText>
  </Sheet>
);

export default LogSheet;
