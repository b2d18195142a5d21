// Defines crypto.getRandomValues, so it precedes every other import.
import 'react-native-get-random-values';
import serviceConfig from './service-config.json';
import {createPhonePlatform} from './src/platform/createPhonePlatform';
import {registerApp} from './src/platform/registerApp';
import {createServices} from './src/services/createServices';

const platform = createPhonePlatform(serviceConfig);

registerApp(() => createServices(platform));
