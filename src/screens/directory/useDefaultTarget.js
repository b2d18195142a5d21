import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {useSavedServers} from '../../hooks/useSavedServers';
import {getNetwork} from '../../radio/networks';

const DEFAULT_MODULE = 'C';

/** Completes a directory row with a module or server: that of its favorite, or else the first. */
export function useDefaultTarget({network, targetId, name, server, modules}) {
  const favorites = useObservable(useServices().favorites.list);
  const [firstServer] = useSavedServers(network);
  const {hasModules, requiresServer} = getNetwork(network);
  const favorite = favorites.find(
    other =>
      other.network === network && other.targetId.split(' ')[0] === targetId,
  );

  if (hasModules && !targetId.includes(' ')) {
    return {
      network,
      name,
      targetId:
        favorite?.targetId ?? `${targetId} ${modules?.[0] ?? DEFAULT_MODULE}`,
    };
  }
  if (requiresServer && !server) {
    return {
      network,
      name,
      targetId,
      server: favorite?.server ?? firstServer?.server,
    };
  }
  return {network, name, targetId, server};
}
