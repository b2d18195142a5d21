import DefaultBandField from '../../../components/form/DefaultBandField';
import {SecretName} from '../../../services/constants';
import SecretScreen from './SecretScreen';

const QrzScreen = () => (
  <SecretScreen
    title="QRZ Logbook"
    secretName={SecretName.QRZ_KEY}
    label="API key"
    help="Copy the API key from your logbook’s settings at qrz.com. QRZ accepts uploads only with one of its subscriptions.">
    <DefaultBandField />
  </SecretScreen>
);

export default QrzScreen;
