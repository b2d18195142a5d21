import {createObservable} from '../../utils/createObservable';

const NAMES_BY_TYPE = {
  speaker: 'Speaker',
  earpiece: 'Earpiece',
  wired: 'Wired headset',
  bluetooth: 'Bluetooth',
};
const DEFAULT_TYPES_BY_PRIORITY = ['wired', 'bluetooth', 'speaker'];

/** `id` is the same on every launch, unlike the system's `deviceId`. */
export function createRoute({type, name, deviceId}) {
  return type === 'bluetooth' && name
    ? {id: `${type}:${name}`, type, name, deviceId}
    : {id: type, type, name: NAMES_BY_TYPE[type], deviceId};
}

/** One headset can appear once for each Bluetooth profile that it has. */
function listDistinctRoutes(routes) {
  const distinctRoutes = [
    ...new Map(routes.map(route => [route.id, route])).values(),
  ];
  return Object.keys(NAMES_BY_TYPE).flatMap(type =>
    distinctRoutes.filter(route => route.type === type),
  );
}

function chooseRoute(available, selectedId) {
  return [
    available.find(({id}) => id === selectedId),
    ...DEFAULT_TYPES_BY_PRIORITY.map(type =>
      available.find(route => route.type === type),
    ),
  ].find(Boolean);
}

/** Keeps audio on the selected route, or else on a headset, or else on the speaker. */
export function createRouteSelector(driver) {
  const routes = createObservable({
    available: [createRoute({type: 'speaker'})],
    currentId: 'speaker',
  });
  let selectedId = null;
  let appliedId = null;

  return {
    routes,

    setSelectedId(routeId) {
      selectedId = routeId;
      appliedId = null;
    },

    /** Full duplex depends on `currentId`, so an active session reports the system's real route. */
    async updateRoutes(isSessionActive) {
      const available = listDistinctRoutes(
        (await driver.readRoutes()).available,
      );
      const route = chooseRoute(available, selectedId);
      if (!isSessionActive || !route) {
        appliedId = null;
        routes.setValue({available, currentId: route?.id ?? null});
        return;
      }
      try {
        // Applying a route reports a route change, which leads here again.
        if (route.id !== appliedId) {
          appliedId = route.id;
          await driver.applyRoute(route);
        }
      } finally {
        const {currentId} = await driver.readRoutes();
        routes.setValue({available, currentId});
      }
    },

    resetAppliedRoute() {
      appliedId = null;
    },
  };
}
