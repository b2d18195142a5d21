import {useServices} from '../context/ServicesContext';
import DetailList from './list/DetailList';
import SecondaryText from './SecondaryText';
import Sheet from './Sheet';

const ShortcutSheet = ({onClose}) => (
  <Sheet title="Keyboard shortcuts" onClose={onClose}>
    <DetailList details={useServices().desktopWindow.shortcuts} />
    <SecondaryText>
      Space talks unless you are typing or on another control. Press Esc to
      leave one.
    </SecondaryText>
  </Sheet>
);

export default ShortcutSheet;
