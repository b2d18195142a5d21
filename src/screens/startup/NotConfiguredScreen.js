import EmptyState from '../../components/EmptyState';

const NotConfiguredScreen = () => (
  <EmptyState
    icon="cog-off-outline"
    tone="warning"
    title="Firebase isn’t set up"
    message="This build has no Firebase settings, so nobody can sign in. Add them to service-config.json and build again."
  />
);

export default NotConfiguredScreen;
