import LinkRow from './list/LinkRow';
import ListGroup from './list/ListGroup';
import Sheet from './Sheet';

/** A sheet of actions, each the props of a LinkRow. Choosing one closes it. */
const MenuSheet = ({title, items, onClose}) => {
  const handleChoice = item => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map(item => (
          <LinkRow
            key={item.label}
            {...item}
            onPress={() => handleChoice(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default MenuSheet;
