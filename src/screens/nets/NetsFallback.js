import LoadingList from '../../components/list/LoadingList';
import LoadFailure from '../../components/LoadFailure';
import {useNets} from '../../hooks/useNets';
import {LoadStatus} from '../../services/constants';

/** Shown instead of an empty list of nets: the loading or error state if there is one, else `children`. */
const NetsFallback = ({children}) => {
  const {nets, netsState} = useNets();

  if (netsState.status === LoadStatus.LOADING) {
    return <LoadingList label="Loading nets" />;
  }
  if (netsState.status === LoadStatus.ERROR && netsState.nets.length === 0) {
    return (
      <LoadFailure
        title="Couldn’t load nets"
        errorCode={netsState.errorCode}
        isRetrying={netsState.isRefreshing}
        onRetry={() => nets.refresh()}
      />
    );
  }
  return children;
};

export default NetsFallback;
