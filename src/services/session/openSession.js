import {createStore} from '../../store/createStore';
import {createScheduler} from '../../utils/createScheduler';
import {createUserServices} from '../createUserServices';
import {createPttSources} from '../ptt/createPttSources';
import {createRadioService} from '../radio/createRadioService';

/** Opens everything that belongs to one signed-in user: data, radio and PTT sources. */
export async function openSession(appDependencies) {
  const scheduler = createScheduler();
  const store = createStore();
  const userServices = createUserServices({...appDependencies, scheduler});
  await userServices.open();

  const dependencies = {...appDependencies, ...userServices, scheduler, store};
  const radio = createRadioService(dependencies);
  const pttSources = createPttSources({...dependencies, radio});

  return {
    ...userServices,
    store,
    radio,
    pttSources,
    async close() {
      pttSources.close();
      await radio.close();
      await userServices.close();
    },
  };
}
