import {Children} from 'react';
import {View} from 'react-native';
import ListItem from './ListItem';

/** Draws a few rows as one card. Long lists use ListItem inside a FlashList. */
const ListGroup = ({children, ...viewProps}) => {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </ListItem>
      ))}
    </View>
  );
};

export default ListGroup;
