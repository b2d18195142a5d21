import Button from './Button';
import EmptyState from './EmptyState';

/** `action` is the props of the button that leads on from an empty search. */
const NoResults = ({query, action}) => (
  <EmptyState
    icon="magnify"
    title="No matches"
    message={`Nothing matches “${query.trim()}”.`}>
    <Button variant="secondary" {...action} />
  </EmptyState>
);

export default NoResults;
